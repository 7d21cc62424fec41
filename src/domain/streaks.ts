import { toEpochDay, type LocalDate } from './dates';

export interface Streaks {
  currentDayCount: number;
  longestDayCount: number;
}

/** `epochDays` holds each day that has a run, once, in ascending order. */
export function calculateStreaks(epochDays: number[], today: LocalDate): Streaks {
  const todayEpochDay = toEpochDay(today);
  let currentDayCount = 0;
  let longestDayCount = 0;
  let dayCount = 0;

  epochDays.forEach((epochDay, index) => {
    dayCount = epochDays[index - 1] === epochDay - 1 ? dayCount + 1 : 1;
    longestDayCount = Math.max(longestDayCount, dayCount);
    if (epochDay === todayEpochDay - 1 || epochDay === todayEpochDay) currentDayCount = dayCount;
  });

  return { currentDayCount, longestDayCount };
}
