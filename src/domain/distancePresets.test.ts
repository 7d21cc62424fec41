import { listDistancePresets } from './distancePresets';

test('a new install offers common distances and the four races', () => {
  expect(listDistancePresets([], 'km')).toEqual([3000, 5000, 8000, 10_000, 21_097, 42_195]);
});

test('frequent distances precede the races and are not repeated', () => {
  expect(listDistancePresets([12_000, 5000], 'km')).toEqual([5000, 12_000, 10_000, 21_097, 42_195]);
});
