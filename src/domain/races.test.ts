import { findNearbyRace } from './races';
import { toStoredValue } from './units';

test.each([
  [26.2, 'mi', 'marathon'],
  [13.1, 'mi', 'halfMarathon'],
  [6.2, 'mi', '10k'],
  [3.1, 'mi', '5k'],
  [4.99, 'km', '5k'],
  [4.9, 'km', undefined],
  [5, 'km', undefined],
])('the race offered for %d %s is %s', (distance, unit, expectedRace) => {
  expect(findNearbyRace(toStoredValue(distance, unit))).toBe(expectedRace);
});
