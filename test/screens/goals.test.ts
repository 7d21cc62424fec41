import { screen } from '@testing-library/react-native';

import { buildGoal, buildRun } from '../../dev/sample/builders';
import { TODAY, YESTERDAY } from '../clock';
import { renderApp } from '../renderApp';
import {
  fillDuration,
  fillField,
  logRun,
  openSection,
  pickDate,
  pressButton,
  selectOption,
  setSwitch,
} from '../runnerActions';

const runs = [buildRun(TODAY, { distanceM: 12_000 })];

async function openGoalForm(kind) {
  await renderApp({ runs });
  await openSection('Goals');
  await pressButton('Add');
  await selectOption('Type', kind);
}

test('a weekly goal set from Today shows there', async () => {
  await renderApp({ runs });
  await pressButton('Set a weekly goal');
  await fillField('Target', '20');
  await pressButton('Save goal');
  expect(screen.getByText('12 of 20 km · 8 to go')).toBeOnTheScreen();
});

test.each([
  ['Monthly distance', '100', '88 km to go · 23 days left'],
  ['Runs per week', '3', '2 runs to go · 2 days left'],
])('a "%s" goal of %s shows "%s"', async (kind, target, expectedText) => {
  await openGoalForm(kind);
  await fillField('Target', target);
  await pressButton('Save goal');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a race goal shows the time to take off', async () => {
  await openGoalForm('Race time');
  await pressButton('10K');
  await fillDuration('52:00');
  await pressButton('Save goal');
  expect(screen.getByText('3:00 to take off')).toBeOnTheScreen();
});

test('an end date in the past is refused', async () => {
  await openGoalForm('Weekly distance');
  await fillField('Target', '20');
  await setSwitch('Set an end date', true);
  await pickDate('End date', YESTERDAY);
  await pressButton('Save goal');
  expect(screen.getByText('Choose today or a later date.')).toBeOnTheScreen();
});

describe('an existing weekly goal', () => {
  beforeEach(() => renderApp({ runs, goals: [buildGoal()] }));

  test('is announced when a saved run achieves it', async () => {
    await logRun('9', '54:00');
    expect(screen.getByText('Goal achieved: 20 km a week')).toBeOnTheScreen();
  });

  test('expects 6 of 7 days’ progress on Saturday', async () => {
    await openSection('Goals');
    expect(screen.getByLabelText(/An even effort reaches 86% today/)).toBeOnTheScreen();
  });

  test('can be edited', async () => {
    await openSection('Goals');
    await pressButton('20 km a week');
    await fillField('Target', '12');
    await pressButton('Save goal');
    expect(screen.getByText('Starts again on Monday')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await openSection('Goals');
    await pressButton('20 km a week');
    await pressButton('Delete goal');
    expect(screen.getByText('No goals yet')).toBeOnTheScreen();
  });
});
