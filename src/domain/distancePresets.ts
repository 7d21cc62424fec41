import { RACE_DISTANCE_M } from './races';
import { toStoredValue, type DistanceUnit } from './units';

const COMMON_DISTANCES: Record<DistanceUnit, number[]> = { km: [3, 8], mi: [2, 3, 5] };

function sortAscending(values: number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

/**
 * Lists the run form's one-tap distances in metres. The runner's frequent distances come first,
 * so that they need no scrolling. Without any, common distances are merged with the races.
 */
export function listDistancePresets(frequentDistancesM: number[], unit: DistanceUnit): number[] {
  const raceDistancesM = Object.values(RACE_DISTANCE_M);
  if (frequentDistancesM.length > 0) {
    return [...new Set([...sortAscending(frequentDistancesM), ...raceDistancesM])];
  }
  const commonDistancesM = COMMON_DISTANCES[unit].map((distance) => toStoredValue(distance, unit));
  return sortAscending([...commonDistancesM, ...raceDistancesM]);
}
