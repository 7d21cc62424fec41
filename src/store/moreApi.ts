import type { Database } from '../database/Database';
import { listGearUsage } from '../database/gearRepository';
import { listGoalProgress } from '../database/goalRepository';
import { findLatestWeightEntry } from '../database/weightRepository';
import type { Calendar } from '../domain/dates';
import type { GearUsage } from '../domain/gear';
import type { GoalProgress } from '../domain/goalProgress';
import type { WeightEntry } from '../domain/weight';
import { api, defineRead } from './api';

export interface MoreSummary {
  gear: GearUsage[];
  latestWeightEntry: WeightEntry | null;
  goals: GoalProgress[];
}

async function getMoreSummary(database: Database, calendar: Calendar): Promise<MoreSummary> {
  return {
    gear: await listGearUsage(database),
    latestWeightEntry: await findLatestWeightEntry(database, calendar.today),
    goals: await listGoalProgress(database, calendar),
  };
}

export const moreApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMoreSummary: build.query(defineRead(getMoreSummary)),
  }),
});

export const { useGetMoreSummaryQuery } = moreApi;
