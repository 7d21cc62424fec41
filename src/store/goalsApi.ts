import type { Database } from '../database/Database';
import {
  deleteGoal,
  findCurrentWeeklyGoal,
  listGoalProgress,
  saveGoal,
} from '../database/goalRepository';
import type { Calendar } from '../domain/dates';
import type { GoalProgress } from '../domain/goalProgress';
import { api, defineRead, defineWrite } from './api';

export interface GoalOverview {
  goals: GoalProgress[];
  /** The goal that Today shows. */
  weeklyGoalId: string | undefined;
}

async function getGoalOverview(database: Database, calendar: Calendar): Promise<GoalOverview> {
  const weeklyGoal = await findCurrentWeeklyGoal(database, calendar.today);
  return { goals: await listGoalProgress(database, calendar), weeklyGoalId: weeklyGoal?.id };
}

export const goalsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getGoalOverview: build.query(defineRead(getGoalOverview)),
    saveGoal: build.mutation(defineWrite(saveGoal)),
    deleteGoal: build.mutation(defineWrite(deleteGoal)),
  }),
});

export const { useGetGoalOverviewQuery, useSaveGoalMutation, useDeleteGoalMutation } = goalsApi;
