import { screen } from '@testing-library/react-native';

import { buildGear, buildRun } from '../../dev/sample/builders';
import { listGearUsage } from '../../src/database/gearRepository';
import { listAllRuns } from '../../src/database/runRepository';
import { TODAY } from '../clock';
import { renderApp } from '../renderApp';
import {
  enterRun,
  fillField,
  getButton,
  logRun,
  openRunEditor,
  openSection,
  pressButton,
  pressRadio,
  selectOption,
} from '../runnerActions';

async function enterGear(name) {
  await openSection('Gear');
  await pressButton('Add');
  await fillField('Name', name);
}

test('the first shoe is the default', async () => {
  const { database } = await renderApp();
  await enterGear('Road pair');
  await pressButton('Save gear');
  expect(await listGearUsage(database)).toMatchObject([{ name: 'Road pair', isDefault: true }]);
});

test('the default limit shows as 435 mi and is stored as 700 km', async () => {
  const { database } = await renderApp({ settings: { distanceUnit: 'mi' } });
  await enterGear('Road pair');
  expect(screen.getByLabelText('Retire limit')).toHaveDisplayValue('435');
  await pressButton('Save gear');
  expect(await listGearUsage(database)).toMatchObject([{ limitM: 700_000 }]);
});

test('a limit of 1,000 is refused as ambiguous', async () => {
  await renderApp();
  await enterGear('Road pair');
  await fillField('Retire limit', '1,000');
  await pressButton('Save gear');
  expect(screen.getByText(/thousands or decimals/)).toBeOnTheScreen();
});

test('other gear ignores the hidden shoe fields', async () => {
  const { database } = await renderApp();
  await enterGear('Vest');
  await fillField('Retire limit', 'abc');
  await pressRadio('Other');
  await pressButton('Save gear');
  expect(await listGearUsage(database)).toMatchObject([
    { kind: 'other', limitM: null, isDefault: false },
  ]);
});

test('a run that takes a shoe to its limit says so on save', async () => {
  await renderApp({ gear: [buildGear({ startDistanceM: 690_000, isDefault: true })] });
  await logRun('10', '55:00');
  expect(screen.getByText('Daily trainer has reached its limit. Replace soon.')).toBeOnTheScreen();
});

test('the picker assigns the chosen shoe', async () => {
  const trailShoe = buildGear({ name: 'Trail pair' });
  const { database } = await renderApp({ gear: [buildGear({ isDefault: true }), trailShoe] });
  await enterRun('5', '27:30');
  await selectOption('Shoe', 'Trail pair');
  await pressButton('Save run');
  expect(await listAllRuns(database)).toMatchObject([{ gearId: trailShoe.id }]);
});

describe('a retired shoe', () => {
  const retiredShoe = buildGear({ name: 'First pair', retired: true });

  beforeEach(() =>
    renderApp({
      gear: [buildGear(), retiredShoe],
      runs: [buildRun(TODAY, { gearId: retiredShoe.id })],
    }),
  );

  test('is not in the picker', async () => {
    await pressButton('Add run');
    await pressButton('Shoe: None');
    expect(screen.getByText('Daily trainer')).toBeOnTheScreen();
    expect(screen.queryByText('First pair')).toBeNull();
  });

  test('shows when its run is edited', async () => {
    await openRunEditor(/5.00 km/);
    expect(getButton('Shoe: First pair')).toBeOnTheScreen();
  });

  test('can be restored', async () => {
    await openSection('Gear');
    await pressButton('First pair');
    await pressButton('Restore gear');
    expect(screen.getByText('5 of 700 km')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await openSection('Gear');
    await pressButton('First pair');
    await pressButton('Delete gear');
    expect(screen.getByText('Gear deleted')).toBeOnTheScreen();
    expect(screen.queryByText('First pair')).toBeNull();
  });
});
