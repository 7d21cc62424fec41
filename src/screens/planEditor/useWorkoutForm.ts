import { z } from 'zod';

import { DURATION_S } from '../../domain/duration';
import { NOTE_LENGTH } from '../../domain/limits';
import { planDaySchema, type Workout } from '../../domain/planDay';
import type { QuantityInput } from '../../domain/quantityInput';
import { getRunDistanceRule } from '../../domain/run';
import { useAppForm, type AppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputSchemas } from '../../hooks/useInputSchemas';

interface WorkoutFormValues extends Pick<Workout, 'type' | 'note'> {
  targetDistanceM: QuantityInput;
  targetDurationS: QuantityInput;
}

export function useWorkoutForm(workout: Workout): AppForm<WorkoutFormValues, Workout> {
  const { distanceUnit, toQuantityInput } = useFormatters();
  const { createOptionalQuantitySchema, createTrimmedTextSchema } = useInputSchemas();
  const note = createTrimmedTextSchema(NOTE_LENGTH, workout.note);
  const noTarget = z.transform(() => null);

  const schema = z.discriminatedUnion('type', [
    z.object({
      type: z.literal('rest'),
      targetDistanceM: noTarget,
      targetDurationS: noTarget,
      note,
    }),
    z.object({
      type: planDaySchema.shape.type.exclude(['rest']),
      targetDistanceM: createOptionalQuantitySchema(getRunDistanceRule(distanceUnit)),
      targetDurationS: createOptionalQuantitySchema({ unit: 'min', limits: DURATION_S }),
      note,
    }),
  ]);

  // A runner opens a blank rest day to add a workout, so it starts as the most common type.
  const isBlank = workout.type === 'rest' && workout.note === '';
  return useAppForm<WorkoutFormValues, Workout>(schema, {
    type: isBlank ? 'easy' : workout.type,
    targetDistanceM: toQuantityInput(workout.targetDistanceM, distanceUnit, 'max2'),
    targetDurationS: toQuantityInput(workout.targetDurationS, 'min', 'max1'),
    note: workout.note,
  });
}
