import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toDurationInput, type DurationInput } from '../../domain/duration';
import { GOAL_TARGET, type Goal, type GoalDraft, type GoalKind } from '../../domain/goal';
import type { QuantityInput } from '../../domain/quantityInput';
import { RACE_DISTANCE_M } from '../../domain/races';
import { hasValidPace } from '../../domain/run';
import { useAppForm, type AppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputSchemas } from '../../hooks/useInputSchemas';

/** Each kind has its own target field, so changing the kind keeps what was typed. */
interface GoalFormValues extends Pick<GoalDraft, 'kind' | 'endDate'> {
  distanceM: QuantityInput;
  runCount: QuantityInput;
  durationS: DurationInput;
  raceDistanceM: number;
}

export type GoalFormOutput = Omit<GoalDraft, 'id'>;
export type GoalForm = AppForm<GoalFormValues, GoalFormOutput>;

export function useGoalForm(goal: Goal | undefined): GoalForm {
  const { t } = useTranslation();
  const { today, distanceUnit, toQuantityInput } = useFormatters();
  const { createDurationSchema, createQuantitySchema } = useInputSchemas();

  const endDate = z
    .string()
    .nullable()
    .refine(
      (date) => date === null || date >= today || date === goal?.endDate,
      t('validation.pastEndDate'),
    );

  const distanceGoalSchema = z
    .object({
      kind: z.literal(['weekly_distance', 'monthly_distance']),
      endDate,
      distanceM: createQuantitySchema(
        { unit: distanceUnit, limits: GOAL_TARGET.weekly_distance },
        t('validation.targetRequired'),
      ),
    })
    .transform(({ distanceM, ...fields }) => ({
      ...fields,
      target: distanceM,
      raceDistanceM: null,
    }));

  const runCountGoalSchema = z
    .object({
      kind: z.literal('runs_per_week'),
      endDate,
      runCount: createQuantitySchema(
        { unit: 'count', limits: GOAL_TARGET.runs_per_week },
        t('validation.targetRequired'),
      ),
    })
    .transform(({ runCount, ...fields }) => ({ ...fields, target: runCount, raceDistanceM: null }));

  const raceGoalSchema = z
    .object({
      kind: z.literal('race_time'),
      endDate,
      raceDistanceM: z.number(),
      durationS: createDurationSchema(),
    })
    .refine(
      ({ raceDistanceM, durationS }) => hasValidPace({ distanceM: raceDistanceM, durationS }),
      { path: ['durationS'], message: t('validation.pace') },
    )
    .transform(({ durationS, ...fields }) => ({ ...fields, target: durationS }));

  function getStoredTarget(...kinds: GoalKind[]): number | null {
    return goal && kinds.includes(goal.kind) ? goal.target : null;
  }

  return useAppForm<GoalFormValues, GoalFormOutput>(
    z.discriminatedUnion('kind', [distanceGoalSchema, runCountGoalSchema, raceGoalSchema]),
    {
      kind: goal?.kind ?? 'weekly_distance',
      distanceM: toQuantityInput(
        getStoredTarget('weekly_distance', 'monthly_distance'),
        distanceUnit,
        'max2',
      ),
      runCount: toQuantityInput(getStoredTarget('runs_per_week'), 'count', 'integer'),
      durationS: toDurationInput(getStoredTarget('race_time')),
      raceDistanceM: goal?.raceDistanceM ?? RACE_DISTANCE_M['5k'],
      endDate: goal?.endDate ?? null,
    },
  );
}
