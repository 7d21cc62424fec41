import moment, { type Moment } from 'moment';

/** A calendar date without a time zone, as YYYY-MM-DD. String order is chronological order. */
export type LocalDate = string;

/** A calendar month, as YYYY-MM. */
export type YearMonth = string;

/** ISO weekday on which a week starts: 1 is Monday, 7 is Sunday. */
export type WeekStart = 1 | 7;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The inputs of every calculation that is relative to the current day or week. */
export interface Calendar {
  today: LocalDate;
  weekStart: WeekStart;
}

export const DAYS_PER_WEEK = 7;
export const SUPPORTED_DATES: DateRange = { startDate: '1900-01-01', endDate: '2199-12-31' };

const DATE_FORMAT = 'YYYY-MM-DD';

/** Parses in UTC, which has no daylight saving transitions to disturb calendar arithmetic. */
export function parseDate(date: LocalDate): Moment {
  return moment.utc(Date.parse(date));
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | string): LocalDate {
  return moment(instant).format(DATE_FORMAT);
}

/** Returns noon on `date` in the device's time zone, a clock time that exists on every day. */
export function toDeviceNoon(date: LocalDate): Date {
  return moment(`${date}T12:00`).toDate();
}

/** Returns the last instant of `date` in the device's time zone. */
export function getEndOfDay(date: LocalDate): Date {
  return moment(toDeviceNoon(date)).endOf('day').toDate();
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

export function getMillisecondsUntilMidnight(): number {
  return moment().add(1, 'day').startOf('day').diff(moment());
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

/** Returns the number of days since 1970-01-01. */
export function toEpochDay(date: LocalDate): number {
  return countDaysBetween('1970-01-01', date);
}

export function countDays(range: DateRange): number {
  return countDaysBetween(range.startDate, range.endDate) + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function getRangeStartingOn(startDate: LocalDate, dayCount: number): DateRange {
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function getWeekRange(date: LocalDate, weekStart: WeekStart): DateRange {
  const dayIndex = (parseDate(date).isoWeekday() - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return getRangeStartingOn(addDays(date, -dayIndex), DAYS_PER_WEEK);
}

/** Returns `weekCount` whole weeks, the last of which contains today. */
export function getRecentWeeksRange(calendar: Calendar, weekCount: number): DateRange {
  const { endDate } = getWeekRange(calendar.today, calendar.weekStart);
  return getRangeEndingOn(endDate, weekCount * DAYS_PER_WEEK);
}

/** Splits a range of whole weeks into 7-day ranges. */
export function listWeeks(range: DateRange): DateRange[] {
  return Array.from({ length: countDays(range) / DAYS_PER_WEEK }, (_, weekIndex) =>
    getRangeStartingOn(addDays(range.startDate, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );
}

export function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

export function getMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function addMonths(month: YearMonth, monthCount: number): YearMonth {
  return parseDate(`${month}-01`).add(monthCount, 'months').format('YYYY-MM');
}

export function getMonthRange(month: YearMonth): DateRange {
  const startDate = `${month}-01`;
  return getRangeStartingOn(startDate, parseDate(startDate).daysInMonth());
}
