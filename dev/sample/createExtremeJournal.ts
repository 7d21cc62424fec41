import type { Journal } from '../../src/domain/backup';
import { addDays, type LocalDate } from '../../src/domain/dates';
import {
  buildGear,
  buildGoal,
  buildJournal,
  buildPlan,
  buildRun,
  buildWeightEntry,
  linkRecords,
} from './builders';

const LONG_NOTE = ''.padEnd(1000, 'Over the pass, down to the valley and along the old railway. ');

/** Values at their limits, for checking layouts. */
export function createExtremeJournal(today: LocalDate): Journal {
  const shoe = buildGear({
    name: 'Ultralight mountain marathon racing shoe',
    isDefault: true,
    startDistanceM: 9_999_000,
  });
  const longestRun = buildRun(today, {
    distanceM: 500_000,
    durationS: 172_800,
    calories: 50_000,
    caloriesManual: true,
    gearId: shoe.id,
    notes: LONG_NOTE,
    feel: 1,
  });
  const { plan, days } = buildPlan(
    {
      name: 'The long road to my first transcontinental ultramarathon win',
      startDate: addDays(today, -350),
      weeks: 52,
    },
    {
      0: { type: 'intervals', targetDistanceM: 500_000, targetDurationS: 172_800, note: LONG_NOTE },
    },
  );
  days.filter((day) => day.date === today).forEach((day) => linkRecords(day, longestRun));

  return buildJournal({
    runs: [
      longestRun,
      ...Array.from({ length: 1000 }, (_, index) => buildRun(addDays(today, -1 - index))),
    ],
    gear: [shoe],
    weightEntries: [
      buildWeightEntry(today, 400_000, LONG_NOTE),
      buildWeightEntry(addDays(today, -29), 20_000),
    ],
    plans: [plan],
    planDays: days,
    goals: [
      buildGoal({ target: 9_999_990 }),
      buildGoal({ kind: 'race_time', raceDistanceM: 21_097, target: 75_000 }),
      buildGoal({ kind: 'runs_per_week', target: 50, endDate: addDays(today, -400) }),
    ],
  });
}
