import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LocalDate } from '../../domain/dates';
import { NOTE_LENGTH } from '../../domain/limits';
import type { QuantityInput } from '../../domain/quantityInput';
import { WEIGHT_G, type WeightEntry } from '../../domain/weight';
import { useAppForm, type AppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputSchemas } from '../../hooks/useInputSchemas';

interface WeightFormValues {
  weightG: QuantityInput;
  /** Null means today, so a form left open overnight follows the date. */
  date: LocalDate | null;
  note: string;
}

export type WeightFormOutput = Omit<WeightEntry, 'id'>;
export type WeightForm = AppForm<WeightFormValues, WeightFormOutput>;

export function useWeightForm(entry?: WeightEntry): WeightForm {
  const { t } = useTranslation();
  const { today, weightUnit, toQuantityInput } = useFormatters();
  const { createQuantitySchema, createTrimmedTextSchema } = useInputSchemas();

  const schema = z.object({
    weightG: createQuantitySchema(
      { unit: weightUnit, limits: WEIGHT_G, allowsThreeDecimals: true },
      t('validation.weightRequired'),
    ),
    date: z
      .string()
      .nullable()
      .transform((date) => date ?? today),
    note: createTrimmedTextSchema(NOTE_LENGTH, entry?.note),
  });

  return useAppForm(schema, {
    weightG: toQuantityInput(entry?.weightG ?? null, weightUnit, 'fixed1'),
    date: entry?.date ?? null,
    note: entry?.note ?? '',
  });
}
