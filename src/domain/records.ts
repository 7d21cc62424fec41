import { RACE_DISTANCE_M, RACES } from './races';
import type { Run } from './run';
import type { Effort } from './units';

export const RECORD_KINDS = ['longestRun', 'fastestPace', ...RACES] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

/** The run that holds each record, or null where no run qualifies. */
export type PersonalRecords = Record<RecordKind, Run | null>;

export interface BeatenRecord {
  kind: RecordKind;
  run: Effort;
  previousRun: Run;
}

/** The shortest run that qualifies for each record. */
export const RECORD_MIN_DISTANCE_M: Record<RecordKind, number> = {
  longestRun: 0,
  fastestPace: 1000,
  ...RACE_DISTANCE_M,
};

/** Returns the whole seconds that `raceDistanceM` takes at the unrounded pace of `effort`. */
export function calculateRaceTime(effort: Effort, raceDistanceM: number): number {
  return Math.round((effort.durationS * raceDistanceM) / effort.distanceM);
}

/** Whether the record is a race time calculated from a longer run. */
export function isProjectedRecord(kind: RecordKind, run: Effort): boolean {
  return kind !== 'longestRun' && kind !== 'fastestPace' && run.distanceM > RACE_DISTANCE_M[kind];
}

/** Orders by relevance to `run`: the race that it was, the general records, projected times. */
function listKindsByPriority(run: Effort): RecordKind[] {
  const kinds: RecordKind[] = [...[...RACES].reverse(), 'longestRun', 'fastestPace'];
  return [
    ...kinds.filter((kind) => !isProjectedRecord(kind, run)),
    ...kinds.filter((kind) => isProjectedRecord(kind, run)),
  ];
}

export function listHeldRecords(records: PersonalRecords, run: Run): RecordKind[] {
  return listKindsByPriority(run).filter((kind) => records[kind]?.id === run.id);
}

function beatsRecord(kind: RecordKind, run: Effort, previousRun: Effort): boolean {
  if (run.distanceM < RECORD_MIN_DISTANCE_M[kind]) return false;
  if (kind === 'longestRun') return run.distanceM > previousRun.distanceM;
  return run.durationS / run.distanceM < previousRun.durationS / previousRun.distanceM;
}

/** Lists the `records` that `run` beats, highest priority first. An unset record is omitted. */
export function listBeatenRecords(records: PersonalRecords, run: Effort): BeatenRecord[] {
  return listKindsByPriority(run).flatMap((kind) => {
    const previousRun = records[kind];
    return previousRun && beatsRecord(kind, run, previousRun) ? { kind, run, previousRun } : [];
  });
}
