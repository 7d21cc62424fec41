import { z } from 'zod';

import type { LocalDate } from './dates';
import { DURATION_S } from './duration';
import { dateSchema, idSchema, timestampSchema } from './fieldSchemas';
import { isWithinLimits, type Limits } from './limits';
import { findRace } from './races';

export const GOAL_KINDS = [
  'weekly_distance',
  'monthly_distance',
  'runs_per_week',
  'race_time',
] as const;

export const GOAL_STATUSES = ['active', 'achieved', 'expired'] as const;

export type GoalKind = (typeof GOAL_KINDS)[number];

const TARGET_DISTANCE_M: Limits = { min: 100, max: 10_000_000 };

/** Metres, a run count or seconds, by kind. */
export const GOAL_TARGET: Record<GoalKind, Limits> = {
  weekly_distance: TARGET_DISTANCE_M,
  monthly_distance: TARGET_DISTANCE_M,
  runs_per_week: { min: 1, max: 50 },
  race_time: DURATION_S,
};

export const goalSchema = z
  .object({
    id: idSchema,
    kind: z.enum(GOAL_KINDS),
    target: z.int(),
    raceDistanceM: z.int().nullable(),
    endDate: dateSchema.nullable(),
    status: z.enum(GOAL_STATUSES),
    createdAt: timestampSchema,
  })
  .refine((goal) => isWithinLimits(goal.target, GOAL_TARGET[goal.kind]), { path: ['target'] })
  .refine(
    ({ kind, raceDistanceM }) =>
      kind === 'race_time' ? findRace(raceDistanceM) !== undefined : raceDistanceM === null,
    { path: ['raceDistanceM'] },
  );

export type GoalStatus = z.infer<typeof goalSchema>['status'];

/** The status is derived from the runs, so it is absent here and present only in a backup. */
export type Goal = Omit<z.infer<typeof goalSchema>, 'status'>;
export type GoalDraft = Omit<Goal, 'createdAt'>;

export function hasGoalEnded(goal: Goal, today: LocalDate): boolean {
  return goal.endDate !== null && goal.endDate < today;
}

/** Finds the goal that Today shows: `preferredId` if still open, otherwise the newest open one. */
export function findWeeklyGoal(
  goalsNewestFirst: Goal[],
  preferredId: string | null,
  today: LocalDate,
): Goal | undefined {
  const openGoals = goalsNewestFirst.filter(
    (goal) => goal.kind === 'weekly_distance' && !hasGoalEnded(goal, today),
  );
  return openGoals.find((goal) => goal.id === preferredId) ?? openGoals[0];
}
