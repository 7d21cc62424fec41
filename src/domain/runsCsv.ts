import Papa from 'papaparse';

import { formatFullDuration, formatMinutesAndSeconds } from './duration';
import type { Gear } from './gear';
import type { Run } from './run';
import { getClockTime, getStartDate } from './startTime';
import { calculatePace, toDisplayValue, type DistanceUnit } from './units';

/** Papa Parse's default pattern misses cells that contain a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Returns RFC 4180 text with a byte-order mark, with the rows in the order of `runs`. */
export function serializeRunsCsv(runs: Run[], gear: Gear[], unit: DistanceUnit): string {
  const gearNames = new Map<string | null, string>(gear.map((item) => [item.id, item.name]));
  const header = [
    'date',
    'time',
    `distance (${unit})`,
    'duration (h:mm:ss)',
    `pace (min/${unit})`,
    'calories (kcal)',
    'shoe',
    'feel',
    'notes',
  ];
  const rows = runs.map((run) => [
    getStartDate(run.startedAt),
    getClockTime(run.startedAt),
    Number(toDisplayValue(run.distanceM, unit).toFixed(3)),
    formatFullDuration(run.durationS),
    formatMinutesAndSeconds(calculatePace(run, unit)),
    run.calories,
    gearNames.get(run.gearId),
    run.feel,
    run.notes,
  ]);
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}
