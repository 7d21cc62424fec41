import { buildGear, buildPlan, buildRun, buildWeightEntry } from '../../../dev/sample/builders';
import { TODAY } from '../../../test/clock';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { MemoryDatabase } from '../../../test/MemoryDatabase';
import { migrateDatabase, NewerDatabaseError } from '.';

test('a failed migration leaves the database unchanged', async () => {
  const database = new MemoryDatabase();
  database.setFailure(/user_version =/);

  await expect(migrateDatabase(database)).rejects.toThrow('injected failure');

  expect(await database.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a database with a newer version is refused', async () => {
  const database = new MemoryDatabase();
  await database.execAsync('PRAGMA user_version = 99');

  await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);
});

test.each([
  ['an impossible pace', { runs: [buildRun(TODAY, { durationS: 60 })] }],
  ['a note of 1,001 characters', { runs: [buildRun(TODAY, { notes: 'a'.repeat(1001) })] }],
  ['a dangling gear link', { runs: [buildRun(TODAY, { gearId: 'unknown' })] }],
  ['two default shoes', { gear: [buildGear({ isDefault: true }), buildGear({ isDefault: true })] }],
  [
    'two weights on one date',
    { weightEntries: [buildWeightEntry(TODAY, 60_000), buildWeightEntry(TODAY, 61_000)] },
  ],
  [
    'two active plans',
    { plans: [buildPlan({ startDate: TODAY }, {}).plan, buildPlan({ startDate: TODAY }, {}).plan] },
  ],
])('the schema refuses %s', async (_description, journal) => {
  await expect(createTestDatabase(journal)).rejects.toThrow('constraint failed');
});
