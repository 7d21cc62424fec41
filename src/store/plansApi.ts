import type { Database } from '../database/Database';
import {
  findActivePlanDay,
  findPlanDay,
  linkRun,
  listPlanDays,
  markPlanDay,
  resetPlanDay,
} from '../database/planDayRepository';
import {
  activatePlan,
  archivePlan,
  deletePlan,
  findActivePlan,
  findPlan,
  listPlans,
  savePlan,
} from '../database/planRepository';
import { findRun, listRunsByPlan, listUnlinkedRuns } from '../database/runRepository';
import type { LocalDate } from '../domain/dates';
import type { Plan, PlanSummary } from '../domain/plan';
import { getLinkRange, isOpenWorkout, type ScheduledDay } from '../domain/planDay';
import type { Run } from '../domain/run';
import { api, defineRead, defineWrite } from './api';

export interface PlanOverview {
  plans: PlanSummary[];
  /** Today's day of the active plan. */
  currentDay: ScheduledDay | null;
}

export interface PlanDetail {
  plan: PlanSummary;
  days: ScheduledDay[];
  runs: Run[];
}

export interface PlanDayDetail {
  day: ScheduledDay;
  linkedRun: Run | null;
  linkableRuns: Run[];
}

async function getPlanOverview(database: Database, today: LocalDate): Promise<PlanOverview> {
  return {
    plans: await listPlans(database),
    currentDay: await findActivePlanDay(database, today),
  };
}

async function getPlanDetail(
  database: Database,
  planId: string | undefined,
): Promise<PlanDetail | null> {
  const plan = planId ? await findPlan(database, planId) : null;
  if (plan === null) return null;
  return {
    plan,
    days: await listPlanDays(database, plan.id),
    runs: await listRunsByPlan(database, plan.id),
  };
}

async function getPlanDayDetail(
  database: Database,
  planDayId: string,
): Promise<PlanDayDetail | null> {
  const day = await findPlanDay(database, planDayId);
  if (day === null) return null;
  return {
    day,
    linkedRun: await findRun(database, day.runId),
    linkableRuns: isOpenWorkout(day) ? await listUnlinkedRuns(database, getLinkRange(day)) : [],
  };
}

export const plansApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPlanOverview: build.query(defineRead(getPlanOverview)),
    getPlanDetail: build.query(defineRead(getPlanDetail)),
    getPlanDayDetail: build.query(defineRead(getPlanDayDetail)),
    findActivePlan: build.query<Plan | null, void>(defineRead(findActivePlan)),
    savePlan: build.mutation(defineWrite(savePlan)),
    activatePlan: build.mutation(defineWrite(activatePlan)),
    archivePlan: build.mutation(defineWrite(archivePlan)),
    deletePlan: build.mutation(defineWrite(deletePlan)),
    linkRun: build.mutation(defineWrite(linkRun)),
    markPlanDay: build.mutation(defineWrite(markPlanDay)),
    resetPlanDay: build.mutation(defineWrite(resetPlanDay)),
  }),
});

export const {
  useGetPlanOverviewQuery,
  useGetPlanDetailQuery,
  useGetPlanDayDetailQuery,
  useLazyFindActivePlanQuery,
  useSavePlanMutation,
  useActivatePlanMutation,
  useArchivePlanMutation,
  useDeletePlanMutation,
  useLinkRunMutation,
  useMarkPlanDayMutation,
  useResetPlanDayMutation,
} = plansApi;
