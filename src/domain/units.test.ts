import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { formatMinutesAndSeconds } from './duration';
import { calculatePace, toDisplayValue, toStoredValue } from './units';

test.each([
  [5000, 1650, 'km', '5:30'],
  [4828, 1620, 'mi', '9:00'],
  [10_000, 3596, 'km', '6:00'],
  [0, 0, 'km', '0:00'],
])('%i m in %i s per %s is a pace of %s', (distanceM, durationS, unit, expectedPace) => {
  expect(formatMinutesAndSeconds(calculatePace({ distanceM, durationS }, unit))).toBe(expectedPace);
});

test('a displayed pace is within half a second of the exact pace', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 500_000 }),
      fc.integer({ min: 1, max: 172_800 }),
      (distanceM, durationS) => {
        const text = formatMinutesAndSeconds(calculatePace({ distanceM, durationS }, 'mi'));
        const [minutes, seconds] = text.split(':').map(Number);
        expect(text).toMatch(/^\d+:[0-5]\d$/);
        expect(Math.abs(minutes * 60 + seconds - (durationS / distanceM) * 1609.344)).toBeLessThan(
          0.500_001,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a stored value survives conversion to any unit and back', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), fc.constantFrom('km', 'mi', 'kg', 'lb'), (value, unit) => {
      expect(toStoredValue(toDisplayValue(value, unit), unit)).toBe(value);
    }),
    PROPERTY_OPTIONS,
  );
});

test('miles with two decimals are displayed as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 31_068 }), (hundredths) => {
      const miles = hundredths / 100;
      expect(toDisplayValue(toStoredValue(miles, 'mi'), 'mi').toFixed(2)).toBe(miles.toFixed(2));
    }),
    PROPERTY_OPTIONS,
  );
});
