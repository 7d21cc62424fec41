import { screen } from '@testing-library/react-native';

import { buildPlan, buildRun } from '../../dev/sample/builders';
import { listAllRuns } from '../../src/database/runRepository';
import { TODAY } from '../clock';
import { renderApp } from '../renderApp';
import {
  enterRun,
  fillDuration,
  fillField,
  getButton,
  openRunEditor,
  openTab,
  pressButton,
  selectOption,
} from '../runnerActions';

const { plan, days } = buildPlan(
  { startDate: '2027-01-07' },
  {
    0: { type: 'cross' },
    1: { type: 'tempo' },
    2: { type: 'easy', targetDistanceM: 6000 },
    3: { type: 'long' },
  },
);
const journal = { plans: [plan], planDays: days };

async function openPlanDay(dayName) {
  await openTab('Plans');
  await pressButton('Base plan');
  await pressButton(dayName);
}

describe('Today', () => {
  test('logs the workout from a prefilled form and shows it as done', async () => {
    await renderApp(journal);
    await pressButton('Log this workout');
    await fillDuration('33:00');
    await pressButton('Save run');
    expect(getButton('Done')).toHaveTextContent(/Ran 6.00 km at 5:30 \/km/);
  });

  test('offers to link a run that was saved without the workout', async () => {
    await renderApp({ ...journal, runs: [buildRun(TODAY)] });
    await pressButton('Link a run you already logged');
    await pressButton(/5.00 km, 27:30/);
    expect(getButton('Done')).toHaveTextContent(/Ran 5.00 km/);
  });

  test('marks a cross day done without a run', async () => {
    const crossPlan = buildPlan({ startDate: TODAY }, { 0: { type: 'cross' } });
    await renderApp({ plans: [crossPlan.plan], planDays: crossPlan.days });
    await pressButton('Mark as done');
    expect(getButton('Done')).toHaveTextContent(/Cross/);
  });

  test('shows a rest day without a log button', async () => {
    const restPlan = buildPlan({ startDate: TODAY }, {});
    await renderApp({ plans: [restPlan.plan], planDays: restPlan.days });
    expect(screen.getByText('Rest day')).toBeOnTheScreen();
    expect(screen.queryByText('Log this workout')).toBeNull();
  });
});

describe('the run form', () => {
  test('offers the missed workout of the selected date', async () => {
    const { database } = await renderApp(journal);
    await enterRun('8', '41:00');
    await pressButton('Yesterday');
    await selectOption('Plan workout', 'Tempo');
    await pressButton('Save run');
    expect(await listAllRuns(database)).toMatchObject([{ planDayId: days[1].id }]);
  });

  test('offers no workout of a draft plan', async () => {
    await renderApp({ ...journal, plans: [{ ...plan, status: 'draft' }] });
    await pressButton('Add run');
    expect(screen.queryByText('Plan workout')).toBeNull();
  });

  test('visibly clears the workout when the date changes', async () => {
    await renderApp(journal);
    await pressButton('Log this workout');
    await pressButton('Yesterday');
    expect(getButton('Plan workout: None')).toBeOnTheScreen();
    expect(screen.getByText(/plan workout was cleared/)).toBeOnTheScreen();
  });

  test('selects the workout again when the date is changed back', async () => {
    await renderApp(journal);
    await pressButton('Log this workout');
    await pressButton('Yesterday');
    await pressButton('Today');
    expect(getButton('Plan workout: Easy · 6 km')).toBeOnTheScreen();
  });

  test('keeps a link to another date when only the note changes', async () => {
    const { database } = await renderApp({ ...journal, runs: [buildRun(TODAY)] });
    await openPlanDay(/Tempo/);
    await pressButton(/5.00 km, 27:30/);
    await pressButton('Back');

    await openRunEditor(/5.00 km/);
    await fillField('Route notes', 'A day late');
    await pressButton('Save run');

    expect(await listAllRuns(database)).toMatchObject([
      { notes: 'A day late', planDayId: days[1].id },
    ]);
  });
});

describe('the day sheet', () => {
  test('marks a cross day done without a run', async () => {
    const { database } = await renderApp(journal);
    await openPlanDay(/Cross/);
    await pressButton('Mark as done');
    expect(getButton(/Cross, Done/)).toBeOnTheScreen();
    expect(await listAllRuns(database)).toEqual([]);
  });

  test('skips a day and takes the skip back', async () => {
    await renderApp(journal);
    await openPlanDay(/Tempo/);
    await pressButton('Skip this day');
    await pressButton(/Tempo, Skipped/);
    await pressButton('Undo skip');
    expect(getButton(/Tempo, Missed/)).toBeOnTheScreen();
  });

  test('links a run and unlinks it', async () => {
    await renderApp({ ...journal, runs: [buildRun(TODAY)] });
    await openPlanDay(/Easy/);
    await pressButton(/5.00 km, 27:30/);
    await pressButton(/Easy · 6 km, Done/);
    await pressButton('Unlink this run');
    expect(getButton(/Easy · 6 km, Pending/)).toBeOnTheScreen();
  });

  test('logs a missed workout on its own date', async () => {
    await renderApp(journal);
    await openPlanDay(/Tempo/);
    await pressButton('Log this workout');
    expect(getButton('Yesterday')).toBeSelected();
  });

  test('has no log button on a future day', async () => {
    await renderApp(journal);
    await openPlanDay(/Long/);
    expect(getButton('Skip this day')).toBeOnTheScreen();
    expect(screen.queryByText('Log this workout')).toBeNull();
  });
});

describe('plan actions', () => {
  test('activating names the plan that will be archived', async () => {
    const draft = buildPlan({ name: 'Next plan', startDate: TODAY, status: 'draft' }, {});
    const { services } = await renderApp({
      plans: [plan, draft.plan],
      planDays: [...days, ...draft.days],
    });
    await openTab('Plans');
    await pressButton('Next plan');
    await pressButton('Activate plan');
    expect(services.requestConfirmation.mock.lastCall[0].message).toContain(
      '“Base plan” will be archived',
    );
  });

  test.each([
    ['Archive plan', 'Archived'],
    ['Delete plan', 'No plans yet'],
  ])('"%s" leads to "%s"', async (action, expectedText) => {
    await renderApp(journal);
    await openTab('Plans');
    await pressButton('Base plan');
    await pressButton('Plan actions');
    await pressButton(action);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
