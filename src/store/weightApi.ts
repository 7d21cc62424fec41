import {
  deleteWeightEntry,
  findConflictingWeightEntry,
  getWeightPage,
  listWeightEntries,
  saveWeightEntry,
  type WeightPage,
} from '../database/weightRepository';
import { SUPPORTED_DATES, type LocalDate } from '../domain/dates';
import { api, defineRead, defineWrite } from './api';

export const weightApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWeightHistory: build.infiniteQuery<WeightPage, void, LocalDate>({
      ...defineRead((database, { pageParam }: { pageParam: LocalDate }) =>
        getWeightPage(database, pageParam),
      ),
      infiniteQueryOptions: {
        initialPageParam: SUPPORTED_DATES.endDate,
        getNextPageParam: (page) => page.nextEndDate,
      },
    }),
    listWeightEntries: build.query(defineRead(listWeightEntries)),
    findConflictingWeightEntry: build.query(defineRead(findConflictingWeightEntry)),
    saveWeightEntry: build.mutation(defineWrite(saveWeightEntry)),
    deleteWeightEntry: build.mutation(defineWrite(deleteWeightEntry)),
  }),
});

export const {
  useGetWeightHistoryInfiniteQuery,
  useListWeightEntriesQuery,
  useLazyFindConflictingWeightEntryQuery,
  useSaveWeightEntryMutation,
  useDeleteWeightEntryMutation,
} = weightApi;
