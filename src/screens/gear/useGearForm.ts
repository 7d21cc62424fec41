import { z } from 'zod';

import {
  DEFAULT_SHOE_LIMIT_M,
  GEAR_LIMIT_M,
  GEAR_NAME_LENGTH,
  GEAR_START_DISTANCE_M,
  type GearDraft,
} from '../../domain/gear';
import { NOTE_LENGTH } from '../../domain/limits';
import type { QuantityInput } from '../../domain/quantityInput';
import { useAppForm, type AppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputSchemas } from '../../hooks/useInputSchemas';
import type { StackRoutes } from '../../navigation/routes';

interface GearFormValues extends Pick<GearDraft, 'name' | 'kind' | 'isDefault' | 'notes'> {
  startDistanceM: QuantityInput;
  limitM: QuantityInput;
}

export type GearFormOutput = Omit<GearDraft, 'id' | 'retired'>;

export function useGearForm({
  gear,
  isFirstShoe = false,
}: StackRoutes['GearForm']): AppForm<GearFormValues, GearFormOutput> {
  const { distanceUnit: unit, toQuantityInput } = useFormatters();
  const { createOptionalQuantitySchema, createTrimmedTextSchema } = useInputSchemas();

  const commonSchema = z.object({
    name: createTrimmedTextSchema(GEAR_NAME_LENGTH, gear?.name),
    startDistanceM: createOptionalQuantitySchema({ unit, limits: GEAR_START_DISTANCE_M }).transform(
      (distanceM) => distanceM ?? 0,
    ),
    isDefault: z.boolean(),
    notes: createTrimmedTextSchema(NOTE_LENGTH, gear?.notes),
  });
  // Only a shoe has a limit field. Other gear can have a limit from an imported backup.
  const storedLimitM = gear?.kind === 'other' ? gear.limitM : null;
  const schema = z.discriminatedUnion('kind', [
    commonSchema.extend({
      kind: z.literal('shoe'),
      limitM: createOptionalQuantitySchema({ unit, limits: GEAR_LIMIT_M }),
    }),
    commonSchema.extend({ kind: z.literal('other'), limitM: z.transform(() => storedLimitM) }),
  ]);

  return useAppForm<GearFormValues, GearFormOutput>(schema, {
    name: gear?.name ?? '',
    kind: gear?.kind ?? 'shoe',
    startDistanceM: toQuantityInput(gear?.startDistanceM ?? null, unit, 'max1'),
    limitM: toQuantityInput(
      gear?.kind === 'shoe' ? gear.limitM : DEFAULT_SHOE_LIMIT_M,
      unit,
      'max1',
    ),
    isDefault: gear?.isDefault ?? isFirstShoe,
    notes: gear?.notes ?? '',
  });
}
