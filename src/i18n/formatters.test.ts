import { TODAY } from '../../test/clock';
import { createFormatters } from './formatters';

function createTestFormatters(language, regionCode, uses24HourClock = true) {
  return createFormatters({
    language,
    regionCode,
    uses24HourClock,
    distanceUnit: 'km',
    weightUnit: 'kg',
    today: TODAY,
  });
}

test.each([
  ['en', 'GB', 'Tuesday 1 December 2026'],
  ['en', 'US', 'Tuesday, December 1, 2026'],
  ['de', 'DE', 'Dienstag, 1. Dezember 2026'],
  ['es', 'ES', 'martes, 1 de diciembre de 2026'],
  ['fr', 'FR', 'mardi 1er décembre 2026'],
])('a date in %s-%s reads "%s"', (language, regionCode, expectedText) => {
  expect(
    createTestFormatters(language, regionCode).formatDate('2026-12-01', 'longWithWeekday'),
  ).toBe(expectedText);
});

test.each([
  ['en', 'GB', '5.25 km'],
  ['de', 'DE', '5,25 km'],
  ['es', 'MX', '5.25 km'],
  ['fr', null, '5,25 km'],
])('a distance in %s-%s reads "%s"', (language, regionCode, expectedText) => {
  expect(createTestFormatters(language, regionCode).formatDistance(5250)).toBe(expectedText);
});

test.each([
  [true, '23:50'],
  [false, '11:50 PM'],
])('with uses24HourClock %s, the clock reads %s', (uses24HourClock, expectedText) => {
  expect(
    createTestFormatters('en', 'US', uses24HourClock).formatClockTime('2027-01-10T23:50:00-08:00'),
  ).toBe(expectedText);
});

test('field text has no thousands separator', () => {
  expect(createTestFormatters('de', 'DE').toQuantityInput(1_200_500, 'km', 'max1').text).toBe(
    '1200,5',
  );
});
