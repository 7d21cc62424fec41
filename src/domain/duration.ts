import { isWithinLimits, type Limits } from './limits';
import type { ParseResult } from './quantityInput';

/** The text of the three duration fields. */
export interface DurationInput {
  hours: string;
  minutes: string;
  seconds: string;
}

export type DurationError = 'empty' | 'malformed' | 'secondsOverflow' | 'outOfRange';

export const DURATION_S: Limits = { min: 1, max: 48 * 3600 };
const EMPTY_DURATION: DurationInput = { hours: '', minutes: '', seconds: '' };

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns seconds. Empty fields are 0, and minutes above 59 carry into hours. */
export function parseDuration(input: DurationInput): ParseResult<DurationError> {
  const digits = [input.hours, input.minutes, input.seconds].map((text) => text.trim()).join('');
  if (digits === '') return { value: null, error: 'empty' };
  if (!/^\d+$/.test(digits)) return { value: null, error: 'malformed' };
  if (Number(input.seconds) > 59) return { value: null, error: 'secondsOverflow' };

  const value = Number(input.hours) * 3600 + Number(input.minutes) * 60 + Number(input.seconds);
  if (!isWithinLimits(value, DURATION_S)) return { value: null, error: 'outOfRange' };
  return { value, error: null };
}

export function toDurationInput(durationS: number | null): DurationInput {
  if (durationS === null) return EMPTY_DURATION;
  return {
    hours: String(Math.floor(durationS / 3600)),
    minutes: padToTwoDigits(Math.floor(durationS / 60) % 60),
    seconds: padToTwoDigits(durationS % 60),
  };
}

/** Formats as m:ss, rounded to the second. */
export function formatMinutesAndSeconds(durationS: number): string {
  const roundedS = Math.round(durationS);
  return `${Math.floor(roundedS / 60)}:${padToTwoDigits(roundedS % 60)}`;
}

/** Formats whole seconds as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationS: number): string {
  return durationS < 3600 ? formatMinutesAndSeconds(durationS) : formatFullDuration(durationS);
}

/** Formats whole seconds as h:mm:ss. */
export function formatFullDuration(durationS: number): string {
  const { hours, minutes, seconds } = toDurationInput(durationS);
  return `${hours}:${minutes}:${seconds}`;
}
