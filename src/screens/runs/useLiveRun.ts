import { useWatch } from 'react-hook-form';

import { estimateCalories } from '../../domain/calories';
import { parseDuration } from '../../domain/duration';
import { parseQuantity } from '../../domain/quantityInput';
import { getRunDistanceRule } from '../../domain/run';
import type { Effort } from '../../domain/units';
import { useFormatters } from '../../hooks/useFormatters';
import type { RunDateData, RunFormData } from '../../store/runsApi';
import { CALORIES_RULE, type RunForm } from './useRunForm';

export interface RunFieldsProps {
  form: RunForm;
  data: RunFormData;
  /** Undefined until its query resolves. */
  dateData: RunDateData | undefined;
}

/** Each value is null while the fields that it depends on are empty or invalid. */
export interface LiveRun {
  distanceM: number | null;
  effort: Effort | null;
  estimatedCalories: number | null;
  calories: number | null;
}

/** Derives the run's figures from the text typed so far, without a query. */
export function useLiveRun({ form, data, dateData }: RunFieldsProps): LiveRun {
  const { distanceUnit } = useFormatters();
  const [distanceInput, durationInput, caloriesInput, startedAt] = useWatch({
    control: form.control,
    name: ['distanceM', 'durationS', 'manualCalories', 'startedAt'],
  });
  const distanceM = parseQuantity(distanceInput, getRunDistanceRule(distanceUnit)).value;
  const durationS = parseDuration(durationInput).value;
  const estimatedCalories =
    distanceM !== null && dateData
      ? estimateCalories({ distanceM, startedAt }, dateData.weightG, data.storedRun)
      : null;

  return {
    distanceM,
    effort: distanceM !== null && durationS !== null ? { distanceM, durationS } : null,
    estimatedCalories,
    calories: parseQuantity(caloriesInput, CALORIES_RULE).value ?? estimatedCalories,
  };
}
