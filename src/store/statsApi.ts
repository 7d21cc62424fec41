import type { Database } from '../database/Database';
import { getPersonalRecords, getStreaks, listDailyTotals } from '../database/runStatistics';
import { getRecentWeeksRange, type Calendar, type DateRange } from '../domain/dates';
import type { PersonalRecords } from '../domain/records';
import type { Streaks } from '../domain/streaks';
import type { DailyTotals } from '../domain/totals';
import { api, defineRead } from './api';

export interface Stats {
  /** The weeks of the streak grid, which contain the range of every chart. */
  range: DateRange;
  dailyTotals: DailyTotals[];
  streaks: Streaks;
  records: PersonalRecords;
}

const GRID_WEEK_COUNT = 20;

async function getStats(database: Database, calendar: Calendar): Promise<Stats> {
  const range = getRecentWeeksRange(calendar, GRID_WEEK_COUNT);
  return {
    range,
    dailyTotals: await listDailyTotals(database, range),
    streaks: await getStreaks(database, calendar.today),
    records: await getPersonalRecords(database),
  };
}

export const statsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getStats: build.query(defineRead(getStats)),
  }),
});

export const { useGetStatsQuery } = statsApi;
