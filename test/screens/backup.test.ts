import { screen } from '@testing-library/react-native';

import { buildJournal, buildRun } from '../../dev/sample/builders';
import { listAllRuns } from '../../src/database/runRepository';
import { serializeBackup } from '../../src/domain/backup';
import { TODAY, YESTERDAY } from '../clock';
import { createBackupFile } from '../fakeServices';
import { renderApp } from '../renderApp';
import {
  getButton,
  openSection,
  openTab,
  pressButton,
  runAccessibilityAction,
} from '../runnerActions';

const runs = [buildRun(YESTERDAY), buildRun(TODAY)];
const backupText = serializeBackup(
  buildJournal({
    runs: [buildRun(TODAY, { distanceM: 10_000 })],
    settings: { distanceUnit: 'mi' },
  }),
);
let database;
let services;

beforeEach(async () => {
  ({ database, services } = await renderApp({ runs }));
});

async function importFile(file = createBackupFile(backupText)) {
  services.files.pickFile.mockResolvedValue(file);
  await openSection('Backup');
  await pressButton('Import JSON');
}

test('an import replaces the runs and settings on every screen', async () => {
  await importFile();
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();

  await pressButton('Back');
  await openTab('Today');

  expect(screen.getByLabelText('Saturday: 6.21 mi')).toBeOnTheScreen();
});

test('the confirmation states both counts', async () => {
  await importFile();
  expect(services.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Replace 2 runs with 1?', confirmLabel: 'Replace' }),
  );
});

test('a declined import changes nothing', async () => {
  services.requestConfirmation.mockResolvedValue(false);
  await importFile();
  expect(await listAllRuns(database)).toEqual(runs);
});

test('a cancelled file picker shows no error', async () => {
  await importFile(null);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an invalid file is refused with its cause, before any confirmation', async () => {
  await importFile(createBackupFile(backupText.replace('"distanceM":10000,', '')));
  expect(screen.getByText('Run 1 has no distance. Nothing was changed.')).toBeOnTheScreen();
  expect(services.requestConfirmation).not.toHaveBeenCalled();
});

test('a pending import shows a busy state and disables the exports', async () => {
  await importFile({ sizeBytes: 1, readBytes: () => new Promise(() => undefined) });
  expect(screen.getByText('Working…')).toBeOnTheScreen();
  expect(getButton('Export JSON')).toBeDisabled();
});

test('a failed write is reported as a failed restore', async () => {
  database.setFailure(/INSERT INTO runs/);
  await importFile();
  expect(screen.getByText('Couldn’t restore the backup')).toBeOnTheScreen();
});

test('an import cancels a pending undo', async () => {
  await openTab('Log');
  await runAccessibilityAction(/^Friday/, 'delete');
  expect(getButton('Undo')).toBeOnTheScreen();

  await importFile();

  expect(screen.queryByText('Undo')).toBeNull();
});

test('the CSV export is shared with a dated name, oldest run first', async () => {
  await openSection('Backup');
  await pressButton('Export CSV of runs');
  expect(services.files.shareFile).toHaveBeenCalledWith({
    name: 'footnote-runs-2027-01-09.csv',
    mimeType: 'text/csv',
    text: expect.stringMatching(/\n2027-01-08,.*\r\n2027-01-09,/),
  });
});

test('a failed export is reported', async () => {
  services.files.shareFile.mockRejectedValue(new Error('disk full'));
  await openSection('Backup');
  await pressButton('Export JSON');
  expect(screen.getByText('Couldn’t export your journal')).toBeOnTheScreen();
});

test('cached files are deleted at launch', () => {
  expect(services.files.deleteCachedFiles).toHaveBeenCalledTimes(1);
});
