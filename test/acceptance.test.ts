import { screen } from '@testing-library/react-native';

import { buildGear, buildGoal, buildPlan, buildRun, linkRecords } from '../dev/sample/builders';
import { createSampleJournal } from '../dev/sample/createSampleJournal';
import { listAllRuns } from '../src/database/runRepository';
import { setClock, TODAY, YESTERDAY } from './clock';
import { createBackupFile, createFakeServices } from './fakeServices';
import { MemoryDatabase } from './MemoryDatabase';
import { launchApp, relaunchApp, renderApp } from './renderApp';
import {
  enterRun,
  fillField,
  getButton,
  logRun,
  openSection,
  openTab,
  pickDate,
  pressButton,
  runAccessibilityAction,
} from './runnerActions';

test('1. a fresh install shows zeros and the first-run prompt', async () => {
  await launchApp(createFakeServices(new MemoryDatabase()));

  expect(screen.getByText('0.00 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Avg pace: 0:00 /km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories: 0 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
  expect(screen.getByText('No runs yet. Add your first run.')).toBeOnTheScreen();
});

test('2. 5 km in 27:30 shows 5:30 /km and is listed first', async () => {
  await renderApp({ runs: [buildRun(YESTERDAY, { distanceM: 8000, durationS: 2400 })] });

  await enterRun('5.00', '0:27:30');
  expect(screen.getByLabelText('Pace: 5:30 /km')).toBeOnTheScreen();
  await pressButton('Save run');
  await openTab('Log');

  const [firstRow] = screen.getAllByRole('button', { name: /\/km/ });
  expect(firstRow).toHaveAccessibleName('Saturday 9 January, 5.00 km, 27:30, 5:30 /km');
});

test('3. 10 km in 5:00 is refused', async () => {
  const { database } = await renderApp();

  await logRun('10', '0:05:00');

  expect(screen.getByText('Check distance or time')).toBeOnTheScreen();
  expect(await listAllRuns(database)).toEqual([]);
});

test('4. calories use 70 kg until a weight is logged', async () => {
  await renderApp();
  await logRun('10', '55:00');
  expect(screen.getByLabelText('Calories: 700 kcal')).toBeOnTheScreen();

  await openSection('Weight');
  await fillField('Weight', '60');
  await pickDate('Date', YESTERDAY);
  await pressButton('Save weight');
  await pressButton('Back');
  await openTab('Log');
  await logRun('10', '58:00');
  await pressButton(/58:00/);

  expect(screen.getByLabelText('Estimated: 600 kcal')).toBeOnTheScreen();
});

test('5. a run today extends a streak of 2 to 3', async () => {
  await renderApp({ runs: [buildRun('2027-01-07'), buildRun(YESTERDAY)] });
  expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();

  await logRun('5', '30:00');

  expect(screen.getByLabelText('Streak: 3 days')).toBeOnTheScreen();
});

test('6. 6 km in 30:00 gives a best 5K of 25:00 and a fastest pace of 5:00 /km', async () => {
  await renderApp();

  await logRun('6', '30:00');
  await openTab('Stats');

  expect(getButton(/^Best 5K: 25:00/)).toBeOnTheScreen();
  expect(getButton(/^Fastest pace: 5:00 \/km/)).toBeOnTheScreen();
});

test('7. a shoe that reaches 630 of 700 km shows a warning', async () => {
  await renderApp({ gear: [buildGear({ startDistanceM: 620_000, isDefault: true })] });

  await logRun('10', '55:00');
  await openSection('Gear');

  expect(screen.getByText('630 of 700 km')).toBeOnTheScreen();
  expect(screen.getByText('Nearly worn')).toBeOnTheScreen();
});

test('8. reopening marks yesterday’s workout missed and keeps the completion', async () => {
  setClock(YESTERDAY);
  const { plan, days } = buildPlan(
    { startDate: '2027-01-07' },
    { 0: { type: 'easy' }, 1: { type: 'tempo' } },
  );
  const run = buildRun('2027-01-07');
  linkRecords(days[0], run);
  const { services } = await renderApp({ plans: [plan], planDays: days, runs: [run] });
  await pressButton(/Base plan/);
  expect(getButton('Friday 8 January, Tempo, Pending')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();

  setClock(TODAY);
  await relaunchApp(services);
  await pressButton(/Base plan/);

  expect(getButton('Friday 8 January, Tempo, Missed')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();
});

test('9. deleting a linked run reopens its plan day and lowers the gear distance', async () => {
  const shoe = buildGear({ startDistanceM: 100_000 });
  const run = buildRun(TODAY, { gearId: shoe.id });
  const { plan, days } = buildPlan({ startDate: TODAY }, { 0: { type: 'easy' } });
  linkRecords(days[0], run);
  await renderApp({ gear: [shoe], runs: [run], plans: [plan], planDays: days });
  await openSection('Gear');
  expect(screen.getByText('105 of 700 km')).toBeOnTheScreen();
  await pressButton('Back');

  await openTab('Log');
  await runAccessibilityAction(/5.00 km/, 'delete');

  await openSection('Gear');
  expect(screen.getByText('100 of 700 km')).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Plans');
  await pressButton('Base plan');
  expect(getButton('Saturday 9 January, Easy, Pending')).toBeOnTheScreen();
});

test('10. runs of 12 km and 9 km achieve a weekly goal of 20 km', async () => {
  await renderApp({ goals: [buildGoal({ target: 20_000 })] });

  await logRun('12', '1:06:00');
  await logRun('9', '54:00');
  await openSection('Goals');

  expect(screen.getByText('21 of 20 km')).toBeOnTheScreen();
  expect(screen.getByText('Achieved')).toBeOnTheScreen();
});

test('11. every tab and section opens and an export is shared without a network call', async () => {
  const networkCall = jest.fn();
  Object.assign(globalThis, {
    fetch: networkCall,
    XMLHttpRequest: networkCall,
    WebSocket: networkCall,
  });
  const { services } = await renderApp(createSampleJournal(TODAY));

  for (const tab of ['Log', 'Stats', 'Plans']) {
    await openTab(tab);
    expect(screen.getByRole('heading', { name: tab })).toBeOnTheScreen();
  }
  for (const section of ['Gear', 'Weight', 'Goals', 'Settings']) {
    await openSection(section);
    expect(screen.getByRole('heading', { name: section })).toBeOnTheScreen();
    await pressButton('Back');
  }
  await openSection('Backup');
  await pressButton('Export JSON');

  expect(services.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'footnote-backup-2027-01-09.json' }),
  );
  expect(networkCall).not.toHaveBeenCalled();
});

test('12. importing malformed JSON shows an error and keeps the runs', async () => {
  const run = buildRun(YESTERDAY);
  const { database, services } = await renderApp({ runs: [run] });
  services.files.pickFile.mockResolvedValue(createBackupFile('{"app": "footnote", "runs": ['));

  await openSection('Backup');
  await pressButton('Import JSON');

  expect(screen.getByText('File is not a valid backup')).toBeOnTheScreen();
  expect(await listAllRuns(database)).toEqual([run]);
});
