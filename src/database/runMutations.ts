import { estimateCalories } from '../domain/calories';
import { getCurrentTimestamp } from '../domain/dates';
import { getWearAlert, type GearUsage, type WearAlert } from '../domain/gear';
import type { Goal } from '../domain/goal';
import { listNewlyAchievedGoals, type GoalProgress } from '../domain/goalProgress';
import { isOpenWorkout } from '../domain/planDay';
import { listBeatenRecords, type BeatenRecord } from '../domain/records';
import type { Run, RunDraft } from '../domain/run';
import { getStartDate } from '../domain/startTime';
import type { Database } from './Database';
import { findGearUsage } from './gearRepository';
import { listGoalProgress } from './goalRepository';
import { findPlanDay, linkRun, resetPlanDay, setPlanDayStatus } from './planDayRepository';
import { deleteRunRow, findRun, upsertRuns } from './runRepository';
import { getPersonalRecords } from './runStatistics';
import { getCalendar } from './settingsRepository';
import { findLatestWeightEntry } from './weightRepository';

/** The consequences of a save that the runner is told about. */
export interface SaveRunResult {
  beatenRecords: BeatenRecord[];
  achievedGoals: Goal[];
  wearAlert: WearAlert | null;
}

interface ProgressSnapshot {
  goals: GoalProgress[];
  gear: GearUsage | null;
}

async function getProgressSnapshot(
  database: Database,
  gearId: string | null,
): Promise<ProgressSnapshot> {
  return {
    goals: await listGoalProgress(database, await getCalendar(database)),
    gear: await findGearUsage(database, gearId),
  };
}

async function writeRun(database: Database, draft: RunDraft, storedRun: Run | null): Promise<void> {
  const weightEntry = await findLatestWeightEntry(database, getStartDate(draft.startedAt));
  const storedPlanDayId = storedRun?.planDayId ?? null;
  const timestamp = getCurrentTimestamp();
  await upsertRuns(database, [
    {
      ...draft,
      calories: draft.manualCalories ?? estimateCalories(draft, weightEntry?.weightG, storedRun),
      caloriesManual: draft.manualCalories !== null,
      planDayId: storedPlanDayId,
      createdAt: storedRun?.createdAt ?? timestamp,
      updatedAt: timestamp,
    },
  ]);

  if (draft.planDayId === storedPlanDayId) return;
  if (storedPlanDayId) await resetPlanDay(database, storedPlanDayId);
  if (draft.planDayId) await linkRun(database, { planDayId: draft.planDayId, runId: draft.id });
}

/** Inserts or updates by `draft.id`, so a repeated call writes one row. */
export async function saveRun(database: Database, draft: RunDraft): Promise<SaveRunResult> {
  const storedRun = await findRun(database, draft.id);
  const beatenRecords = storedRun
    ? []
    : listBeatenRecords(await getPersonalRecords(database), draft);
  const previous = await getProgressSnapshot(database, draft.gearId);
  await writeRun(database, draft, storedRun);
  const current = await getProgressSnapshot(database, draft.gearId);

  return {
    beatenRecords,
    achievedGoals: listNewlyAchievedGoals(previous.goals, current.goals),
    wearAlert: previous.gear && current.gear && getWearAlert(previous.gear, current.gear),
  };
}

/** Returns the deleted run for `restoreRun`, or null if `id` does not exist. */
export async function deleteRun(database: Database, id: string): Promise<Run | null> {
  const run = await findRun(database, id);
  if (run?.planDayId) await resetPlanDay(database, run.planDayId);
  await deleteRunRow(database, id);
  return run;
}

/** Reinserts a deleted run, with those of its links that are still valid. */
export async function restoreRun(database: Database, run: Run): Promise<void> {
  if (await findRun(database, run.id)) return;

  const gear = await findGearUsage(database, run.gearId);
  const planDay = await findPlanDay(database, run.planDayId);
  const planDayId = planDay && isOpenWorkout(planDay) ? planDay.id : null;
  await upsertRuns(database, [{ ...run, gearId: gear?.id ?? null, planDayId }]);
  if (planDayId) await setPlanDayStatus(database, planDayId, 'done');
}
