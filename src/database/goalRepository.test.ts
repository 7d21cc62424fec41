import { buildGoal, buildRun } from '../../dev/sample/builders';
import { TODAY, YESTERDAY } from '../../test/clock';
import { createTestDatabase } from '../../test/createTestDatabase';
import { deleteGoal, findCurrentWeeklyGoal, getGoalProgress, saveGoal } from './goalRepository';
import { getSettings } from './settingsRepository';

async function evaluateGoal(goalFields, runs, calendar = {}) {
  const database = await createTestDatabase({ runs });
  return getGoalProgress(database, buildGoal(goalFields), {
    today: TODAY,
    weekStart: 1,
    ...calendar,
  });
}

function buildRuns(date, ...distancesM) {
  return distancesM.map((distanceM) => buildRun(date, { distanceM }));
}

describe('a weekly or monthly goal', () => {
  test.each([
    ['12 km + 9 km of 20 km', 20_000, [12_000, 9000], 'achieved'],
    ['12 km of 20 km', 20_000, [12_000], 'active'],
    ['5 × 4 mi of 20 mi', 32_187, Array(5).fill(6437), 'achieved'],
    ['30 × 4 mi of 120 mi', 193_121, Array(30).fill(6437), 'achieved'],
    ['19.99 km of 20 km', 20_000, [19_990], 'active'],
  ])('is judged for %s', async (_description, target, distancesM, status) => {
    expect(await evaluateGoal({ target }, buildRuns(TODAY, ...distancesM))).toMatchObject({
      status,
    });
  });

  test('restarts with the next week', async () => {
    expect(await evaluateGoal({}, buildRuns(TODAY, 21_000), { today: '2027-01-11' })).toMatchObject(
      { status: 'active', value: 0 },
    );
  });

  test('follows the week start setting', async () => {
    expect(await evaluateGoal({}, buildRuns('2027-01-03', 5000), { weekStart: 7 })).toMatchObject({
      value: 5000,
    });
  });

  test('counts only the current month', async () => {
    expect(
      await evaluateGoal({ kind: 'monthly_distance' }, [
        buildRun('2026-12-31'),
        buildRun('2027-01-01'),
      ]),
    ).toMatchObject({ value: 5000 });
  });

  test('counts runs without a tolerance', async () => {
    expect(
      await evaluateGoal({ kind: 'runs_per_week', target: 3 }, buildRuns(TODAY, 5000, 5000)),
    ).toMatchObject({ status: 'active', value: 2 });
  });
});

describe('a goal created on 2 December that ended on 23 December', () => {
  const goalFields = { createdAt: '2026-12-02T12:00:00.000Z', endDate: '2026-12-23' };

  test.each([
    ['2026-11-29', 'expired'],
    ['2026-11-30', 'achieved'],
    ['2026-12-10', 'achieved'],
    ['2026-12-23', 'achieved'],
    ['2026-12-24', 'expired'],
  ])('with its distance run on %s is %s', async (date, status) => {
    expect(await evaluateGoal(goalFields, buildRuns(date, 20_000))).toMatchObject({ status });
  });

  test('was still active on its end date', async () => {
    expect(await evaluateGoal(goalFields, [], { today: '2026-12-23' })).toMatchObject({
      status: 'active',
    });
  });
});

describe('a 5K goal of 25:00', () => {
  const goalFields = { kind: 'race_time', raceDistanceM: 5000, target: 1500 };

  test.each([
    [1500, 'achieved'],
    [1501, 'active'],
  ])('with a best of %i s is %s', async (durationS, status) => {
    expect(await evaluateGoal(goalFields, [buildRun(TODAY, { durationS })])).toMatchObject({
      status,
    });
  });

  test('ignores a run after its end date', async () => {
    expect(
      await evaluateGoal({ ...goalFields, endDate: YESTERDAY }, [
        buildRun(TODAY, { durationS: 1400 }),
      ]),
    ).toMatchObject({ status: 'expired' });
  });
});

describe('the goal on Today', () => {
  const olderGoal = buildGoal();
  const newerGoal = buildGoal({ endDate: TODAY });
  let database;

  beforeEach(async () => {
    database = await createTestDatabase({ goals: [olderGoal] });
    await saveGoal(database, newerGoal);
  });

  test('is the newest weekly distance goal', async () => {
    expect(await getSettings(database)).toMatchObject({ weeklyGoalId: newerGoal.id });
  });

  test('falls back to an open goal after a deletion', async () => {
    await deleteGoal(database, newerGoal.id);
    expect(await findCurrentWeeklyGoal(database, TODAY)).toMatchObject({ id: olderGoal.id });
  });

  test('falls back to an open goal after its end date', async () => {
    expect(await findCurrentWeeklyGoal(database, '2027-01-10')).toMatchObject({ id: olderGoal.id });
  });
});
