import { z } from 'zod';

import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  noteSchema,
  timestampSchema,
} from './fieldSchemas';
import type { Limits } from './limits';

export const GEAR_KINDS = ['shoe', 'other'] as const;
export const GEAR_NAME_LENGTH: Limits = { min: 1, max: 40 };
export const GEAR_START_DISTANCE_M: Limits = { min: 0, max: 100_000_000 };
export const GEAR_LIMIT_M: Limits = { min: 1000, max: 100_000_000 };
export const DEFAULT_SHOE_LIMIT_M = 700_000;

const WARNING_PERCENT = 90;

export const gearSchema = z
  .object({
    id: idSchema,
    name: createTextSchema(GEAR_NAME_LENGTH),
    kind: z.enum(GEAR_KINDS),
    startDistanceM: createIntegerSchema(GEAR_START_DISTANCE_M),
    limitM: createIntegerSchema(GEAR_LIMIT_M).nullable(),
    isDefault: z.boolean(),
    retired: z.boolean(),
    notes: noteSchema,
    createdAt: timestampSchema,
  })
  .refine((gear) => !gear.isDefault || isActiveShoe(gear), { path: ['isDefault'] });

export type Gear = z.infer<typeof gearSchema>;
export type GearKind = (typeof GEAR_KINDS)[number];
export type GearDraft = Omit<Gear, 'createdAt'>;
export type WearWarning = 'nearLimit' | 'overLimit';

export interface GearUsage extends Gear {
  /** `startDistanceM` plus the distance of every linked run. */
  distanceM: number;
  runCount: number;
}

export interface WearAlert {
  gearName: string;
  warning: WearWarning;
}

export function isActiveShoe(gear: { kind: GearKind; retired: boolean }): boolean {
  return gear.kind === 'shoe' && !gear.retired;
}

export function getWearWarning({ distanceM, limitM, retired }: GearUsage): WearWarning | null {
  if (limitM === null || retired) return null;
  if (distanceM >= limitM) return 'overLimit';
  return distanceM * 100 >= limitM * WARNING_PERCENT ? 'nearLimit' : null;
}

/** Returns an alert if the added distance took the item past a wear threshold. */
export function getWearAlert(previousUsage: GearUsage, usage: GearUsage): WearAlert | null {
  const warning = getWearWarning(usage);
  const hasCrossedThreshold =
    usage.distanceM > previousUsage.distanceM && warning !== getWearWarning(previousUsage);
  return warning && hasCrossedThreshold ? { gearName: usage.name, warning } : null;
}
