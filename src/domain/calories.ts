import type { Run } from './run';
import { getStartDate } from './startTime';

const DEFAULT_WEIGHT_G = 70_000;

/**
 * Estimates 1 kcal per kilogram per kilometre. The estimate in `storedRun` is kept while the
 * distance and the date are unchanged, so a backdated weight entry does not alter it.
 */
export function estimateCalories(
  run: Pick<Run, 'distanceM' | 'startedAt'>,
  weightG: number | undefined,
  storedRun: Run | null,
): number {
  const keepsStoredEstimate =
    storedRun !== null &&
    !storedRun.caloriesManual &&
    storedRun.distanceM === run.distanceM &&
    getStartDate(storedRun.startedAt) === getStartDate(run.startedAt);
  if (keepsStoredEstimate) return storedRun.calories;

  return Math.round(((weightG ?? DEFAULT_WEIGHT_G) * run.distanceM) / 1_000_000);
}
