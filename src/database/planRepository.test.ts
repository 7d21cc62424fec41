import { buildPlan, buildRun, createId } from '../../dev/sample/builders';
import { setClock, TODAY, YESTERDAY } from '../../test/clock';
import { createTestDatabase } from '../../test/createTestDatabase';
import { loadPlanDraft } from '../../test/drafts';
import { calculateCompletion } from '../domain/plan';
import { resizeDays } from '../domain/planDraft';
import { linkRun, listPlanDays, markPlanDay, resetPlanDay } from './planDayRepository';
import { activatePlan, deletePlan, findPlan, refreshActivePlan, savePlan } from './planRepository';
import { deleteRun } from './runMutations';
import { findRun } from './runRepository';

/** A plan with a rest day on 7 January, a tempo run yesterday and cross training today. */
async function createPlanFixture(planFields = {}, runDate = YESTERDAY) {
  const { plan, days } = buildPlan(
    { startDate: '2027-01-07', ...planFields },
    { 1: { type: 'tempo' }, 2: { type: 'cross' } },
  );
  const run = buildRun(runDate);
  const database = await createTestDatabase({ plans: [plan], planDays: days, runs: [run] });
  return {
    database,
    plan,
    days,
    run,
    linkTempoDay: () => linkRun(database, { planDayId: days[1].id, runId: run.id }),
    getDayStatus: async (index) => (await listPlanDays(database, plan.id))[index].status,
  };
}

describe('the passing of time', () => {
  test('marks only past workouts as missed', async () => {
    const { database, plan } = await createPlanFixture();
    const missedDays = (await listPlanDays(database, plan.id)).filter(
      (day) => day.status === 'missed',
    );
    expect(missedDays).toMatchObject([{ date: YESTERDAY }]);
  });

  test.each(['draft', 'archived'])('gives a %s plan no missed days', async (status) => {
    const { getDayStatus } = await createPlanFixture({ status });
    expect(await getDayStatus(1)).toBe('pending');
  });

  test.each([
    ['2027-01-13', 'active'],
    ['2027-01-14', 'completed'],
  ])('on %s leaves a plan that ends on 13 January %s', async (date, status) => {
    const { database, plan } = await createPlanFixture();
    setClock(date);
    await refreshActivePlan(database);
    expect(await findPlan(database, plan.id)).toMatchObject({ status });
  });
});

describe('completion', () => {
  test('counts rest days on neither side', async () => {
    const { database, plan, linkTempoDay } = await createPlanFixture();
    await linkTempoDay();
    expect(await findPlan(database, plan.id)).toMatchObject({ doneCount: 1, workoutCount: 2 });
  });

  test.each([
    [45, 90, 0.5],
    [0, 0, 0],
  ])('of %i in %i workouts is %d', (doneCount, workoutCount, expectedRatio) => {
    expect(calculateCompletion({ doneCount, workoutCount })).toBe(expectedRatio);
  });
});

describe('a plan day', () => {
  test('that was skipped on a completed plan can be done by the next morning’s run', async () => {
    const { database, days, linkTempoDay, getDayStatus } = await createPlanFixture(
      { status: 'completed' },
      TODAY,
    );
    await markPlanDay(database, { planDayId: days[1].id, status: 'skipped' });
    await linkTempoDay();
    expect(await getDayStatus(1)).toBe('done');
  });

  test('accepts a run from 3 days earlier', async () => {
    const { linkTempoDay, getDayStatus } = await createPlanFixture({}, '2027-01-05');
    await linkTempoDay();
    expect(await getDayStatus(1)).toBe('done');
  });

  test('refuses a run from 4 days earlier', async () => {
    const { linkTempoDay } = await createPlanFixture({}, '2027-01-04');
    await expect(linkTempoDay()).rejects.toThrow('dated between 2027-01-05 and 2027-01-11');
  });

  test('refuses a run that is linked to another day', async () => {
    const { database, days, run, linkTempoDay } = await createPlanFixture();
    await linkTempoDay();
    await expect(linkRun(database, { planDayId: days[2].id, runId: run.id })).rejects.toThrow(
      'must be unlinked',
    );
  });

  test('that is not cross training cannot be done without a run', async () => {
    const { database, days } = await createPlanFixture();
    await expect(markPlanDay(database, { planDayId: days[1].id, status: 'done' })).rejects.toThrow(
      'type must be cross',
    );
  });

  test.each(['active', 'draft', 'archived', 'completed'])(
    'in the past of a %s plan is missed once its run is deleted',
    async (status) => {
      const { database, run, linkTempoDay, getDayStatus } = await createPlanFixture({ status });
      await linkTempoDay();
      await deleteRun(database, run.id);
      expect(await getDayStatus(1)).toBe('missed');
    },
  );

  test('keeps its run in the journal when unlinked', async () => {
    const { database, days, run, linkTempoDay } = await createPlanFixture();
    await linkTempoDay();
    await resetPlanDay(database, days[1].id);
    expect(await findRun(database, run.id)).toEqual(run);
  });
});

describe('editing a plan', () => {
  test('from 18 to 20 weeks keeps its links', async () => {
    const { database, plan, days, run, linkTempoDay } = await createPlanFixture({ weeks: 18 });
    await linkTempoDay();
    const draft = await loadPlanDraft(database, plan.id);

    await savePlan(database, { ...draft, days: resizeDays(draft.days, 20, createId) });

    expect(await findPlan(database, plan.id)).toMatchObject({ weeks: 20, doneCount: 1 });
    expect(await findRun(database, run.id)).toMatchObject({ planDayId: days[1].id });
  });

  test('cannot move a done day', async () => {
    const { database, plan, linkTempoDay } = await createPlanFixture();
    await linkTempoDay();
    const draft = await loadPlanDraft(database, plan.id);
    await expect(savePlan(database, { ...draft, startDate: TODAY })).rejects.toThrow(
      'must remain done on 2027-01-08',
    );
  });

  test.each([
    ['2027-01-07', 'skipped'],
    [TODAY, 'pending'],
  ])('to start on %s leaves today’s skipped workout %s', async (startDate, expectedStatus) => {
    const { database, plan, days, getDayStatus } = await createPlanFixture();
    await markPlanDay(database, { planDayId: days[2].id, status: 'skipped' });
    await savePlan(database, { ...(await loadPlanDraft(database, plan.id)), startDate });
    expect(await getDayStatus(2)).toBe(expectedStatus);
  });

  test('to a later start leaves no missed day in the future', async () => {
    const { database, plan, getDayStatus } = await createPlanFixture();
    await savePlan(database, { ...(await loadPlanDraft(database, plan.id)), startDate: YESTERDAY });
    expect(await getDayStatus(1)).toBe('pending');
  });
});

test('activating a plan archives the active one', async () => {
  const { database, plan } = await createPlanFixture();
  const { id } = await savePlan(database, {
    id: createId(),
    name: 'Next',
    startDate: TODAY,
    days: resizeDays([], 1, createId),
  });

  await activatePlan(database, id);

  expect(await findPlan(database, plan.id)).toMatchObject({ status: 'archived' });
  expect(await findPlan(database, id)).toMatchObject({ status: 'active' });
});

test('deleting a plan keeps its runs, unlinked', async () => {
  const { database, plan, run, linkTempoDay } = await createPlanFixture();
  await linkTempoDay();
  await deletePlan(database, plan.id);
  expect(await findRun(database, run.id)).toEqual(run);
});
