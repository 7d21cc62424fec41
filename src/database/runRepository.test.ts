import { buildRun } from '../../dev/sample/builders';
import { TODAY, YESTERDAY } from '../../test/clock';
import { createTestDatabase } from '../../test/createTestDatabase';
import { SUPPORTED_DATES } from '../domain/dates';
import { getRunPage, listAllRuns, listFrequentDistances } from './runRepository';

test('pages cover every run once, newest first, also with equal start times', async () => {
  const runs = Array.from({ length: 100 }, (_, index) => buildRun(index < 50 ? YESTERDAY : TODAY));
  const database = await createTestDatabase({ runs });

  const firstPage = await getRunPage(database, SUPPORTED_DATES, null);
  const secondPage = await getRunPage(database, SUPPORTED_DATES, firstPage.nextCursor);
  const thirdPage = await getRunPage(database, SUPPORTED_DATES, secondPage.nextCursor);

  expect([...firstPage.runs, ...secondPage.runs, ...thirdPage.runs]).toEqual(runs.toReversed());
  expect(thirdPage.nextCursor).toBeNull();
});

test('frequent distances are those that recur, most frequent first', async () => {
  const runs = [6000, 8200, 8200, 6000, 8200, 7420].map((distanceM) =>
    buildRun(TODAY, { distanceM }),
  );

  expect(await listFrequentDistances(await createTestDatabase({ runs }))).toEqual([8200, 6000]);
});

test.each(["'); DROP TABLE runs; --", '007', '1e3', 'null'])(
  'the note %j is stored as text',
  async (notes) => {
    const database = await createTestDatabase({ runs: [buildRun(TODAY, { notes })] });

    expect(await listAllRuns(database)).toMatchObject([{ notes }]);
  },
);
