import { createId } from '../dev/sample/builders';
import { listPlanDays } from '../src/database/planDayRepository';
import { findPlan } from '../src/database/planRepository';
import { listDates } from '../src/domain/dates';
import { getPlanRange } from '../src/domain/plan';
import { toDraftDays } from '../src/domain/planDraft';

/** Returns what the run form submits for `run` after `changes`. */
export function toRunDraft(run, changes = {}) {
  return { ...run, manualCalories: run.caloriesManual ? run.calories : null, ...changes };
}

/** Returns what the plan editor submits for an unchanged plan. */
export async function loadPlanDraft(database, planId) {
  const plan = await findPlan(database, planId);
  const storedDays = await listPlanDays(database, planId);
  return { ...plan, days: toDraftDays(listDates(getPlanRange(plan)), storedDays, createId) };
}
