import type { Journal } from '../../src/domain/backup';
import { addDays, type LocalDate } from '../../src/domain/dates';
import { toStartTime } from '../../src/domain/startTime';
import {
  buildGear,
  buildGoal,
  buildJournal,
  buildPlan,
  buildRun,
  buildWeightEntry,
  createRandomGenerator,
} from './builders';
import { TRAINING_WEEK } from './createSampleJournal';

const RUNS_PER_DAY = 1.37;
const MAX_DAY_COUNT = 36_500;

/** 10,000 runs span 20 years and come with 5,000 weight entries and 100 shoes. */
export function createLargeJournal(today: LocalDate, runCount: number, seed = 1618): Journal {
  const getRandom = createRandomGenerator(seed);
  const dayCount = Math.min(MAX_DAY_COUNT, runCount / RUNS_PER_DAY);
  const gear = Array.from({ length: Math.min(100, Math.ceil(runCount / 100)) }, (_, index) =>
    buildGear({ name: `Shoe ${index + 1}`, isDefault: index === 0, retired: index > 2 }),
  );
  const runs = Array.from({ length: runCount }, (_, index) => {
    const date = addDays(today, -Math.floor(getRandom() * dayCount));
    const distanceM = 3000 + Math.round(getRandom() ** 3 * 250) * 100;
    return buildRun(date, {
      startedAt: toStartTime(`${date}T${10 + (index % 10)}:${10 + (index % 49)}`),
      distanceM,
      durationS: Math.round(distanceM * (0.27 + getRandom() * 0.12)),
      gearId: gear[index % gear.length]?.id,
      notes: `Route ${index % 40}, along the river and back through the park`,
    });
  });
  const weightEntries = Array.from({ length: Math.min(5000, runCount / 2) }, (_, index) =>
    buildWeightEntry(addDays(today, -index), 68_000 + Math.round(getRandom() * 30) * 100),
  );
  const { plan, days } = buildPlan(
    { name: 'A year of running', startDate: addDays(today, -180), weeks: 52 },
    TRAINING_WEEK,
  );
  const goals = [
    buildGoal({ target: 120_000 }),
    buildGoal({ kind: 'monthly_distance', target: 400_000 }),
    buildGoal({ kind: 'race_time', raceDistanceM: 42_195, target: 12_600 }),
  ];
  return buildJournal({ runs, gear, weightEntries, plans: [plan], planDays: days, goals });
}
