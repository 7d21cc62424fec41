import { z } from 'zod';

import { DURATION_S } from './duration';
import { createIntegerSchema, idSchema, noteSchema, timestampSchema } from './fieldSchemas';
import { isWithinLimits, type Limits } from './limits';
import type { QuantityRule } from './quantityInput';
import { calculatePace, type DistanceUnit, type Effort } from './units';

export const RUN_DISTANCE_M: Limits = { min: 10, max: 500_000 };
export const CALORIES: Limits = { min: 0, max: 50_000 };
export const FEELS = [1, 2, 3, 4, 5] as const;

const PACE_S_PER_KM: Limits = { min: 90, max: 3600 };

/** A race distance such as 42.195 has three decimals, and no run reaches 1,000 of either unit. */
export function getRunDistanceRule(unit: DistanceUnit): QuantityRule {
  return { unit, limits: RUN_DISTANCE_M, allowsThreeDecimals: true };
}

export function hasValidPace(effort: Effort): boolean {
  return isWithinLimits(Math.round(calculatePace(effort, 'km')), PACE_S_PER_KM);
}

export const runSchema = z
  .object({
    id: idSchema,
    startedAt: timestampSchema,
    distanceM: createIntegerSchema(RUN_DISTANCE_M),
    durationS: createIntegerSchema(DURATION_S),
    paceSPerKm: z.number(),
    // An estimate can exceed the limit on typed calories: 400 kg over 500 km gives 200,000.
    calories: createIntegerSchema({ min: 0, max: 200_000 }),
    caloriesManual: z.boolean(),
    gearId: idSchema.nullable(),
    notes: noteSchema,
    feel: z.literal(FEELS).nullable(),
    planDayId: idSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(hasValidPace, { path: ['paceSPerKm'] })
  .refine((run) => !run.caloriesManual || run.calories <= CALORIES.max, { path: ['calories'] });

export type Run = z.infer<typeof runSchema>;

/** The values that the runner chooses when adding or editing a run. */
export interface RunDraft extends Pick<
  Run,
  'id' | 'startedAt' | 'distanceM' | 'durationS' | 'gearId' | 'notes' | 'feel' | 'planDayId'
> {
  /** Null selects the estimate. */
  manualCalories: number | null;
}
