import { z } from 'zod';

import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getRangeStartingOn,
  type DateRange,
  type LocalDate,
} from './dates';
import {
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from './fieldSchemas';
import { clampToLimits, type Limits } from './limits';

export const PLAN_NAME_LENGTH: Limits = { min: 1, max: 60 };
export const PLAN_WEEKS: Limits = { min: 1, max: 52 };

export const planSchema = z.object({
  id: idSchema,
  name: createTextSchema(PLAN_NAME_LENGTH),
  startDate: dateSchema,
  weeks: createIntegerSchema(PLAN_WEEKS),
  status: z.enum(['draft', 'active', 'completed', 'archived']),
  createdAt: timestampSchema,
});

export type Plan = z.infer<typeof planSchema>;
export type PlanStatus = Plan['status'];

type PlanSchedule = Pick<Plan, 'startDate' | 'weeks'>;

export interface PlanSummary extends Plan {
  /** The number of days that are not rest days. */
  workoutCount: number;
  doneCount: number;
}

export function getPlanRange(plan: PlanSchedule): DateRange {
  return getRangeStartingOn(plan.startDate, plan.weeks * DAYS_PER_WEEK);
}

/** Returns the zero-based plan week that contains `date`, or the nearest one. */
export function getWeekIndex(plan: PlanSchedule, date: LocalDate): number {
  const weekIndex = Math.floor(countDaysBetween(plan.startDate, date) / DAYS_PER_WEEK);
  return clampToLimits(weekIndex, { min: 0, max: plan.weeks - 1 });
}

/** Returns a ratio from 0 to 1. */
export function calculateCompletion({ doneCount, workoutCount }: PlanSummary): number {
  return workoutCount === 0 ? 0 : doneCount / workoutCount;
}

/** A plan whose last day has passed would complete at once, so it cannot be activated. */
export function canActivatePlan(plan: Plan, today: LocalDate): boolean {
  return plan.status !== 'active' && getPlanRange(plan).endDate >= today;
}

/** Whether the run form offers the plan's workouts. */
export function acceptsNewRuns(status: PlanStatus): boolean {
  return status === 'active' || status === 'completed';
}
