import { screen } from '@testing-library/react-native';

import { buildGear, buildRun } from '../../dev/sample/builders';
import { listAllRuns } from '../../src/database/runRepository';
import { TODAY, YESTERDAY } from '../clock';
import { renderApp } from '../renderApp';
import { getButton, logRun, openTab, pressButton, runAccessibilityAction } from '../runnerActions';

const shoe = buildGear();
const recordRun = buildRun(TODAY, {
  distanceM: 8200,
  durationS: 2460,
  feel: 5,
  notes: 'Canal\nTailwind',
  gearId: shoe.id,
});
const runs = [buildRun('2007-03-04'), buildRun(YESTERDAY), recordRun];
let database;

beforeEach(async () => {
  ({ database } = await renderApp({ runs, gear: [shoe] }));
  await openTab('Log');
});

test('a month header shows that month’s totals', () => {
  expect(screen.getByText('2 runs · 13.2 km')).toBeOnTheScreen();
});

test('a row has the record badge and the first line of the notes', () => {
  expect(getButton(/8.20 km/)).toHaveAccessibleName(
    'Saturday 9 January, 8.20 km, 41:00, 5:00 /km, personal record, Canal',
  );
});

test('the filter reaches a month 20 years ago', async () => {
  await pressButton('Earlier');
  await pressButton('2007');
  await pressButton('March 2007, 1 run');

  expect(screen.getByRole('button', { name: /\/km/ })).toHaveAccessibleName(/4 March 2007/);
});

test('a month without runs says so', async () => {
  await pressButton('December 2026');
  expect(screen.getByText('No runs in December 2026')).toBeOnTheScreen();
});

test('a new run is visible although another month was selected', async () => {
  await pressButton('December 2026');
  await logRun('3', '20:00');
  expect(getButton(/3.00 km/)).toBeOnTheScreen();
});

test('a row opens the run with every field and record', async () => {
  await pressButton(/8.20 km/);

  for (const text of [
    'Saturday 9 January · 07:00',
    '41:00',
    '574 kcal',
    'Canal Tailwind',
    'Felt great',
    'Daily trainer',
    'Longest run',
    'Fastest pace',
    '25:00 at this run’s average pace',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('deleting a row', () => {
  beforeEach(() => runAccessibilityAction(/8.20 km/, 'delete'));

  test('commits at once', async () => {
    expect(await listAllRuns(database)).toHaveLength(2);
  });

  test('is undone without a record sheet', async () => {
    await pressButton('Undo');
    expect(await listAllRuns(database)).toEqual(runs);
    expect(screen.queryByText('New personal record')).toBeNull();
  });

  test('can be undone again after a failed undo', async () => {
    database.setFailure(/INSERT/);
    await pressButton('Undo');
    database.setFailure(null);
    await pressButton('Undo');
    expect(await listAllRuns(database)).toEqual(runs);
  });
});
