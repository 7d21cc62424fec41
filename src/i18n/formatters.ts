import type { LocalDate } from '../domain/dates';
import type { DistanceUnit, WeightUnit } from '../domain/units';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import type { Language } from './languages';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';

export interface Region {
  regionCode: string | null;
  uses24HourClock: boolean;
}

export interface FormatOptions extends Region {
  language: Language;
  distanceUnit: DistanceUnit;
  weightUnit: WeightUnit;
  today: LocalDate;
}

export type Formatters = FormatOptions & DateFormatters & NumberFormatters;

export function createFormatters(options: FormatOptions): Formatters {
  return { ...options, ...createDateFormatters(options), ...createNumberFormatters(options) };
}
