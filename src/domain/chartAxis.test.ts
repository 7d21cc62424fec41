import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import {
  calculateDistanceAxis,
  calculatePaceAxis,
  calculateWeightAxis,
  listTicks,
} from './chartAxis';

test.each([
  [
    [14, 6],
    [0, 5, 10, 15],
  ],
  [[0.01], [0, 0.5, 1]],
  [
    [5, 500],
    [0, 200, 400, 600],
  ],
])('distances %j have the ticks %j', (distances, expectedTicks) => {
  expect(listTicks(calculateDistanceAxis(distances))).toEqual(expectedTicks);
});

test('equal paces are centred', () => {
  expect(listTicks(calculatePaceAxis([330, 330]))).toEqual([320, 330, 340]);
});

test('the weight axis is scaled to the data', () => {
  expect(listTicks(calculateWeightAxis([68, 69.3]))).toEqual([68, 68.5, 69, 69.5]);
});

test('an axis contains its values with at most four ticks', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 90, max: 5800 }), { minLength: 1 }), (paces) => {
      const axis = calculatePaceAxis(paces);
      expect(axis.min).toBeLessThanOrEqual(Math.min(...paces));
      expect(axis.max).toBeGreaterThanOrEqual(Math.max(...paces));
      expect(listTicks(axis).length).toBeLessThanOrEqual(4);
    }),
    PROPERTY_OPTIONS,
  );
});
