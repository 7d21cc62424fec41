import type { Database } from '../database/Database';
import { getRunPage, type RunCursor, type RunPage } from '../database/runRepository';
import { getPersonalRecords, listMonthlyTotals } from '../database/runStatistics';
import { getMonth, getMonthRange, SUPPORTED_DATES, type YearMonth } from '../domain/dates';
import type { MonthlyTotals } from '../domain/totals';
import { api, defineRead } from './api';

export interface LogPage extends RunPage {
  /** The totals of each whole month that has a run on this page. */
  monthlyTotals: MonthlyTotals[];
  /** The runs that hold a record. Only the first page lists them. */
  recordRunIds: string[];
}

interface LogPageRequest {
  queryArg: YearMonth | null;
  pageParam: RunCursor | null;
}

async function getLogPage(
  database: Database,
  { queryArg: month, pageParam: cursor }: LogPageRequest,
): Promise<LogPage> {
  const page = await getRunPage(database, month ? getMonthRange(month) : SUPPORTED_DATES, cursor);
  const newestRun = page.runs.at(0);
  const oldestRun = page.runs.at(-1);
  if (!newestRun || !oldestRun) return { ...page, monthlyTotals: [], recordRunIds: [] };

  const { startDate } = getMonthRange(getMonth(oldestRun.startedAt));
  const { endDate } = getMonthRange(getMonth(newestRun.startedAt));
  const recordRuns = cursor === null ? Object.values(await getPersonalRecords(database)) : [];
  return {
    ...page,
    monthlyTotals: await listMonthlyTotals(database, { startDate, endDate }),
    recordRunIds: recordRuns.flatMap((run) => run?.id ?? []),
  };
}

export const logApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLog: build.infiniteQuery<LogPage, YearMonth | null, RunCursor | null>({
      ...defineRead(getLogPage),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    }),
    listRunMonths: build.query<MonthlyTotals[], void>(
      defineRead((database) => listMonthlyTotals(database, SUPPORTED_DATES)),
    ),
  }),
});

export const { useGetLogInfiniteQuery, useListRunMonthsQuery } = logApi;
