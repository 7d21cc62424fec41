import fc from 'fast-check';

import {
  buildGear,
  buildGoal,
  buildJournal,
  buildPlan,
  buildRun,
  buildWeightEntry,
  linkRecords,
} from '../../dev/sample/builders';
import { createLargeJournal } from '../../dev/sample/createLargeJournal';
import { createSampleJournal } from '../../dev/sample/createSampleJournal';
import { setClock, TODAY } from '../../test/clock';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createBackupFile } from '../../test/fakeServices';
import validBackup from '../../test/fixtures/backup-v1.json';
import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { BackupError, serializeBackup } from '../domain/backup';
import { readBackupFile } from '../domain/backupParser';
import { openConnection } from './connection';
import { readJournal, replaceJournal } from './journalRepository';

const COLLECTIONS = ['runs', 'gear', 'weightEntries', 'plans', 'planDays', 'goals'];

async function importText(database, text) {
  const backup = await readBackupFile(createBackupFile(text));
  const connection = await openConnection(database);
  await connection.write(() => replaceJournal(database, backup));
}

async function transferJournal(journal) {
  const text = serializeBackup(await readJournal(await createTestDatabase(journal)));
  const targetDatabase = await createTestDatabase();
  await importText(targetDatabase, text);
  return readJournal(targetDatabase);
}

test('export then import reproduces every record, with any Unicode text', async () => {
  const textArbitrary = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 40 })
    .filter((text) => !text.includes('\0'));
  const runArbitrary = fc.record({
    distanceM: fc.integer({ min: 10, max: 500_000 }),
    calories: fc.nat(50_000),
    caloriesManual: fc.boolean(),
    feel: fc.constantFrom(null, 1, 5),
    notes: textArbitrary,
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(runArbitrary, { minLength: 1 }),
      textArbitrary,
      async (runFields, text) => {
        const shoe = buildGear({ name: text, notes: text });
        const runs = runFields.map((fields) => buildRun(TODAY, { ...fields, gearId: shoe.id }));
        const { plan, days } = buildPlan(
          { name: text, startDate: TODAY },
          { 0: { type: 'long', note: text } },
        );
        linkRecords(days[0], runs[0]);
        const journal = buildJournal({
          runs,
          gear: [shoe],
          weightEntries: [buildWeightEntry(TODAY, 68_492, text)],
          plans: [plan],
          planDays: days,
          goals: [buildGoal({ target: 10_000_000 })],
        });

        expect(await transferJournal(journal)).toMatchObject(journal);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});

test('a corrupted backup is imported whole or refused with a cause', async () => {
  const valueArbitrary = fc.oneof(
    fc.constantFrom(
      undefined,
      null,
      true,
      false,
      0,
      1,
      7,
      1e21,
      '',
      'done',
      'rest',
      '2027-01-06',
      validBackup.runs[0].id,
    ),
    fc.jsonValue(),
  );
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(), valueArbitrary, async (recordChoice, keyChoice, value) => {
      const backup = JSON.parse(JSON.stringify(validBackup));
      const records = [backup, backup.settings, ...COLLECTIONS.flatMap((name) => backup[name])];
      const record = records[recordChoice % records.length];
      const keys = Object.keys(record);
      record[keys[keyChoice % keys.length]] = value;
      const database = await createTestDatabase({ runs: [buildRun(TODAY)] });
      const previousJournal = await readJournal(database);

      const error = await importText(database, JSON.stringify(backup)).catch((cause) => cause);

      const journal = await readJournal(database);
      outcomes.add(error ? 'refused' : 'imported');
      if (error) {
        expect(error).toBeInstanceOf(BackupError);
        expect(journal).toEqual(previousJournal);
      } else {
        COLLECTIONS.forEach((name) => expect(journal[name]).toHaveLength(backup[name].length));
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 600 },
  );

  expect(outcomes).toEqual(new Set(['imported', 'refused']));
});

test('a failure at any statement of an import leaves the previous journal', async () => {
  const text = JSON.stringify(validBackup);
  const referenceDatabase = await createTestDatabase();
  referenceDatabase.onStatement = jest.fn();
  await importText(referenceDatabase, text);
  const database = await createTestDatabase(createSampleJournal(TODAY));
  const previousJournal = await readJournal(database);

  for (const failingIndex of referenceDatabase.onStatement.mock.calls.keys()) {
    let statementIndex = -1;
    database.onStatement = () => {
      statementIndex += 1;
      if (statementIndex === failingIndex) throw new Error('injected failure');
    };
    await expect(importText(database, text)).rejects.toThrow('injected failure');
    expect(await readJournal(database)).toEqual(previousJournal);
  }
});

test('a journal of 10,000 runs is exported and imported', async () => {
  expect((await transferJournal(createLargeJournal(TODAY, 10_000))).runs).toHaveLength(10_000);
});

test('an export has only the documented keys', async () => {
  const text = serializeBackup(await readJournal(await createTestDatabase(validBackup)));
  expect(JSON.parse(text)).toEqual({ ...validBackup, exportedAt: new Date().toISOString() });
});

test.each([true, false])('an import keeps this device’s lockEnabled of %s', async (lockEnabled) => {
  const database = await createTestDatabase({ settings: { lockEnabled } });
  expect(
    await replaceJournal(database, buildJournal({ settings: { lockEnabled: !lockEnabled } })),
  ).toMatchObject({ lockEnabled });
});

test('an import recalculates pace and goal status, and keeps calories', async () => {
  const database = await createTestDatabase();
  await replaceJournal(
    database,
    buildJournal({
      runs: [buildRun(TODAY, { paceSPerKm: 1, calories: 123 })],
      goals: [buildGoal({ target: 5000, status: 'expired' })],
    }),
  );
  expect(await readJournal(database)).toMatchObject({
    runs: [{ paceSPerKm: 330, calories: 123 }],
    goals: [{ status: 'achieved' }],
  });
});

test('an import completes an active plan that has ended', async () => {
  setClock('2027-02-01');
  const database = await createTestDatabase();
  await replaceJournal(database, validBackup);
  expect(await readJournal(database)).toMatchObject({ plans: [{ status: 'completed' }] });
});
