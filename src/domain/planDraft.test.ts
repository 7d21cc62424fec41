import { createId } from '../../dev/sample/builders';
import {
  copyWeekForward,
  countDiscardedWorkouts,
  getMinWeekCount,
  moveDay,
  resizeDays,
} from './planDraft';

const TYPES_BY_INITIAL = { e: 'easy', t: 'tempo', l: 'long', r: 'rest' };

/** Each letter is the initial of a workout type. A capital letter is a done day. */
function parseDays(pattern) {
  return [...pattern].map((letter) => ({
    id: createId(),
    type: TYPES_BY_INITIAL[letter.toLowerCase()],
    targetDistanceM: null,
    targetDurationS: null,
    note: '',
    isDone: letter === letter.toUpperCase(),
  }));
}

function formatDays(days) {
  return days.map(({ type, isDone }) => (isDone ? type[0].toUpperCase() : type[0])).join('');
}

test('moving a day shifts the days between', () => {
  expect(formatDays(moveDay(parseDays('etlrrrr'), 0, 2))).toBe('tlerrrr');
});

test('moving a day past a done day leaves the done day on its date', () => {
  expect(formatDays(moveDay(parseDays('eTlrrrr'), 0, 2))).toBe('lTerrrr');
});

test('copying a week fills only the later weeks', () => {
  expect(formatDays(copyWeekForward(parseDays('lrrrrrr' + 'etrrrrr' + 'rrrrrrr'), 1))).toBe(
    'lrrrrrr' + 'etrrrrr' + 'etrrrrr',
  );
});

test('copying a week skips done days', () => {
  expect(formatDays(copyWeekForward(parseDays('etrrrrr' + 'Lrrrrrr'), 0))).toBe(
    'etrrrrr' + 'Ltrrrrr',
  );
});

test('only workouts that differ count as discarded by a copy', () => {
  const days = parseDays('etrrrrr' + 'elrrrrr');
  expect(countDiscardedWorkouts(days, copyWeekForward(days, 0))).toBe(1);
});

test('shortening discards the workouts of the removed weeks', () => {
  const days = parseDays('errrrrr' + 'etrrrrr');
  expect(countDiscardedWorkouts(days, resizeDays(days, 1, createId))).toBe(2);
});

test('the minimum week count includes the last done day', () => {
  expect(getMinWeekCount(parseDays('rrrrrrr' + 'Errrrrr' + 'errrrrr'))).toBe(2);
});
