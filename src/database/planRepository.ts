import { getCurrentTimestamp, getToday } from '../domain/dates';
import { getPlanRange, type Plan, type PlanStatus, type PlanSummary } from '../domain/plan';
import {
  assertDoneDaysRetained,
  countWeeks,
  toPlanDays,
  type PlanDraft,
} from '../domain/planDraft';
import type { Database } from './Database';
import { listPlanDays, markMissedDays, replacePlanDays } from './planDayRepository';
import { upsertRows } from './statements';

const PLANS_TABLE = {
  name: 'plans',
  columns: ['id', 'name', 'startDate', 'weeks', 'status', 'createdAt'],
} as const;

const SELECT_SUMMARIES = `
  SELECT plans.*,
    (SELECT count(*) FROM planDays WHERE planId = plans.id AND type <> 'rest') AS workoutCount,
    (SELECT count(*) FROM planDays WHERE planId = plans.id AND status = 'done') AS doneCount
  FROM plans`;

/** Lists the latest start date first. */
export function listPlans(database: Database): Promise<PlanSummary[]> {
  return database.getAllAsync<PlanSummary>(`${SELECT_SUMMARIES} ORDER BY startDate DESC, id`, []);
}

export function findPlan(database: Database, id: string): Promise<PlanSummary | null> {
  return database.getFirstAsync<PlanSummary>(`${SELECT_SUMMARIES} WHERE id = ?`, [id]);
}

export function findActivePlan(database: Database): Promise<Plan | null> {
  return database.getFirstAsync<Plan>(`SELECT * FROM plans WHERE status = 'active'`, []);
}

export function upsertPlans(database: Database, plans: Plan[]): Promise<void> {
  return upsertRows(database, PLANS_TABLE, plans);
}

async function setPlanStatus(database: Database, id: string, status: PlanStatus): Promise<void> {
  await database.runAsync('UPDATE plans SET status = ? WHERE id = ?', [status, id]);
}

/**
 * Marks the active plan's past pending workouts as missed, and completes the plan after its last
 * day. Returns whether any row changed.
 */
export async function refreshActivePlan(database: Database): Promise<boolean> {
  const plan = await findActivePlan(database);
  if (plan === null) return false;

  const today = getToday();
  const missedCount = await markMissedDays(database, plan.id, today);
  const hasEnded = getPlanRange(plan).endDate < today;
  if (hasEnded) await setPlanStatus(database, plan.id, 'completed');
  return hasEnded || missedCount > 0;
}

/** Inserts a draft plan, or updates an existing plan and keeps its status. */
export async function savePlan(database: Database, draft: PlanDraft): Promise<Plan> {
  const storedPlan = await findPlan(database, draft.id);
  const storedDays = await listPlanDays(database, draft.id);
  const days = toPlanDays(draft, storedDays, getToday());
  assertDoneDaysRetained(storedDays, days);

  const plan: Plan = {
    id: draft.id,
    name: draft.name,
    startDate: draft.startDate,
    weeks: countWeeks(draft.days),
    status: storedPlan?.status ?? 'draft',
    createdAt: storedPlan?.createdAt ?? getCurrentTimestamp(),
  };
  await upsertPlans(database, [plan]);
  await replacePlanDays(database, plan.id, days);
  await refreshActivePlan(database);
  return plan;
}

/** Archives the plan that was active. */
export async function activatePlan(database: Database, id: string): Promise<void> {
  const activePlan = await findActivePlan(database);
  if (activePlan) await archivePlan(database, activePlan.id);
  await setPlanStatus(database, id, 'active');
  await refreshActivePlan(database);
}

export function archivePlan(database: Database, id: string): Promise<void> {
  return setPlanStatus(database, id, 'archived');
}

/** Foreign keys delete the plan's days and clear `planDayId` on its runs. */
export async function deletePlan(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM plans WHERE id = ?', [id]);
}
