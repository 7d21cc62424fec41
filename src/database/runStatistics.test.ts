import { buildRun } from '../../dev/sample/builders';
import { TODAY, YESTERDAY } from '../../test/clock';
import { createTestDatabase } from '../../test/createTestDatabase';
import { SUPPORTED_DATES } from '../domain/dates';
import { getPersonalRecords, getStreaks, listDailyTotals } from './runStatistics';

async function getRecordsOf(...runs) {
  return getPersonalRecords(await createTestDatabase({ runs }));
}

describe('two runs on one date', () => {
  const runs = [buildRun(TODAY), buildRun(TODAY, { distanceM: 8000 })];

  test('are summed into one day', async () => {
    const database = await createTestDatabase({ runs });

    expect(await listDailyTotals(database, SUPPORTED_DATES)).toMatchObject([
      { runCount: 2, distanceM: 13_000 },
    ]);
  });

  test('are one day of a streak', async () => {
    const database = await createTestDatabase({ runs });

    expect(await getStreaks(database, TODAY)).toEqual({ currentDayCount: 1, longestDayCount: 1 });
  });
});

test('a streak continues across a clock change in New York', async () => {
  const runs = [
    '2027-03-13T23:30:00-05:00',
    '2027-03-14T23:30:00-04:00',
    '2027-03-15T00:10:00-04:00',
  ].map((startedAt) => buildRun(TODAY, { startedAt }));

  expect(await getStreaks(await createTestDatabase({ runs }), '2027-03-15')).toMatchObject({
    currentDayCount: 3,
  });
});

test('the earliest run wins a tie', async () => {
  const earlierRun = buildRun(YESTERDAY, { durationS: 1500 });

  const records = await getRecordsOf(buildRun(TODAY, { durationS: 1500 }), earlierRun);

  expect(records).toMatchObject({
    longestRun: earlierRun,
    fastestPace: earlierRun,
    '5k': earlierRun,
  });
});

test('records rank by unrounded pace', async () => {
  const fasterRun = buildRun(TODAY, { durationS: 1499 });

  expect((await getRecordsOf(buildRun(YESTERDAY, { durationS: 1500 }), fasterRun))['5k']).toEqual(
    fasterRun,
  );
});

test('4.9 km holds no 5K record', async () => {
  expect((await getRecordsOf(buildRun(TODAY, { distanceM: 4900 })))['5k']).toBeNull();
});

test('a run under 1 km holds no pace record', async () => {
  expect((await getRecordsOf(buildRun(TODAY, { distanceM: 999 }))).fastestPace).toBeNull();
});
