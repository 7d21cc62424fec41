import { formatDuration, parseDuration } from './duration';

test.each([
  ['', '27', '30', 1650],
  ['1', '', '', 3600],
  ['', '90', '', 5400],
  ['', ' 5 ', '', 300],
  ['48', '0', '0', 172_800],
])('"%s" h "%s" min "%s" s is %i s', (hours, minutes, seconds, expectedDurationS) => {
  expect(parseDuration({ hours, minutes, seconds }).value).toBe(expectedDurationS);
});

test.each([
  ['', '', '', 'empty'],
  ['', '27:30', '', 'malformed'],
  ['1.5', '', '', 'malformed'],
  ['', '5', '60', 'secondsOverflow'],
  ['0', '0', '0', 'outOfRange'],
  ['48', '0', '1', 'outOfRange'],
])('"%s" h "%s" min "%s" s is refused as %s', (hours, minutes, seconds, expectedError) => {
  expect(parseDuration({ hours, minutes, seconds }).error).toBe(expectedError);
});

test.each([
  [42, '0:42'],
  [3599, '59:59'],
  [5400, '1:30:00'],
  [172_800, '48:00:00'],
])('%i s reads %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});
