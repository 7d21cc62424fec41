import { screen } from '@testing-library/react-native';

import { createLargeJournal } from '../../dev/sample/createLargeJournal';
import { TODAY } from '../clock';
import { relaunchApp, renderApp } from '../renderApp';
import { openSection, openTab, pressButton } from '../runnerActions';

test.each([
  ['Today', 'No runs yet. Add your first run.'],
  ['Log', 'Your log is empty'],
  ['Stats', 'Log runs to see trends.'],
  ['Plans', 'No plans yet'],
])(
  '%s shows an error in place of its empty state until a retry succeeds',
  async (name, emptyText) => {
    const { database, services } = await renderApp();
    database.setFailure(/runs/);
    await relaunchApp(services);
    await openTab(name);
    expect(screen.queryByText(emptyText)).toBeNull();

    database.setFailure(null);
    await pressButton('Try again');

    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  },
);

test.each([
  ['Gear', 'Couldn’t load your gear'],
  ['Weight', 'Couldn’t load your weight'],
  ['Goals', 'Couldn’t load your goals'],
])('%s reports a failed query', async (name, expectedText) => {
  const { database } = await renderApp();
  await openTab('More');
  database.setFailure(/SELECT/);

  await openSection(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a database that fails to open can be retried', async () => {
  await renderApp({}, (services) =>
    services.openDatabase.mockRejectedValueOnce(new Error('disk I/O error')),
  );
  expect(screen.getByText('Couldn’t open your journal')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a database from a newer version is reported and not reset', async () => {
  const { database, services } = await renderApp();
  await database.execAsync('PRAGMA user_version = 99');

  await relaunchApp(services);

  expect(screen.getByText(/newer version of Footnote/)).toBeOnTheScreen();
  expect(await database.getFirstAsync('PRAGMA user_version')).toEqual({ user_version: 99 });
});

test('with 10,000 runs, all tabs together read fewer than 1,000 rows', async () => {
  const { database } = await renderApp(createLargeJournal(TODAY, 10_000));

  for (const tab of ['Log', 'Stats', 'Plans', 'More']) await openTab(tab);

  expect(database.returnedRowCount).toBeLessThan(1000);
});
