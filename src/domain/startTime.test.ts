import {
  exceedsFutureLimit,
  getClockTime,
  getStartDate,
  setStartDate,
  setWallClock,
  toStartTime,
  toWallClock,
} from './startTime';

const LOS_ANGELES_START = '2027-01-10T23:50:12-08:00';

test('a start time keeps its date and clock time in any time zone', () => {
  expect([getStartDate(LOS_ANGELES_START), getClockTime(LOS_ANGELES_START)]).toEqual([
    '2027-01-10',
    '23:50',
  ]);
});

test('a start time carries the offset that the device has on that date', () => {
  const instant = new Date(2027, 6, 1, 6, 30);
  expect(toStartTime(instant)).toMatch(/^2027-07-01T06:30:00[+-]\d\d:\d\d$/);
  expect(new Date(toStartTime(instant))).toEqual(instant);
});

test('confirming the picker without a change keeps the stored offset', () => {
  expect(setWallClock(LOS_ANGELES_START, toWallClock(LOS_ANGELES_START))).toBe(LOS_ANGELES_START);
});

test('changing the date keeps the clock time across a clock change', () => {
  expect(setStartDate(toStartTime('2027-03-14T07:00'), '2027-03-13')).toMatch(/^2027-03-13T07:00/);
});

test.each([
  ['10:41', false],
  ['10:42', true],
])('at 09:41, a start at %s exceeds the future limit: %s', (time, expectedResult) => {
  expect(exceedsFutureLimit(toStartTime(`2027-01-09T${time}`))).toBe(expectedResult);
});
