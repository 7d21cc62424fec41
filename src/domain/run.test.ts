import { hasValidPace } from './run';

test.each([
  [89, false],
  [90, true],
  [3600, true],
  [3601, false],
])('the validity of 1 km in %i s is %s', (durationS, expectedValidity) => {
  expect(hasValidPace({ distanceM: 1000, durationS })).toBe(expectedValidity);
});
