import type { Journal } from '../../src/domain/backup';
import { estimateCalories } from '../../src/domain/calories';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '../../src/domain/dates';
import { DEFAULT_SHOE_LIMIT_M, type Gear } from '../../src/domain/gear';
import type { Goal } from '../../src/domain/goal';
import type { Plan } from '../../src/domain/plan';
import type { PlanDay, Workout } from '../../src/domain/planDay';
import type { Run } from '../../src/domain/run';
import type { Settings } from '../../src/domain/settings';
import { toStartTime } from '../../src/domain/startTime';
import { calculatePace } from '../../src/domain/units';
import type { WeightEntry } from '../../src/domain/weight';

const CREATED_AT = '2020-01-01T12:00:00.000Z';

let idCount = 0;

/** Sequential, so that generated journals are reproducible. */
export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Returns a seeded generator of numbers from 0 up to 1 (Park–Miller). */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Defaults to 5 km at 5:30 /km, starting at 07:00. */
export function buildRun(date: LocalDate, fields: Partial<Run> = {}): Run {
  const { startedAt = toStartTime(`${date}T07:00`), distanceM = 5000 } = fields;
  const { durationS = Math.round(distanceM * 0.33) } = fields;
  return {
    id: createId(),
    startedAt,
    distanceM,
    durationS,
    paceSPerKm: Math.round(calculatePace({ distanceM, durationS }, 'km')),
    calories: estimateCalories({ distanceM, startedAt }, undefined, null),
    caloriesManual: false,
    gearId: null,
    notes: '',
    feel: null,
    planDayId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildGear(fields: Partial<Gear> = {}): Gear {
  return {
    id: createId(),
    name: 'Daily trainer',
    kind: 'shoe',
    startDistanceM: 0,
    limitM: DEFAULT_SHOE_LIMIT_M,
    isDefault: false,
    retired: false,
    notes: '',
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildWeightEntry(date: LocalDate, weightG: number, note = ''): WeightEntry {
  return { id: createId(), date, weightG, note };
}

/** Defaults to 20 km a week. */
export function buildGoal(fields: Partial<Goal> = {}): Journal['goals'][number] {
  return {
    id: createId(),
    kind: 'weekly_distance',
    target: 20_000,
    raceDistanceM: null,
    endDate: null,
    status: 'active',
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** Repeats `weeklyWorkouts`, keyed by day index, in every week. Other days are rest days. */
export function buildPlan(
  fields: Partial<Plan> & Pick<Plan, 'startDate'>,
  weeklyWorkouts: Record<number, Partial<Workout>>,
): { plan: Plan; days: PlanDay[] } {
  const plan: Plan = {
    id: createId(),
    name: 'Base plan',
    weeks: 1,
    status: 'active',
    createdAt: CREATED_AT,
    ...fields,
  };
  const days = Array.from({ length: plan.weeks * DAYS_PER_WEEK }, (_, order): PlanDay => ({
    id: createId(),
    planId: plan.id,
    date: addDays(plan.startDate, order),
    order,
    type: 'rest',
    targetDistanceM: null,
    targetDurationS: null,
    note: '',
    status: 'pending',
    runId: null,
    ...weeklyWorkouts[order % DAYS_PER_WEEK],
  }));
  return { plan, days };
}

/** Mutates both records so that `run` completes `day`. */
export function linkRecords(day: PlanDay, run: Run): void {
  day.status = 'done';
  day.runId = run.id;
  run.planDayId = day.id;
}

export type JournalFields = Partial<Omit<Journal, 'settings'>> & { settings?: Partial<Settings> };

export function buildJournal({ settings, ...collections }: JournalFields = {}): Journal {
  return {
    runs: [],
    gear: [],
    weightEntries: [],
    plans: [],
    planDays: [],
    goals: [],
    ...collections,
    settings: {
      distanceUnit: 'km',
      weightUnit: 'kg',
      weekStart: 1,
      language: 'en',
      lockEnabled: false,
      weeklyGoalId: null,
      ...settings,
    },
  };
}
