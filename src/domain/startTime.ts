import moment from 'moment';

import type { LocalDate } from './dates';

/**
 * An ISO timestamp with the UTC offset that the device had at that time. Its date and clock time
 * are read from the string, so they do not change when the device changes time zone.
 */
export type StartTime = string;

/** Attaches the device's UTC offset. A string without an offset is read as device clock time. */
export function toStartTime(instant: Date | string): StartTime {
  return moment(instant).format('YYYY-MM-DDTHH:mm:ssZ');
}

export function getStartDate(startedAt: StartTime): LocalDate {
  return startedAt.slice(0, 10);
}

/** Returns the clock time as HH:mm. */
export function getClockTime(startedAt: StartTime): string {
  return startedAt.slice(11, 16);
}

/** Returns a Date that shows the date and clock time of `startedAt` in the device's time zone. */
export function toWallClock(startedAt: StartTime): Date {
  return moment(`${getStartDate(startedAt)}T${getClockTime(startedAt)}`).toDate();
}

/** Returns `startedAt` itself, offset and seconds included, if `wallClock` is the same minute. */
export function setWallClock(startedAt: StartTime, wallClock: Date): StartTime {
  const isUnchanged = moment(wallClock).isSame(toWallClock(startedAt), 'minute');
  return isUnchanged ? startedAt : toStartTime(wallClock);
}

/** Keeps the clock time. */
export function setStartDate(startedAt: StartTime, date: LocalDate): StartTime {
  return setWallClock(startedAt, moment(`${date}T${getClockTime(startedAt)}`).toDate());
}

export function exceedsFutureLimit(startedAt: StartTime): boolean {
  return moment(startedAt).isAfter(moment().add(1, 'hour'));
}
