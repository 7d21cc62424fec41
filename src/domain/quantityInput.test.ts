import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { GEAR_LIMIT_M } from './gear';
import { toDisplayLimits } from './limits';
import { parseQuantity } from './quantityInput';
import { getRunDistanceRule, RUN_DISTANCE_M } from './run';
import { WEIGHT_G } from './weight';

function parseText(text, rule = getRunDistanceRule('km')) {
  return parseQuantity({ text, exactValue: null }, rule);
}

test.each([
  ['5,25', 5250],
  ['5.25', 5250],
  [' 8.03 ', 8030],
  ['42.195', 42_195],
  ['5.', 5000],
  [',5', 500],
  ['1.0005', 1001],
  ['0.01', 10],
  ['500', 500_000],
])('"%s" km is stored as %i m', (text, expectedDistanceM) => {
  expect(parseText(text).value).toBe(expectedDistanceM);
});

test.each(['1.234,5', '5km', '-3', '1e3', '.', '5 5', '0x10', 'Infinity'])(
  '"%s" is malformed',
  (text) => {
    expect(parseText(text).error).toBe('malformed');
  },
);

test.each(['0', '0.009', '500.001'])('a run of %s km is out of range', (text) => {
  expect(parseText(text).error).toBe('outOfRange');
});

test.each(['1,000', '1.000'])('a shoe limit of "%s" is ambiguous', (text) => {
  expect(parseText(text, { unit: 'km', limits: GEAR_LIMIT_M }).error).toBe('ambiguous');
});

test.each([
  ['93,5', 'kg', 93_500],
  ['151', 'lb', 68_492],
  ['44.1', 'lb', 20_003],
  ['44.0', 'lb', null],
])('a weight of %s %s parses to %s', (text, unit, expectedWeightG) => {
  expect(parseText(text, { unit, limits: WEIGHT_G }).value).toBe(expectedWeightG);
});

test('an untouched field keeps its exact value', () => {
  expect(parseQuantity({ text: '6.21', exactValue: 10_000 }, getRunDistanceRule('mi')).value).toBe(
    10_000,
  );
});

test('displayed limits are rounded to values that are accepted', () => {
  expect(toDisplayLimits(RUN_DISTANCE_M, 'mi', 2)).toEqual({ min: 0.01, max: 310.68 });
});

test('either separator and any surrounding spaces give the exact metres', () => {
  fc.assert(
    fc.property(
      fc.integer(RUN_DISTANCE_M),
      fc.constantFrom('.', ','),
      fc.constantFrom('', ' ', '\u00a0'),
      (distanceM, separator, space) => {
        const text = (distanceM / 1000).toFixed(3).replace('.', separator);
        expect(parseText(space + text + space).value).toBe(distanceM);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
