import { z } from 'zod';

import { createIntegerSchema, dateSchema, idSchema, noteSchema } from './fieldSchemas';
import type { Limits } from './limits';

export const WEIGHT_G: Limits = { min: 20_000, max: 400_000 };

export const weightEntrySchema = z.object({
  id: idSchema,
  date: dateSchema,
  weightG: createIntegerSchema(WEIGHT_G),
  note: noteSchema,
});

export type WeightEntry = z.infer<typeof weightEntrySchema>;
