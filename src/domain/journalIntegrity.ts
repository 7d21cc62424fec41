import { BackupError, type BackupErrorCode, type Journal } from './backup';
import { isInRange } from './dates';
import { getPlanRange } from './plan';

const COLLECTIONS = ['runs', 'gear', 'weightEntries', 'plans', 'planDays', 'goals'] as const;

type Collection = (typeof COLLECTIONS)[number];

/** The error code and the field that it concerns, or null for a valid record. */
type Violation = [BackupErrorCode, string] | null;

function assertRecords<Item>(
  collection: Collection,
  records: Item[],
  findViolation: (record: Item) => Violation,
): void {
  records.forEach((record, index) => {
    const violation = findViolation(record);
    if (violation === null) return;
    const [code, field] = violation;
    throw new BackupError(code, [collection, index, field]);
  });
}

function assertUniqueKeys(collection: Collection, field: string, keys: string[]): void {
  const seenKeys = new Set<string>();
  assertRecords(collection, keys, (key) => {
    if (seenKeys.has(key)) return ['duplicate', field];
    seenKeys.add(key);
    return null;
  });
}

function assertUniqueness(journal: Journal): void {
  for (const collection of COLLECTIONS) {
    const ids = journal[collection].map((record) => record.id);
    assertUniqueKeys(collection, 'id', ids);
  }
  const weightDates = journal.weightEntries.map((entry) => entry.date);
  assertUniqueKeys('weightEntries', 'date', weightDates);
  const planDates = journal.planDays.map((day) => `${day.planId}/${day.date}`);
  assertUniqueKeys('planDays', 'date', planDates);

  if (journal.plans.filter((plan) => plan.status === 'active').length > 1) {
    throw new BackupError('twoActivePlans');
  }
  if (journal.gear.filter((gear) => gear.isDefault).length > 1) {
    throw new BackupError('twoDefaultShoes');
  }
}

function assertRunLinks({ runs, gear, planDays }: Journal): void {
  const gearIds = new Set(gear.map((item) => item.id));
  const daysById = new Map(planDays.map((day) => [day.id, day]));

  assertRecords('runs', runs, (run) => {
    if (run.gearId !== null && !gearIds.has(run.gearId)) return ['danglingLink', 'gearId'];
    if (run.planDayId === null) return null;
    const day = daysById.get(run.planDayId);
    if (!day) return ['danglingLink', 'planDayId'];
    return day.runId === run.id ? null : ['contradictoryLink', 'planDayId'];
  });
}

function assertPlanDayLinks({ runs, plans, planDays }: Journal): void {
  const rangesByPlanId = new Map(plans.map((plan) => [plan.id, getPlanRange(plan)]));
  const runsById = new Map(runs.map((run) => [run.id, run]));

  assertRecords('planDays', planDays, (day) => {
    const planRange = rangesByPlanId.get(day.planId);
    if (!planRange) return ['danglingLink', 'planId'];
    if (!isInRange(day.date, planRange)) return ['outOfRange', 'date'];
    if (day.runId === null) {
      const requiresRun = day.status === 'done' && day.type !== 'cross';
      return requiresRun ? ['missingField', 'runId'] : null;
    }
    const run = runsById.get(day.runId);
    if (!run) return ['danglingLink', 'runId'];
    const isConsistent = run.planDayId === day.id && day.status === 'done';
    return isConsistent ? null : ['contradictoryLink', 'runId'];
  });
}

function assertWeeklyGoalLink({ goals, settings }: Journal): void {
  if (settings.weeklyGoalId === null) return;
  const goal = goals.find(({ id }) => id === settings.weeklyGoalId);
  if (goal?.kind !== 'weekly_distance') {
    throw new BackupError(goal ? 'contradictoryLink' : 'danglingLink', [
      'settings',
      'weeklyGoalId',
    ]);
  }
}

/** Checks the rules that span records. Throws a `BackupError` for the first violation. */
export function assertJournalIntegrity(journal: Journal): void {
  assertUniqueness(journal);
  assertRunLinks(journal);
  assertPlanDayLinks(journal);
  assertWeeklyGoalLink(journal);
}
