import { buildGear, buildRun } from '../../dev/sample/builders';
import { TODAY } from '../../test/clock';
import { createTestDatabase } from '../../test/createTestDatabase';
import { deleteGear, findGearUsage, saveGear } from './gearRepository';
import { listAllRuns } from './runRepository';

const shoe = buildGear({ isDefault: true, startDistanceM: 100_000 });
const run = buildRun(TODAY, { gearId: shoe.id });
let database;

beforeEach(async () => {
  database = await createTestDatabase({ gear: [shoe], runs: [run] });
});

test('distance is the start distance plus the linked runs', async () => {
  expect(await findGearUsage(database, shoe.id)).toMatchObject({ distanceM: 105_000, runCount: 1 });
});

test('a new default shoe clears the previous one', async () => {
  await saveGear(database, buildGear({ isDefault: true }));
  expect(await findGearUsage(database, shoe.id)).toMatchObject({ isDefault: false });
});

test('other gear does not replace the default shoe', async () => {
  await saveGear(database, buildGear({ kind: 'other', isDefault: true }));
  expect(await findGearUsage(database, shoe.id)).toMatchObject({ isDefault: true });
});

test('retiring clears the default flag and keeps the runs', async () => {
  await saveGear(database, { ...shoe, retired: true });
  expect(await findGearUsage(database, shoe.id)).toMatchObject({ isDefault: false, runCount: 1 });
});

test('deleting gear unlinks its runs', async () => {
  await deleteGear(database, shoe.id);
  expect(await listAllRuns(database)).toEqual([{ ...run, gearId: null }]);
});
