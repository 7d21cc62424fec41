import { buildRun } from '../../dev/sample/builders';
import { TODAY } from '../../test/clock';
import { MemoryDatabase } from '../../test/MemoryDatabase';
import { openConnection } from './connection';
import { listAllRuns, upsertRuns } from './runRepository';

async function writeThenFail(database) {
  await upsertRuns(database, [buildRun(TODAY)]);
  throw new Error('injected failure');
}

test('a failed write does not roll back a concurrent write', async () => {
  const connection = await openConnection(new MemoryDatabase());
  const run = buildRun(TODAY);

  await Promise.allSettled([
    connection.write(writeThenFail),
    connection.write((database) => upsertRuns(database, [run])),
  ]);

  expect(await connection.read(listAllRuns)).toEqual([run]);
});

test('a concurrent read does not see an uncommitted row', async () => {
  const connection = await openConnection(new MemoryDatabase());

  const [, readResult] = await Promise.allSettled([
    connection.write(writeThenFail),
    connection.read(listAllRuns),
  ]);

  expect(readResult.value).toEqual([]);
});
