import type { Journal } from '../../src/domain/backup';
import {
  addDays,
  getRangeEndingOn,
  getWeekRange,
  listDates,
  parseDate,
  type LocalDate,
} from '../../src/domain/dates';
import type { PlanDay, Workout, WorkoutType } from '../../src/domain/planDay';
import { FEELS, type Run } from '../../src/domain/run';
import { getStartDate, toStartTime } from '../../src/domain/startTime';
import type { WeightEntry } from '../../src/domain/weight';
import {
  buildGear,
  buildGoal,
  buildJournal,
  buildPlan,
  buildRun,
  buildWeightEntry,
  createRandomGenerator,
  linkRecords,
} from './builders';

/** Keyed by days since Monday. */
export const TRAINING_WEEK: Record<number, Partial<Workout>> = {
  1: { type: 'easy', targetDistanceM: 6000 },
  2: { type: 'tempo', targetDistanceM: 8000, note: 'Comfortably hard' },
  3: { type: 'cross', targetDurationS: 2400, note: 'Bike or swim' },
  4: { type: 'intervals', targetDistanceM: 5000, note: '6 × 400 m' },
  5: { type: 'easy', targetDistanceM: 5000 },
  6: { type: 'long', targetDistanceM: 12_000, note: 'Keep it conversational' },
};

const PACE_S_PER_KM: Partial<Record<WorkoutType, number>> = {
  tempo: 292,
  intervals: 314,
  long: 342,
};
const ROUTE_NOTES = [
  'Canal out and back. Held the pace all the way home, with a tailwind after the lock.',
  'Park laps, legs a little heavy',
  'Old town and the harbour',
  'Forest trail to the lake',
  'Before work, empty streets',
  'Up to the reservoir\nTwo herons on the way down',
  'With Sam, talked the whole way',
  'Light rain, quiet paths',
  '',
];

function createTrainingRuns(today: LocalDate, getGearId: (type?: WorkoutType) => string): Run[] {
  const getRandom = createRandomGenerator(2718);
  const dates = listDates(getRangeEndingOn(addDays(today, -1), 150));

  return dates.flatMap((date, index) => {
    const { type, targetDistanceM } = TRAINING_WEEK[parseDate(date).isoWeekday() - 1] ?? {};
    const ageDays = dates.length - index;
    const isInStreak = ageDays <= 4 || (ageDays >= 50 && ageDays < 61);
    const hasRun = isInStreak || getRandom() < (targetDistanceM ? 0.8 : 0.15);
    if (!hasRun) return [];

    const extraDistanceM = getRandom() < 0.4 ? Math.round(getRandom() * 20) * 100 : 0;
    const distanceM = (targetDistanceM ?? 4000) + extraDistanceM;
    const paceSPerKm =
      (PACE_S_PER_KM[type ?? 'easy'] ?? 330) + Math.sqrt(ageDays) * 3 + getRandom() * 5;
    return buildRun(date, {
      startedAt: toStartTime(`${date}T${type === 'tempo' ? '18' : '07'}:${10 + (index % 40)}`),
      distanceM,
      durationS: Math.round((distanceM * paceSPerKm) / 1000),
      gearId: getGearId(type),
      notes: ROUTE_NOTES[index % ROUTE_NOTES.length],
      feel: FEELS[Math.floor(1.7 + getRandom() * 3.3)],
    });
  });
}

function createWeightEntries(today: LocalDate): WeightEntry[] {
  const getRandom = createRandomGenerator(3141);
  return Array.from({ length: 36 }, (_, index) => {
    const weightG = 68_000 + Math.round(index * 0.9 + getRandom() * 7) * 100;
    return buildWeightEntry(
      addDays(today, -1 - index * 4),
      weightG,
      index === 0 ? 'Before breakfast' : '',
    );
  });
}

function completePastDays(days: PlanDay[], runs: Run[], today: LocalDate): void {
  for (const day of days.filter(({ date, type }) => date < today && type !== 'rest')) {
    const run = runs.find(({ startedAt }) => getStartDate(startedAt) === day.date);
    if (day.type === 'cross') day.status = day.order % 4 === 0 ? 'skipped' : 'done';
    else if (run) linkRecords(day, run);
    else day.status = 'missed';
  }
}

/** Five months of a runner who is training for a half marathon. */
export function createSampleJournal(today: LocalDate): Journal {
  const dailyShoe = buildGear({ isDefault: true });
  const trailShoe = buildGear({ name: 'Trail pair', startDistanceM: 430_000 });
  const racingShoe = buildGear({ name: 'Old racers', startDistanceM: 640_000 });
  const shoesByType: Partial<Record<WorkoutType, string>> = {
    long: trailShoe.id,
    intervals: racingShoe.id,
  };
  const runs = [
    ...createTrainingRuns(today, (type = 'easy') => shoesByType[type] ?? dailyShoe.id),
    buildRun(today, { gearId: dailyShoe.id, notes: 'River loop, mist on the bridge', feel: 4 }),
  ];

  const monday = getWeekRange(today, 1).startDate;
  const plans = [
    buildPlan(
      { name: 'City half marathon', startDate: addDays(monday, -21), weeks: 12 },
      TRAINING_WEEK,
    ),
    buildPlan(
      { name: 'Faster 10K', startDate: addDays(monday, 119), weeks: 8, status: 'draft' },
      TRAINING_WEEK,
    ),
    buildPlan(
      { name: 'Base building', startDate: addDays(monday, -119), weeks: 6, status: 'completed' },
      TRAINING_WEEK,
    ),
  ];
  const planDays = plans.flatMap(({ days }) => days);
  completePastDays(planDays, runs, today);

  const weeklyGoal = buildGoal({ target: 40_000 });
  return buildJournal({
    runs,
    gear: [
      dailyShoe,
      trailShoe,
      racingShoe,
      buildGear({ name: 'Hydration vest', kind: 'other', startDistanceM: 180_000, limitM: null }),
      buildGear({ name: 'First pair', startDistanceM: 804_000, retired: true }),
    ],
    weightEntries: createWeightEntries(today),
    plans: plans.map(({ plan }) => plan),
    planDays,
    goals: [
      buildGoal({ kind: 'runs_per_week', target: 4 }),
      weeklyGoal,
      buildGoal({ kind: 'monthly_distance', target: 160_000 }),
      buildGoal({
        kind: 'race_time',
        raceDistanceM: 10_000,
        target: 3300,
        endDate: addDays(monday, 174),
      }),
    ],
    settings: { weeklyGoalId: weeklyGoal.id },
  });
}
