import { createId } from '../../dev/sample/builders';
import { createBackupFile } from '../../test/fakeServices';
import validBackup from '../../test/fixtures/backup-v1.json';
import { readBackupFile } from './backupParser';

const validText = JSON.stringify(validBackup);

function readModifiedBackup(modifyBackup) {
  const backup = JSON.parse(validText);
  modifyBackup(backup);
  return readBackupFile(createBackupFile(JSON.stringify(backup)));
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test.each([
  ['a byte-order mark', `\ufeff${validText}`],
  ['CRLF line endings', JSON.stringify(validBackup, null, 2).replaceAll('\n', '\r\n')],
  ['reversed keys', JSON.stringify(JSON.parse(validText), reverseKeys)],
  ['unknown keys', validText.replaceAll('"id":', '"unknown":1,"id":')],
])('a backup with %s is read unchanged', async (_description, text) => {
  expect(text).not.toBe(validText);
  expect(await readBackupFile(createBackupFile(text))).toEqual(validBackup);
});

test('a start time in UTC takes the device’s offset', async () => {
  const { runs } = await readModifiedBackup(
    (backup) => (backup.runs[0].startedAt = new Date(2026, 11, 31, 23, 50).toISOString()),
  );
  expect(runs[0].startedAt).toMatch(/^2026-12-31T23:50:00[+-]\d\d:\d\d$/);
});

test('a start time in the future is accepted', async () => {
  const { runs } = await readModifiedBackup(
    (backup) => (backup.runs[0].startedAt = '2030-01-01T07:00:00+01:00'),
  );
  expect(runs[0].startedAt).toBe('2030-01-01T07:00:00+01:00');
});

test.each([
  ['', 'notJson'],
  ['{"app":', 'notJson'],
  ['{}', 'otherApp'],
  ['null', 'otherApp'],
  ['{"app":"footnote","version":2}', 'newerVersion'],
])('the file %j is refused as %s', async (text, code) => {
  await expect(readBackupFile(createBackupFile(text))).rejects.toMatchObject({ code });
});

test('text in another encoding is refused rather than garbled', async () => {
  const bytes = new Uint8Array(Buffer.from(validText, 'latin1'));
  await expect(
    readBackupFile({ sizeBytes: bytes.length, readBytes: async () => bytes }),
  ).rejects.toMatchObject({ code: 'notUtf8' });
});

test('a file over 50 MB is refused before it is read', async () => {
  const readBytes = jest.fn();
  await expect(readBackupFile({ sizeBytes: 52_428_801, readBytes })).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

test('an unreadable file is refused', async () => {
  await expect(
    readBackupFile({ sizeBytes: 1, readBytes: () => Promise.reject(new Error('EACCES')) }),
  ).rejects.toMatchObject({ code: 'unreadable' });
});

test.each([
  ['missingField at /goals', (backup) => delete backup.goals],
  ['invalidRecord at /runs/0', (backup) => (backup.runs[0] = null)],
  ['invalidField at /runs/0/distanceM', (backup) => (backup.runs[0].distanceM = '5000')],
  ['outOfRange at /runs/0/distanceM', (backup) => (backup.runs[0].distanceM = 500_001)],
  ['invalidField at /runs/0/paceSPerKm', (backup) => (backup.runs[0].durationS = 60)],
  ['invalidField at /runs/0/notes', (backup) => (backup.runs[0].notes = 'a\0b')],
  [
    'invalidField at /weightEntries/0/date',
    (backup) => (backup.weightEntries[0].date = '2027-02-30'),
  ],
  ['duplicate at /runs/2/id', (backup) => backup.runs.push(backup.runs[0])],
  ['duplicate at /weightEntries/1/date', (backup) => (backup.weightEntries[1].date = '2026-12-30')],
  ['danglingLink at /runs/1/gearId', (backup) => (backup.gear = [])],
  ['danglingLink at /planDays/0/planId', (backup) => (backup.plans = [])],
  ['danglingLink at /settings/weeklyGoalId', (backup) => (backup.goals = [])],
  ['contradictoryLink at /runs/1/planDayId', (backup) => (backup.planDays[0].runId = null)],
  ['contradictoryLink at /planDays/0/runId', (backup) => (backup.planDays[0].status = 'skipped')],
  ['twoActivePlans', (backup) => backup.plans.push({ ...backup.plans[0], id: createId() })],
  ['twoDefaultShoes', (backup) => backup.gear.push({ ...backup.gear[0], id: createId() })],
])('a backup is refused with %s', async (expectedMessage, modifyBackup) => {
  await expect(readModifiedBackup(modifyBackup)).rejects.toThrow(expectedMessage);
});
