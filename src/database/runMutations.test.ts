import {
  buildGear,
  buildGoal,
  buildPlan,
  buildRun,
  buildWeightEntry,
  linkRecords,
} from '../../dev/sample/builders';
import { TODAY, YESTERDAY } from '../../test/clock';
import { createTestDatabase } from '../../test/createTestDatabase';
import { toRunDraft } from '../../test/drafts';
import { deleteGear } from './gearRepository';
import { linkRun } from './planDayRepository';
import { deleteRun, restoreRun, saveRun } from './runMutations';
import { findRun, listAllRuns } from './runRepository';

describe('calories', () => {
  const weightEntries = [
    buildWeightEntry('2026-01-15', 80_000),
    buildWeightEntry('2026-03-15', 60_000),
  ];
  const run = buildRun('2026-02-15', { distanceM: 10_000, calories: 700 });
  const manualRun = { ...run, calories: 555, caloriesManual: true };

  test('a new run uses the latest weight on or before its date', async () => {
    const database = await createTestDatabase({ weightEntries });
    await saveRun(database, toRunDraft(run));
    expect(await findRun(database, run.id)).toMatchObject({ calories: 800, caloriesManual: false });
  });

  test.each([
    ['a backdated weight leaves a saved estimate alone', run, { notes: 'edited' }, 700],
    ['a new distance recalculates the estimate', run, { distanceM: 11_000 }, 880],
    ['a new date recalculates the estimate', run, { startedAt: '2026-03-15T07:00:00+00:00' }, 600],
    ['manual calories survive an edit', manualRun, { distanceM: 11_000 }, 555],
    ['manual calories can be zero', run, { manualCalories: 0 }, 0],
    ['clearing manual calories restores the estimate', manualRun, { manualCalories: null }, 800],
  ])('%s', async (_title, storedRun, changes, expectedCalories) => {
    const database = await createTestDatabase({ weightEntries, runs: [storedRun] });
    await saveRun(database, toRunDraft(storedRun, changes));
    expect(await findRun(database, run.id)).toMatchObject({ calories: expectedCalories });
  });
});

describe('saveRun', () => {
  async function saveInto(journal, run) {
    return saveRun(await createTestDatabase(journal), toRunDraft(run));
  }

  test('saving a draft twice writes one row', async () => {
    const database = await createTestDatabase();
    const draft = toRunDraft(buildRun(TODAY));
    await saveRun(database, draft);
    await saveRun(database, draft);
    expect(await listAllRuns(database)).toHaveLength(1);
  });

  test('only records with an earlier holder are reported as beaten', async () => {
    const { beatenRecords } = await saveInto(
      { runs: [buildRun(YESTERDAY)] },
      buildRun(TODAY, { distanceM: 10_000, durationS: 3000 }),
    );
    expect(beatenRecords.map((record) => record.kind)).toEqual(['longestRun', 'fastestPace', '5k']);
  });

  test('a fast run that is too short for a record does not beat it', async () => {
    const sprint = buildRun(TODAY, { distanceM: 999, durationS: 180 });
    expect(await saveInto({ runs: [buildRun(YESTERDAY)] }, sprint)).toMatchObject({
      beatenRecords: [],
    });
  });

  test('a backdated tie beats no record', async () => {
    expect(await saveInto({ runs: [buildRun(TODAY)] }, buildRun(YESTERDAY))).toMatchObject({
      beatenRecords: [],
    });
  });

  test.each([
    [619_000, undefined],
    [620_000, 'nearLimit'],
    [640_000, undefined],
    [690_000, 'overLimit'],
    [710_000, undefined],
  ])('10 km on a shoe at %i m gives the wear alert %s', async (startDistanceM, expectedWarning) => {
    const shoe = buildGear({ startDistanceM });
    const { wearAlert } = await saveInto(
      { gear: [shoe] },
      buildRun(TODAY, { distanceM: 10_000, gearId: shoe.id }),
    );
    expect(wearAlert?.warning).toBe(expectedWarning);
  });

  test('a goal that was already achieved is not reported again', async () => {
    const journal = { goals: [buildGoal({ target: 5000 })], runs: [buildRun(YESTERDAY)] };
    expect(await saveInto(journal, buildRun(TODAY))).toMatchObject({ achievedGoals: [] });
  });
});

describe('restoreRun', () => {
  const shoe = buildGear();
  const run = buildRun(TODAY, { gearId: shoe.id, notes: 'River loop', feel: 4 });
  const otherRun = buildRun(TODAY);
  const { plan, days } = buildPlan({ startDate: TODAY }, { 0: { type: 'easy' } });
  linkRecords(days[0], run);
  let database;
  let deletedRun;

  beforeEach(async () => {
    database = await createTestDatabase({
      gear: [shoe],
      runs: [run, otherRun],
      plans: [plan],
      planDays: days,
    });
    deletedRun = await deleteRun(database, run.id);
  });

  test('restores the same id, fields and links', async () => {
    await restoreRun(database, deletedRun);
    expect(await findRun(database, run.id)).toEqual(run);
  });

  test('is idempotent', async () => {
    await restoreRun(database, deletedRun);
    await restoreRun(database, deletedRun);
    expect(await listAllRuns(database)).toEqual([run, otherRun]);
  });

  test('drops the plan link when another run has taken the day', async () => {
    await linkRun(database, { planDayId: days[0].id, runId: otherRun.id });
    await restoreRun(database, deletedRun);
    expect(await findRun(database, run.id)).toEqual({ ...run, planDayId: null });
  });

  test('drops the gear link when the gear was deleted', async () => {
    await deleteGear(database, shoe.id);
    await restoreRun(database, deletedRun);
    expect(await findRun(database, run.id)).toEqual({ ...run, gearId: null });
  });
});
