import { screen } from '@testing-library/react-native';

import { buildWeightEntry } from '../../dev/sample/builders';
import { listWeightEntries } from '../../src/database/weightRepository';
import { SUPPORTED_DATES } from '../../src/domain/dates';
import { TODAY, YESTERDAY } from '../clock';
import { renderApp } from '../renderApp';
import { fillField, getButton, openSection, pickDate, pressButton } from '../runnerActions';

const entry = buildWeightEntry(TODAY, 68_492);

async function renderWeight(weightEntries, weightUnit = 'kg') {
  const { database, services } = await renderApp({ weightEntries, settings: { weightUnit } });
  await openSection('Weight');
  return { services, listEntries: () => listWeightEntries(database, SUPPORTED_DATES) };
}

async function saveWeight(text) {
  await fillField('Weight', text);
  await pressButton('Save weight');
}

test('151 lb is shown as 151.0 lb', async () => {
  await renderWeight([], 'lb');
  await saveWeight('151');
  expect(getButton('151.0 lb')).toBeOnTheScreen();
});

test('the limits are stated in the runner’s unit', async () => {
  await renderWeight([], 'lb');
  await saveWeight('44.0');
  expect(screen.getByText('Enter a number from 44.1 to 881.8 lb.')).toBeOnTheScreen();
});

test.each([
  [true, 70_000],
  [false, 68_492],
])('answering %s to the overwrite confirmation leaves %i g', async (isConfirmed, weightG) => {
  const { services, listEntries } = await renderWeight([entry]);
  services.requestConfirmation.mockResolvedValue(isConfirmed);
  await saveWeight('70');
  expect(await listEntries()).toMatchObject([{ weightG }]);
});

test('moving an entry onto another entry’s date asks first', async () => {
  const { services } = await renderWeight([entry, buildWeightEntry(YESTERDAY, 69_000)]);
  await pressButton('68.5 kg');
  await pickDate('Date', YESTERDAY);
  await pressButton('Save weight');
  expect(services.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Overwrite the entry for 8 January?' }),
  );
});

test('editing the note keeps the stored grams', async () => {
  const { listEntries } = await renderWeight([entry]);
  await pressButton('68.5 kg');
  await fillField('Note', 'After lunch');
  await pressButton('Save weight');
  expect(await listEntries()).toEqual([{ ...entry, note: 'After lunch' }]);
});

test('deleting the last entry shows the empty state', async () => {
  await renderWeight([entry]);
  await pressButton('68.5 kg');
  await pressButton('Delete entry');
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('the chart covers 30 days', async () => {
  await renderWeight([
    buildWeightEntry('2026-12-10', 71_000),
    buildWeightEntry('2026-12-11', 70_000),
  ]);
  expect(screen.getByLabelText('Last 30 days. Fri 11 Dec · 70.0 kg')).toBeOnTheScreen();
});
