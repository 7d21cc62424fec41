import { setClock } from '../../test/clock';
import {
  addDays,
  getMillisecondsUntilMidnight,
  getMonthRange,
  getRangeEndingOn,
  getRecentWeeksRange,
  getToday,
  getWeekRange,
} from './dates';

test.each([
  ['2027-01-10', 1, '2027-01-04'],
  ['2027-01-10', 7, '2027-01-10'],
  ['2025-01-04', 1, '2024-12-30'],
  ['2025-01-05', 1, '2024-12-30'],
  ['2025-01-06', 1, '2025-01-06'],
  ['2025-01-04', 7, '2024-12-29'],
  ['2025-01-05', 7, '2025-01-05'],
  ['2025-01-06', 7, '2025-01-05'],
])('%s with week start %i is in the week of %s', (date, weekStart, expectedStartDate) => {
  expect(getWeekRange(date, weekStart).startDate).toBe(expectedStartDate);
});

test('7 days end today, inclusive', () => {
  expect(getRangeEndingOn('2027-01-09', 7)).toEqual({
    startDate: '2027-01-03',
    endDate: '2027-01-09',
  });
});

test('the last 8 weeks include this one', () => {
  expect(getRecentWeeksRange({ today: '2027-01-09', weekStart: 1 }, 8)).toEqual({
    startDate: '2026-11-16',
    endDate: '2027-01-10',
  });
});

test.each([
  ['2027-03-14', '2027-03-15'],
  ['2027-11-07', '2027-11-08'],
  ['2027-04-04', '2027-04-05'],
])('the day after the clock change on %s is %s', (date, expectedDate) => {
  expect(addDays(date, 1)).toBe(expectedDate);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
});

test.each(['00:00', '23:59'])('today at %s is the device’s date', (time) => {
  setClock('2027-03-14', time);
  expect(getToday()).toBe('2027-03-14');
});

test('the midnight timeout ends at midnight on a day with a clock change', () => {
  setClock('2027-03-14', '00:30');
  expect(new Date(Date.now() + getMillisecondsUntilMidnight())).toEqual(new Date(2027, 2, 15));
});
