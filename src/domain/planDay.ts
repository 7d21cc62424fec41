import { z } from 'zod';

import { addDays, type DateRange, type LocalDate } from './dates';
import { DURATION_S } from './duration';
import { createIntegerSchema, dateSchema, idSchema, noteSchema } from './fieldSchemas';
import { acceptsNewRuns, type PlanStatus } from './plan';
import { RUN_DISTANCE_M } from './run';
import { sumBy } from './totals';

export const WORKOUT_TYPES = ['easy', 'tempo', 'intervals', 'long', 'cross', 'rest'] as const;

const MAX_LINK_OFFSET_DAYS = 3;

export const planDaySchema = z
  .object({
    id: idSchema,
    planId: idSchema,
    date: dateSchema,
    order: z.int32().nonnegative(),
    type: z.enum(WORKOUT_TYPES),
    targetDistanceM: createIntegerSchema(RUN_DISTANCE_M).nullable(),
    targetDurationS: createIntegerSchema(DURATION_S).nullable(),
    note: noteSchema,
    status: z.enum(['pending', 'done', 'skipped', 'missed']),
    runId: idSchema.nullable(),
  })
  .refine((day) => day.type !== 'rest' || day.status === 'pending', { path: ['status'] });

export type PlanDay = z.infer<typeof planDaySchema>;
export type PlanDayStatus = PlanDay['status'];
export type WorkoutType = PlanDay['type'];
export type Workout = Pick<PlanDay, 'type' | 'targetDistanceM' | 'targetDurationS' | 'note'>;

/** A plan day joined with its plan. */
export interface ScheduledDay extends PlanDay {
  planName: string;
  planStatus: PlanStatus;
}

export function sumTargetDistances(workouts: Workout[]): number {
  return sumBy(workouts, (workout) => workout.targetDistanceM ?? 0);
}

/** Whether the day is a pending, missed or skipped workout. */
export function isOpenWorkout(day: PlanDay): boolean {
  return day.type !== 'rest' && day.status !== 'done';
}

export function canLogWorkout(day: ScheduledDay, today: LocalDate): boolean {
  return isOpenWorkout(day) && acceptsNewRuns(day.planStatus) && day.date <= today;
}

/** Returns the dates of the runs that can complete `day`. */
export function getLinkRange(day: PlanDay): DateRange {
  return {
    startDate: addDays(day.date, -MAX_LINK_OFFSET_DAYS),
    endDate: addDays(day.date, MAX_LINK_OFFSET_DAYS),
  };
}

/**
 * Returns the status of `day` once its run, skip or done mark is removed. Removing a run makes a
 * past day missed on any plan; otherwise draft and archived plans get no missed days.
 */
export function getResetStatus(day: ScheduledDay, today: LocalDate): PlanDayStatus {
  const canBeMissed = day.runId !== null || acceptsNewRuns(day.planStatus);
  return canBeMissed && day.date < today ? 'missed' : 'pending';
}
