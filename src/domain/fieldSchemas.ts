import { z } from 'zod';

import { isInRange, SUPPORTED_DATES } from './dates';
import { countCharacters, isWithinLimits, NOTE_LENGTH, type Limits } from './limits';

/** SQLite bindings truncate text at NUL, and UTF-8 cannot encode an unpaired surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

function hasSupportedDate(isoText: string): boolean {
  return isInRange(isoText.slice(0, 10), SUPPORTED_DATES);
}

export function createIntegerSchema(limits: Limits): z.ZodInt {
  return z.int().min(limits.min).max(limits.max);
}

export function createTextSchema(lengthLimits: Limits): z.ZodString {
  return z
    .string()
    .refine(
      (text) =>
        isWithinLimits(countCharacters(text), lengthLimits) &&
        removeUnstorableCharacters(text) === text,
    );
}

export const idSchema = z.guid();
export const dateSchema = z.iso.date().refine(hasSupportedDate);
export const timestampSchema = z.iso.datetime({ offset: true }).refine(hasSupportedDate);
export const noteSchema = createTextSchema(NOTE_LENGTH);
