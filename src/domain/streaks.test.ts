import fc from 'fast-check';

import { TODAY } from '../../test/clock';
import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { toEpochDay } from './dates';
import { calculateStreaks } from './streaks';

/** Each character is a day, `x` has a run, and the last character is today. */
function calculateFromPattern(pattern) {
  const firstEpochDay = toEpochDay(TODAY) - pattern.length + 1;
  const epochDays = [...pattern].flatMap((day, index) =>
    day === 'x' ? firstEpochDay + index : [],
  );
  return calculateStreaks(epochDays, TODAY);
}

test.each([
  ['...', 0, 0],
  ['xx.', 2, 2],
  ['xxx', 3, 3],
  ['xx..', 0, 2],
  ['xxxxxxxxxxxxxx.x', 1, 14],
])(
  '%s has a current streak of %i and a longest of %i',
  (pattern, currentDayCount, longestDayCount) => {
    expect(calculateFromPattern(pattern)).toEqual({ currentDayCount, longestDayCount });
  },
);

test('a run dated tomorrow is not in the current streak', () => {
  const today = toEpochDay(TODAY);
  expect(calculateStreaks([today, today + 1], TODAY).currentDayCount).toBe(1);
});

test('streaks equal the sequences of run days in any pattern', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('x', 'x', '.'), size: 'medium' }), (pattern) => {
      const lengths = pattern
        .replace(/\.$/, '')
        .split('.')
        .map((sequence) => sequence.length);
      expect(calculateFromPattern(pattern)).toEqual({
        currentDayCount: lengths.at(-1),
        longestDayCount: Math.max(...lengths),
      });
    }),
    PROPERTY_OPTIONS,
  );
});
