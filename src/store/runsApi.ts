import type { Database } from '../database/Database';
import { findGearUsage, listSelectableShoes } from '../database/gearRepository';
import { findPlanDay, listPlanDaysByDate } from '../database/planDayRepository';
import { deleteRun, restoreRun, saveRun } from '../database/runMutations';
import { findRun, listFrequentDistances } from '../database/runRepository';
import { getPersonalRecords } from '../database/runStatistics';
import { findLatestWeightEntry } from '../database/weightRepository';
import type { LocalDate } from '../domain/dates';
import type { GearUsage } from '../domain/gear';
import { canLogWorkout, type ScheduledDay } from '../domain/planDay';
import { listHeldRecords, type RecordKind } from '../domain/records';
import type { Run } from '../domain/run';
import { api, defineRead, defineWrite } from './api';

export interface RunDetail {
  run: Run;
  heldRecords: RecordKind[];
  gear: GearUsage | null;
  planDay: ScheduledDay | null;
}

export interface RunFormRequest {
  runId?: string;
  planDayId?: string;
}

export interface RunFormData {
  storedRun: Run | null;
  /** The stored run's workout, or the workout being logged. */
  initialPlanDay: ScheduledDay | null;
  /** The shoes in use, and the stored run's gear even if it is retired. */
  shoes: GearUsage[];
  frequentDistancesM: number[];
}

/** The run form's data that depends on the selected date. */
export interface RunDateData {
  weightG: number | undefined;
  openWorkouts: ScheduledDay[];
}

async function getRunDetail(database: Database, runId: string): Promise<RunDetail | null> {
  const run = await findRun(database, runId);
  if (run === null) return null;
  return {
    run,
    heldRecords: listHeldRecords(await getPersonalRecords(database), run),
    gear: await findGearUsage(database, run.gearId),
    planDay: await findPlanDay(database, run.planDayId),
  };
}

async function getRunFormData(database: Database, request: RunFormRequest): Promise<RunFormData> {
  const storedRun = await findRun(database, request.runId ?? null);

  return {
    storedRun,
    initialPlanDay: await findPlanDay(database, storedRun?.planDayId ?? request.planDayId ?? null),
    shoes: await listSelectableShoes(database, storedRun?.gearId ?? null),
    frequentDistancesM: await listFrequentDistances(database),
  };
}

async function getRunDateData(database: Database, date: LocalDate): Promise<RunDateData> {
  const weightEntry = await findLatestWeightEntry(database, date);
  const planDays = await listPlanDaysByDate(database, date);
  return {
    weightG: weightEntry?.weightG,
    openWorkouts: planDays.filter((day) => canLogWorkout(day, date)),
  };
}

export const runsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRunDetail: build.query(defineRead(getRunDetail)),
    getRunFormData: build.query(defineRead(getRunFormData)),
    getRunDateData: build.query(defineRead(getRunDateData)),
    saveRun: build.mutation(defineWrite(saveRun)),
    deleteRun: build.mutation(defineWrite(deleteRun)),
    restoreRun: build.mutation(defineWrite(restoreRun)),
  }),
});

export const {
  useGetRunDetailQuery,
  useGetRunFormDataQuery,
  useGetRunDateDataQuery,
  useSaveRunMutation,
  useDeleteRunMutation,
  useRestoreRunMutation,
} = runsApi;
