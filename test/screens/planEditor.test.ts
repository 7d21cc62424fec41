import { screen } from '@testing-library/react-native';

import { buildPlan, buildRun, linkRecords } from '../../dev/sample/builders';
import { listPlans } from '../../src/database/planRepository';
import { renderApp } from '../renderApp';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
  runAccessibilityAction,
  selectOption,
} from '../runnerActions';

async function openEditor(planFields = {}, hasDoneDay = false) {
  const { plan, days } = buildPlan(
    { startDate: '2027-01-04', weeks: 2, ...planFields },
    { 0: { type: 'easy' }, 1: { type: 'tempo' } },
  );
  const run = buildRun(days[1].date);
  if (hasDoneDay) linkRecords(days[1], run);
  const app = await renderApp({ plans: [plan], planDays: days, runs: [run] });
  await openTab('Plans');
  await pressButton('Base plan');
  await pressButton('Plan actions');
  await pressButton('Edit plan');
  return app;
}

test.each([
  [true, 'active'],
  [false, 'draft'],
])('answering %s to the activation offer leaves a new plan %s', async (isConfirmed, status) => {
  const { database, services } = await renderApp();
  services.requestConfirmation.mockResolvedValue(isConfirmed);
  await openTab('Plans');
  await pressButton('New plan');
  await fillField('Name', 'Spring 10K');

  await pressButton('Save plan');

  expect(await listPlans(database)).toMatchObject([{ name: 'Spring 10K', weeks: 8, status }]);
});

test('an accessibility action moves a day past a done day', async () => {
  await openEditor({}, true);
  await runAccessibilityAction('Monday, Easy', 'moveDown');
  expect(getButton('Wednesday, Easy')).toBeOnTheScreen();
  expect(getButton('Tuesday, Tempo, Done')).toBeOnTheScreen();
});

test('the start date is fixed once a day is done', async () => {
  await openEditor({}, true);
  expect(screen.getByText(/already done a workout/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Start date/ })).toBeNull();
});

test('a declined shortening keeps the weeks', async () => {
  const { services } = await openEditor();
  services.requestConfirmation.mockResolvedValue(false);
  await pressButton('One week fewer');
  expect(getButton('Weeks: 2')).toBeOnTheScreen();
});

test('copying a week asks before it overwrites a different workout', async () => {
  const { services } = await openEditor();
  await pressButton('Monday, Easy');
  await selectOption('Type', 'Long');
  await pressButton('Done');

  await pressButton('Copy to later weeks');

  expect(services.requestConfirmation.mock.lastCall[0].message).toBe(
    '1 workout in a later week will be replaced.',
  );
});

test('an invalid target keeps the workout sheet open', async () => {
  await openEditor();
  await pressButton('Monday, Easy');
  await fillField('Distance', '600');
  await pressButton('Done');
  expect(screen.getByText('Enter a number from 0.01 to 500 km.')).toBeOnTheScreen();
});

test('a completed plan that is extended to today can be activated on save', async () => {
  const { database } = await openEditor({ startDate: '2026-12-21', status: 'completed' });
  await pressButton('One week more');
  await pressButton('Save plan');
  expect(await listPlans(database)).toMatchObject([{ weeks: 3, status: 'active' }]);
});
