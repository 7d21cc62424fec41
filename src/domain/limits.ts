import { toDisplayValue, toStoredValue, type Unit } from './units';

/** Inclusive bounds on a stored integer or a text length. */
export interface Limits {
  min: number;
  max: number;
}

export const NOTE_LENGTH: Limits = { min: 0, max: 1000 };

export function isWithinLimits(value: number, limits: Limits): boolean {
  return value >= limits.min && value <= limits.max;
}

export function clampToLimits(value: number, limits: Limits): number {
  return Math.min(limits.max, Math.max(limits.min, value));
}

/** Counts code points, as SQLite's length() does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the lowest and highest values in `unit`, to `decimalCount` decimals, that are valid. */
export function toDisplayLimits(limits: Limits, unit: Unit, decimalCount: number): Limits {
  const scale = 10 ** decimalCount;

  function roundBound(bound: number, inwardStep: 1 | -1): number {
    const scaledBound = Math.round(toDisplayValue(bound, unit) * scale);
    const isValid = isWithinLimits(toStoredValue(scaledBound / scale, unit), limits);
    return (isValid ? scaledBound : scaledBound + inwardStep) / scale;
  }

  return { min: roundBound(limits.min, 1), max: roundBound(limits.max, -1) };
}
