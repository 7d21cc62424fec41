import type { Database } from '../database/Database';
import { findCurrentWeeklyGoal, getGoalProgress } from '../database/goalRepository';
import { findActivePlanDay } from '../database/planDayRepository';
import { findActivePlan } from '../database/planRepository';
import { findRun } from '../database/runRepository';
import { getStreaks, listDailyTotals } from '../database/runStatistics';
import { getWeekRange, type Calendar, type DateRange } from '../domain/dates';
import type { GoalProgress } from '../domain/goalProgress';
import type { Plan } from '../domain/plan';
import type { ScheduledDay } from '../domain/planDay';
import type { Run } from '../domain/run';
import type { Streaks } from '../domain/streaks';
import type { DailyTotals } from '../domain/totals';
import { api, defineRead } from './api';

export interface TodayWorkout {
  plan: Plan;
  day: ScheduledDay;
  run: Run | null;
}

export interface TodaySummary {
  week: DateRange;
  dailyTotals: DailyTotals[];
  streaks: Streaks;
  weeklyGoal: GoalProgress | null;
  workout: TodayWorkout | null;
}

async function findTodayWorkout(
  database: Database,
  { today }: Calendar,
): Promise<TodayWorkout | null> {
  const plan = await findActivePlan(database);
  if (plan === null) return null;
  const day = await findActivePlanDay(database, today);
  return day ? { plan, day, run: await findRun(database, day.runId) } : null;
}

async function getTodaySummary(database: Database, calendar: Calendar): Promise<TodaySummary> {
  const week = getWeekRange(calendar.today, calendar.weekStart);
  const weeklyGoal = await findCurrentWeeklyGoal(database, calendar.today);
  return {
    week,
    dailyTotals: await listDailyTotals(database, week),
    streaks: await getStreaks(database, calendar.today),
    weeklyGoal: weeklyGoal && (await getGoalProgress(database, weeklyGoal, calendar)),
    workout: await findTodayWorkout(database, calendar),
  };
}

export const todayApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTodaySummary: build.query(defineRead(getTodaySummary)),
  }),
});

export const { useGetTodaySummaryQuery } = todayApi;
