export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type Unit = DistanceUnit | WeightUnit | 'kcal' | 'min' | 'count';

/** A distance covered in a duration: one run, or the sum of several. */
export interface Effort {
  distanceM: number;
  durationS: number;
}

/** Distances are stored in metres, weights in grams and durations in seconds. */
const STORED_VALUE_PER_UNIT: Record<Unit, number> = {
  km: 1000,
  mi: 1609.344,
  kg: 1000,
  lb: 453.59237,
  min: 60,
  kcal: 1,
  count: 1,
};

export function toDisplayValue(storedValue: number, unit: Unit): number {
  return storedValue / STORED_VALUE_PER_UNIT[unit];
}

export function roundHalfUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  // toPrecision removes the binary representation error that would round an exact half down.
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
}

export function toStoredValue(displayValue: number, unit: Unit): number {
  return roundHalfUp(displayValue * STORED_VALUE_PER_UNIT[unit]);
}

/** Returns unrounded seconds per `unit`, or 0 when `distanceM` is 0. */
export function calculatePace({ distanceM, durationS }: Effort, unit: DistanceUnit): number {
  return distanceM === 0 ? 0 : (durationS * STORED_VALUE_PER_UNIT[unit]) / distanceM;
}
