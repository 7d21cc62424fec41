import type { DateRange } from '../domain/dates';
import type { Run } from '../domain/run';
import { getStartDate } from '../domain/startTime';
import type { Database, SqlValue } from './Database';
import { upsertRows, type Row } from './statements';

/** The sort key of the last run on the previous page. */
export type RunCursor = Pick<Run, 'startedAt' | 'createdAt' | 'id'>;

export interface RunPage {
  runs: Run[];
  nextCursor: RunCursor | null;
}

const RUNS_TABLE = {
  name: 'runs',
  columns: [
    'id',
    'startedAt',
    'distanceM',
    'durationS',
    'calories',
    'caloriesManual',
    'gearId',
    'notes',
    'feel',
    'planDayId',
    'createdAt',
    'updatedAt',
  ],
} as const;

const PAGE_SIZE = 40;
const RECENT_RUN_COUNT = 40;
const FREQUENT_DISTANCE_COUNT = 3;

/** `clauses` is the constant SQL that follows `FROM runs`; values go in `parameters`. */
export async function selectRuns(
  database: Database,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Run[]> {
  const rows = await database.getAllAsync<Row<Run>>(
    `SELECT ${RUNS_TABLE.columns.join()}, paceSPerKm FROM runs ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, caloriesManual: row.caloriesManual === 1 }));
}

export async function findRun(database: Database, id: string | null): Promise<Run | null> {
  if (id === null) return null;
  const [run] = await selectRuns(database, 'WHERE id = ?', [id]);
  return run ?? null;
}

/** Lists oldest first. Only exports read every run. */
export function listAllRuns(database: Database): Promise<Run[]> {
  return selectRuns(database, 'ORDER BY date, startedAt, createdAt, id');
}

/** Lists newest first, starting after `cursor`. */
export async function getRunPage(
  database: Database,
  range: DateRange,
  cursor: RunCursor | null,
): Promise<RunPage> {
  const endDate = cursor ? getStartDate(cursor.startedAt) : range.endDate;
  const cursorCondition = cursor ? 'AND (startedAt, createdAt, id) < (?, ?, ?)' : '';
  const cursorValues = cursor ? [cursor.startedAt, cursor.createdAt, cursor.id] : [];
  const runs = await selectRuns(
    database,
    `WHERE date BETWEEN ? AND ? ${cursorCondition}
     ORDER BY date DESC, startedAt DESC, createdAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
    [range.startDate, endDate, ...cursorValues],
  );
  return { runs, nextCursor: runs[PAGE_SIZE - 1] ?? null };
}

export function listUnlinkedRuns(database: Database, range: DateRange): Promise<Run[]> {
  return selectRuns(
    database,
    'WHERE date BETWEEN ? AND ? AND planDayId IS NULL ORDER BY startedAt DESC',
    [range.startDate, range.endDate],
  );
}

export function listRunsByPlan(database: Database, planId: string): Promise<Run[]> {
  return selectRuns(database, 'WHERE planDayId IN (SELECT id FROM planDays WHERE planId = ?)', [
    planId,
  ]);
}

/** Lists the distances, in metres, that recur most among the latest runs. */
export async function listFrequentDistances(database: Database): Promise<number[]> {
  const rows = await database.getAllAsync<{ distanceM: number }>(
    `SELECT distanceM FROM (SELECT date, distanceM FROM runs ORDER BY date DESC LIMIT ?)
     GROUP BY distanceM HAVING count(*) > 1 ORDER BY count(*) DESC, max(date) DESC LIMIT ?`,
    [RECENT_RUN_COUNT, FREQUENT_DISTANCE_COUNT],
  );
  return rows.map((row) => row.distanceM);
}

/** SQLite derives `paceSPerKm`. */
export function upsertRuns(database: Database, runs: Omit<Run, 'paceSPerKm'>[]): Promise<void> {
  return upsertRows(database, RUNS_TABLE, runs);
}

export async function deleteRunRow(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM runs WHERE id = ?', [id]);
}
