import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toDurationInput, type DurationInput } from '../../domain/duration';
import { NOTE_LENGTH } from '../../domain/limits';
import type { QuantityInput, QuantityRule } from '../../domain/quantityInput';
import {
  CALORIES,
  getRunDistanceRule,
  hasValidPace,
  runSchema,
  type RunDraft,
} from '../../domain/run';
import { exceedsFutureLimit, setStartDate, toStartTime } from '../../domain/startTime';
import { useAppForm, type AppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputSchemas } from '../../hooks/useInputSchemas';
import type { Formatters } from '../../i18n/formatters';
import type { RunFormData } from '../../store/runsApi';

interface RunFormValues extends Pick<
  RunDraft,
  'startedAt' | 'gearId' | 'planDayId' | 'feel' | 'notes'
> {
  distanceM: QuantityInput;
  durationS: DurationInput;
  manualCalories: QuantityInput;
}

export type RunFormOutput = Omit<RunDraft, 'id'>;
export type RunForm = AppForm<RunFormValues, RunFormOutput>;

export const CALORIES_RULE: QuantityRule = { unit: 'kcal', limits: CALORIES };

function getInitialValues(data: RunFormData, formatters: Formatters): RunFormValues {
  const { storedRun: run, initialPlanDay: planDay, shoes } = data;
  const { distanceUnit, toQuantityInput } = formatters;
  const now = toStartTime(new Date());
  const defaultShoeId = shoes.find((shoe) => shoe.isDefault)?.id ?? null;

  return {
    distanceM: toQuantityInput(
      run?.distanceM ?? planDay?.targetDistanceM ?? null,
      distanceUnit,
      'fixed2',
    ),
    durationS: toDurationInput(run?.durationS ?? planDay?.targetDurationS ?? null),
    startedAt: run?.startedAt ?? (planDay ? setStartDate(now, planDay.date) : now),
    gearId: run ? run.gearId : defaultShoeId,
    planDayId: planDay?.id ?? null,
    manualCalories: toQuantityInput(run?.caloriesManual ? run.calories : null, 'kcal', 'integer'),
    feel: run?.feel ?? null,
    notes: run?.notes ?? '',
  };
}

export function useRunForm(data: RunFormData): RunForm {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const inputSchemas = useInputSchemas();

  const schema = z
    .object({
      distanceM: inputSchemas.createQuantitySchema(
        getRunDistanceRule(formatters.distanceUnit),
        t('validation.distanceRequired'),
      ),
      durationS: inputSchemas.createDurationSchema(),
      startedAt: z
        .string()
        .refine(
          (startedAt) => startedAt === data.storedRun?.startedAt || !exceedsFutureLimit(startedAt),
          t('validation.futureRun'),
        ),
      gearId: runSchema.shape.gearId,
      planDayId: runSchema.shape.planDayId,
      manualCalories: inputSchemas.createOptionalQuantitySchema(CALORIES_RULE),
      feel: runSchema.shape.feel,
      notes: inputSchemas.createTrimmedTextSchema(NOTE_LENGTH, data.storedRun?.notes),
    })
    .refine(hasValidPace, { path: ['durationS'], message: t('validation.pace') });

  return useAppForm(schema, getInitialValues(data, formatters));
}
