import { getToday, type LocalDate } from '../domain/dates';
import {
  getLinkRange,
  getResetStatus,
  isOpenWorkout,
  type PlanDay,
  type PlanDayStatus,
  type ScheduledDay,
} from '../domain/planDay';
import type { Database } from './Database';
import { getRequiredRow, upsertRows } from './statements';

export interface RunLink {
  planDayId: string;
  runId: string;
}

export interface PlanDayMark {
  planDayId: string;
  status: 'done' | 'skipped';
}

const PLAN_DAYS_TABLE = {
  name: 'planDays',
  columns: [
    'id',
    'planId',
    'date',
    'order',
    'type',
    'targetDistanceM',
    'targetDurationS',
    'note',
    'status',
  ],
} as const;

const SELECT_DAYS = `
  SELECT planDays.*, runs.id AS runId, plans.name AS planName, plans.status AS planStatus
  FROM planDays
  JOIN plans ON plans.id = planDays.planId
  LEFT JOIN runs ON runs.planDayId = planDays.id`;
const SELECT_DAY_BY_ID = `${SELECT_DAYS} WHERE planDays.id = ?`;

export async function findPlanDay(
  database: Database,
  id: string | null,
): Promise<ScheduledDay | null> {
  return id === null ? null : database.getFirstAsync<ScheduledDay>(SELECT_DAY_BY_ID, [id]);
}

export function findActivePlanDay(
  database: Database,
  date: LocalDate,
): Promise<ScheduledDay | null> {
  return database.getFirstAsync<ScheduledDay>(
    `${SELECT_DAYS} WHERE planDays.date = ? AND plans.status = 'active'`,
    [date],
  );
}

export function listPlanDays(database: Database, planId: string): Promise<ScheduledDay[]> {
  return database.getAllAsync<ScheduledDay>(
    `${SELECT_DAYS} WHERE planId = ? ORDER BY planDays.date`,
    [planId],
  );
}

export function listPlanDaysByDate(database: Database, date: LocalDate): Promise<ScheduledDay[]> {
  return database.getAllAsync<ScheduledDay>(
    `${SELECT_DAYS} WHERE planDays.date = ? ORDER BY plans.status = 'active' DESC, plans.name`,
    [date],
  );
}

export function upsertPlanDays(database: Database, days: PlanDay[]): Promise<void> {
  return upsertRows(database, PLAN_DAYS_TABLE, days);
}

/** Updates by id, which keeps every run link, and deletes the plan's other days. */
export async function replacePlanDays(
  database: Database,
  planId: string,
  days: PlanDay[],
): Promise<void> {
  await database.runAsync(
    'DELETE FROM planDays WHERE planId = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [planId, JSON.stringify(days.map((day) => day.id))],
  );
  await upsertPlanDays(database, days);
}

export async function setPlanDayStatus(
  database: Database,
  id: string,
  status: PlanDayStatus,
): Promise<void> {
  await database.runAsync('UPDATE planDays SET status = ? WHERE id = ?', [status, id]);
}

async function getOpenWorkout(database: Database, id: string): Promise<ScheduledDay> {
  const day = await getRequiredRow<ScheduledDay>(database, SELECT_DAY_BY_ID, [id]);
  if (!isOpenWorkout(day)) {
    throw new Error(`plan day ${id} must be an open workout, received ${day.status} ${day.type}`);
  }
  return day;
}

export async function linkRun(database: Database, { planDayId, runId }: RunLink): Promise<void> {
  const { startDate, endDate } = getLinkRange(await getOpenWorkout(database, planDayId));
  const { changes } = await database.runAsync(
    'UPDATE runs SET planDayId = ? WHERE id = ? AND planDayId IS NULL AND date BETWEEN ? AND ?',
    [planDayId, runId, startDate, endDate],
  );
  if (changes === 0) {
    throw new Error(`run ${runId} must be unlinked and dated between ${startDate} and ${endDate}`);
  }
  await setPlanDayStatus(database, planDayId, 'done');
}

/** Skips a workout, or marks a cross day done without a run. */
export async function markPlanDay(
  database: Database,
  { planDayId, status }: PlanDayMark,
): Promise<void> {
  const { type } = await getOpenWorkout(database, planDayId);
  if (status === 'done' && type !== 'cross') {
    throw new Error(`type must be cross for a day done without a run, received ${type}`);
  }
  await setPlanDayStatus(database, planDayId, status);
}

/** Reverts a link, skip or done mark. A linked run is unlinked and kept. */
export async function resetPlanDay(database: Database, id: string): Promise<void> {
  const day = await getRequiredRow<ScheduledDay>(database, SELECT_DAY_BY_ID, [id]);
  await database.runAsync('UPDATE runs SET planDayId = NULL WHERE planDayId = ?', [id]);
  await setPlanDayStatus(database, id, getResetStatus(day, getToday()));
}

/** Returns the number of days that became missed. */
export async function markMissedDays(
  database: Database,
  planId: string,
  today: LocalDate,
): Promise<number> {
  const { changes } = await database.runAsync(
    `UPDATE planDays SET status = 'missed'
     WHERE planId = ? AND status = 'pending' AND type <> 'rest' AND date < ?`,
    [planId, today],
  );
  return changes;
}
