import type { Journal } from '../domain/backup';
import { SUPPORTED_DATES } from '../domain/dates';
import type { PlanDay } from '../domain/planDay';
import type { Settings } from '../domain/settings';
import type { Database } from './Database';
import { listGearUsage, upsertGear } from './gearRepository';
import { listGoalProgress, upsertGoals } from './goalRepository';
import { listPlanDays, upsertPlanDays } from './planDayRepository';
import { listPlans, refreshActivePlan, upsertPlans } from './planRepository';
import { listAllRuns, upsertRuns } from './runRepository';
import { getCalendar, getSettings, updateSettings } from './settingsRepository';
import { getRequiredRow } from './statements';
import { listWeightEntries, upsertWeightEntries } from './weightRepository';

export interface JournalCounts {
  runCount: number;
  planCount: number;
  weightEntryCount: number;
}

export function getJournalCounts(database: Database): Promise<JournalCounts> {
  return getRequiredRow<JournalCounts>(
    database,
    `SELECT (SELECT count(*) FROM runs) AS runCount,
            (SELECT count(*) FROM plans) AS planCount,
            (SELECT count(*) FROM weightEntries) AS weightEntryCount`,
  );
}

export async function readJournal(database: Database): Promise<Journal> {
  const plans = await listPlans(database);
  const planDays: PlanDay[] = [];
  for (const plan of plans) planDays.push(...(await listPlanDays(database, plan.id)));
  const goalProgress = await listGoalProgress(database, await getCalendar(database));

  return {
    runs: await listAllRuns(database),
    gear: await listGearUsage(database),
    weightEntries: await listWeightEntries(database, SUPPORTED_DATES),
    plans,
    planDays,
    goals: goalProgress.map(({ goal, status }) => ({ ...goal, status })),
    settings: await getSettings(database),
  };
}

/** Replaces every record, keeps this device's `lockEnabled`, and returns the new settings. */
export async function replaceJournal(database: Database, journal: Journal): Promise<Settings> {
  const { lockEnabled } = await getSettings(database);
  await database.execAsync(
    `DELETE FROM runs; DELETE FROM planDays; DELETE FROM plans;
     DELETE FROM gear; DELETE FROM weightEntries; DELETE FROM goals`,
  );
  await upsertGear(database, journal.gear);
  await upsertPlans(database, journal.plans);
  await upsertPlanDays(database, journal.planDays);
  await upsertRuns(database, journal.runs);
  await upsertWeightEntries(database, journal.weightEntries);
  await upsertGoals(database, journal.goals);
  await refreshActivePlan(database);
  return updateSettings(database, { ...journal.settings, lockEnabled });
}
