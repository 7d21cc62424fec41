import { z } from 'zod';

import { idSchema } from './fieldSchemas';
import { DISTANCE_UNITS, WEIGHT_UNITS } from './units';

export const WEEK_STARTS = [1, 7] as const;

export const settingsSchema = z.object({
  distanceUnit: z.enum(DISTANCE_UNITS),
  weightUnit: z.enum(WEIGHT_UNITS),
  weekStart: z.literal(WEEK_STARTS),
  /** A BCP 47 tag. A language without a translation is displayed in English. */
  language: z.string().regex(/^[a-z]{2,3}(-[a-z\d]{2,8}){0,3}$/i),
  lockEnabled: z.boolean(),
  weeklyGoalId: idSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The settings that the runner chooses directly. */
export type Preferences = Omit<Settings, 'weeklyGoalId'>;
