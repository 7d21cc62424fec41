// moment loads an unimported locale with a dynamic require, which crashes a release build.
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';

import moment from 'moment';

import {
  getYear,
  parseDate,
  type DateRange,
  type LocalDate,
  type YearMonth,
} from '../domain/dates';
import { getClockTime, type StartTime } from '../domain/startTime';
import type { FormatOptions } from './formatters';
import type { Language } from './languages';

type DateStyle = 'short' | 'long' | 'shortWithWeekday' | 'longWithWeekday';

/** `auto` shows the year unless it is the current one. */
type YearDisplay = 'auto' | 'always' | 'never';

type DatePatterns = Record<DateStyle, [pattern: string, yearSuffix: string]>;

const DATE_PATTERNS: Record<Language | 'en-US', DatePatterns> = {
  en: {
    short: ['D MMM', ' YYYY'],
    long: ['D MMMM', ' YYYY'],
    shortWithWeekday: ['ddd D MMM', ' YYYY'],
    longWithWeekday: ['dddd D MMMM', ' YYYY'],
  },
  'en-US': {
    short: ['MMM D', ', YYYY'],
    long: ['MMMM D', ', YYYY'],
    shortWithWeekday: ['ddd, MMM D', ', YYYY'],
    longWithWeekday: ['dddd, MMMM D', ', YYYY'],
  },
  de: {
    short: ['D. MMM', ' YYYY'],
    long: ['D. MMMM', ' YYYY'],
    shortWithWeekday: ['ddd, D. MMM', ' YYYY'],
    longWithWeekday: ['dddd, D. MMMM', ' YYYY'],
  },
  es: {
    short: ['D MMM', ' YYYY'],
    long: ['D [de] MMMM', ' [de] YYYY'],
    shortWithWeekday: ['ddd D MMM', ' YYYY'],
    longWithWeekday: ['dddd, D [de] MMMM', ' [de] YYYY'],
  },
  fr: {
    short: ['D MMM', ' YYYY'],
    long: ['Do MMMM', ' YYYY'],
    shortWithWeekday: ['ddd D MMM', ' YYYY'],
    longWithWeekday: ['dddd Do MMMM', ' YYYY'],
  },
};
const MONTH_FIRST_REGIONS: (string | null)[] = ['US', 'CA', 'PH'];
const DATE_PART_PATTERNS = { day: 'D', weekday: 'dddd', shortWeekday: 'ddd' };
const MONTH_PATTERNS = { short: 'MMM', long: 'MMMM', withYear: 'MMMM YYYY' };

export interface DateFormatters {
  formatDate: (date: LocalDate, style: DateStyle, yearDisplay?: YearDisplay) => string;
  formatDatePart: (date: LocalDate, part: keyof typeof DATE_PART_PATTERNS) => string;
  formatDateRange: (range: DateRange, yearDisplay?: YearDisplay) => string;
  formatMonth: (month: YearMonth, style: keyof typeof MONTH_PATTERNS) => string;
  formatClockTime: (startedAt: StartTime) => string;
}

export function createDateFormatters(options: FormatOptions): DateFormatters {
  const { language, regionCode, uses24HourClock, today } = options;
  const isMonthFirst = language === 'en' && MONTH_FIRST_REGIONS.includes(regionCode);
  const patterns = DATE_PATTERNS[isMonthFirst ? 'en-US' : language];

  function formatWithPattern(date: LocalDate, pattern: string): string {
    return parseDate(date).locale(language).format(pattern);
  }

  function formatDate(
    date: LocalDate,
    style: DateStyle,
    yearDisplay: YearDisplay = 'auto',
  ): string {
    const [pattern, yearSuffix] = patterns[style];
    const isOtherYear = getYear(date) !== getYear(today);
    const showsYear = yearDisplay === 'always' || (yearDisplay === 'auto' && isOtherYear);
    return formatWithPattern(date, showsYear ? pattern + yearSuffix : pattern);
  }

  function formatDateRange(
    { startDate, endDate }: DateRange,
    yearDisplay: YearDisplay = 'auto',
  ): string {
    return yearDisplay === 'never' || getYear(startDate) === getYear(endDate)
      ? `${formatDate(startDate, 'short', 'never')} – ${formatDate(endDate, 'short', yearDisplay)}`
      : `${formatDate(startDate, 'short', 'always')} – ${formatDate(endDate, 'short', 'always')}`;
  }

  function formatClockTime(startedAt: StartTime): string {
    const clockTime = getClockTime(startedAt);
    if (uses24HourClock) return clockTime;
    return moment.utc(clockTime, 'HH:mm').locale(language).format('h:mm A');
  }

  return {
    formatDate,
    formatDatePart: (date, part) => formatWithPattern(date, DATE_PART_PATTERNS[part]),
    formatDateRange,
    formatMonth: (month, style) => formatWithPattern(`${month}-01`, MONTH_PATTERNS[style]),
    formatClockTime,
  };
}
