import fc from 'fast-check';

import { buildPlan, buildRun, createId } from '../../dev/sample/builders';
import { TRAINING_WEEK } from '../../dev/sample/createSampleJournal';
import { setClock, TODAY } from '../../test/clock';
import { createTestDatabase } from '../../test/createTestDatabase';
import { loadPlanDraft, toRunDraft } from '../../test/drafts';
import { PROPERTY_OPTIONS } from '../../test/propertyOptions';
import { addDays, getToday, isInRange } from '../domain/dates';
import { assertJournalIntegrity } from '../domain/journalIntegrity';
import { canLogWorkout, getLinkRange, isOpenWorkout } from '../domain/planDay';
import { getMinWeekCount, moveDay, resizeDays } from '../domain/planDraft';
import { getStartDate, setStartDate } from '../domain/startTime';
import { readJournal } from './journalRepository';
import { linkRun, markPlanDay, resetPlanDay } from './planDayRepository';
import { activatePlan, refreshActivePlan, savePlan } from './planRepository';
import { deleteRun, restoreRun, saveRun } from './runMutations';

function selectItem(items, choice) {
  return items[choice % items.length];
}

/** Each command does what the UI allows in the current state; `choice` selects its target. */
const COMMANDS = {
  async saveRun({ database, journal, expectedRunIds }, choice) {
    const day = selectItem(
      [undefined, ...journal.planDays.filter((item) => canLogWorkout(item, getToday()))],
      choice,
    );
    const run = buildRun(day?.date ?? getToday(), { planDayId: day?.id ?? null });
    await saveRun(database, toRunDraft(run));
    expectedRunIds.add(run.id);
  },
  async editRun({ database, journal }, choice) {
    const run = selectItem(journal.runs, choice);
    if (!run) return;
    const dateChange = { startedAt: setStartDate(run.startedAt, getToday()), planDayId: null };
    await saveRun(database, toRunDraft(run, choice % 3 === 0 ? dateChange : { notes: 'edited' }));
  },
  async linkRun({ database, journal }, choice) {
    const run = selectItem(
      journal.runs.filter((item) => item.planDayId === null),
      choice,
    );
    const day =
      run &&
      selectItem(
        journal.planDays.filter(
          (item) =>
            isOpenWorkout(item) && isInRange(getStartDate(run.startedAt), getLinkRange(item)),
        ),
        choice,
      );
    if (day) await linkRun(database, { planDayId: day.id, runId: run.id });
  },
  async skipDay({ database, journal }, choice) {
    const day = selectItem(journal.planDays.filter(isOpenWorkout), choice);
    if (day) await markPlanDay(database, { planDayId: day.id, status: 'skipped' });
  },
  async resetDay({ database, journal }, choice) {
    const day = selectItem(
      journal.planDays.filter(({ status }) => status === 'done' || status === 'skipped'),
      choice,
    );
    if (day) await resetPlanDay(database, day.id);
  },
  async deleteRun({ database, journal, expectedRunIds, deletedRuns }, choice) {
    const run = selectItem(journal.runs, choice);
    if (!run) return;
    deletedRuns.push(await deleteRun(database, run.id));
    expectedRunIds.delete(run.id);
  },
  async undoDeletion({ database, expectedRunIds, deletedRuns }) {
    const run = deletedRuns.pop();
    if (!run) return;
    await restoreRun(database, run);
    expectedRunIds.add(run.id);
  },
  async editPlan({ database, journal }, choice) {
    const draft = await loadPlanDraft(database, selectItem(journal.plans, choice).id);
    const days = moveDay(
      resizeDays(draft.days, getMinWeekCount(draft.days) + (choice % 3), createId),
      choice % 7,
      choice % 5,
    );
    const startDate = days.some((day) => day.isDone)
      ? draft.startDate
      : addDays(draft.startDate, (choice % 9) - 4);
    await savePlan(database, { ...draft, days, startDate });
  },
  async activatePlan({ database, journal }, choice) {
    await activatePlan(database, selectItem(journal.plans, choice).id);
  },
  async advanceDay({ database }) {
    setClock(addDays(getToday(), 1));
    await refreshActivePlan(database);
  },
};

function assertInvariants({ journal, expectedRunIds }) {
  expect(new Set(journal.runs.map((run) => run.id))).toEqual(expectedRunIds);
  expect(() => assertJournalIntegrity(journal)).not.toThrow();
  expect(
    journal.planDays.filter((day) => day.status === 'missed' && day.date >= getToday()),
  ).toEqual([]);
}

test('any sequence of actions keeps every run, consistent links and at most one active plan', async () => {
  const stepsArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(1000)),
    { minLength: 15, maxLength: 40 },
  );

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      setClock(TODAY);
      const plans = ['active', 'draft'].map((status) =>
        buildPlan({ startDate: '2027-01-04', weeks: 2, status }, TRAINING_WEEK),
      );
      const database = await createTestDatabase({
        plans: plans.map(({ plan }) => plan),
        planDays: plans.flatMap(({ days }) => days),
      });
      const state = {
        database,
        journal: await readJournal(database),
        expectedRunIds: new Set(),
        deletedRuns: [],
      };

      for (const [commandName, choice] of steps) {
        await COMMANDS[commandName](state, choice);
        state.journal = await readJournal(database);
        assertInvariants(state);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});
