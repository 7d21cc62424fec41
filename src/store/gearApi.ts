import { deleteGear, listGearUsage, saveGear } from '../database/gearRepository';
import type { GearUsage } from '../domain/gear';
import { api, defineRead, defineWrite } from './api';

export const gearApi = api.injectEndpoints({
  endpoints: (build) => ({
    listGear: build.query<GearUsage[], void>(defineRead(listGearUsage)),
    saveGear: build.mutation(defineWrite(saveGear)),
    deleteGear: build.mutation(defineWrite(deleteGear)),
  }),
});

export const { useListGearQuery, useSaveGearMutation, useDeleteGearMutation } = gearApi;
