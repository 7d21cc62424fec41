import { SUPPORTED_DATES, type DateRange, type LocalDate } from '../domain/dates';
import { RECORD_MIN_DISTANCE_M, type PersonalRecords } from '../domain/records';
import type { Run } from '../domain/run';
import { calculateStreaks, type Streaks } from '../domain/streaks';
import type { DailyTotals, MonthlyTotals } from '../domain/totals';
import type { Database } from './Database';
import { selectRuns } from './runRepository';
import { getRequiredRow } from './statements';

const EARLIEST_FIRST = 'unixepoch(startedAt), createdAt, rowid';

/** Lists only the dates that have runs, oldest first. */
export function listDailyTotals(database: Database, range: DateRange): Promise<DailyTotals[]> {
  return database.getAllAsync<DailyTotals>(
    `SELECT date, count(*) AS runCount, sum(distanceM) AS distanceM,
            sum(durationS) AS durationS, sum(calories) AS calories
     FROM runs WHERE date BETWEEN ? AND ? GROUP BY date ORDER BY date`,
    [range.startDate, range.endDate],
  );
}

/** Lists only the months that have runs, newest first. */
export function listMonthlyTotals(database: Database, range: DateRange): Promise<MonthlyTotals[]> {
  return database.getAllAsync<MonthlyTotals>(
    `SELECT substr(date, 1, 7) AS month, count(*) AS runCount, sum(distanceM) AS distanceM
     FROM runs WHERE date BETWEEN ? AND ? GROUP BY month ORDER BY month DESC`,
    [range.startDate, range.endDate],
  );
}

export async function getStreaks(database: Database, today: LocalDate): Promise<Streaks> {
  // One JSON array crosses the native boundary much faster than one row per date.
  const { epochDays } = await getRequiredRow<{ epochDays: string }>(
    database,
    `SELECT json_group_array(unixepoch(date) / 86400) AS epochDays
     FROM (SELECT DISTINCT date FROM runs ORDER BY date)`,
  );
  return calculateStreaks(JSON.parse(epochDays) as number[], today);
}

/**
 * Ranks by unrounded pace; the earliest run wins a tie. `minDistanceM` must be 1000 or a race
 * distance. It is a SQL literal because it selects a partial index.
 */
export async function findFastestRun(
  database: Database,
  minDistanceM: number,
  endDate: LocalDate | null = null,
): Promise<Run | null> {
  const [run] = await selectRuns(
    database,
    `INDEXED BY runsByPaceFrom${minDistanceM} WHERE distanceM >= ${minDistanceM} AND date <= ?
     ORDER BY 1.0 * durationS / distanceM, ${EARLIEST_FIRST} LIMIT 1`,
    [endDate ?? SUPPORTED_DATES.endDate],
  );
  return run ?? null;
}

export async function getPersonalRecords(database: Database): Promise<PersonalRecords> {
  const [longestRun] = await selectRuns(
    database,
    `WHERE distanceM = (SELECT max(distanceM) FROM runs) ORDER BY ${EARLIEST_FIRST} LIMIT 1`,
  );
  return {
    longestRun: longestRun ?? null,
    fastestPace: await findFastestRun(database, RECORD_MIN_DISTANCE_M.fastestPace),
    '5k': await findFastestRun(database, RECORD_MIN_DISTANCE_M['5k']),
    '10k': await findFastestRun(database, RECORD_MIN_DISTANCE_M['10k']),
    halfMarathon: await findFastestRun(database, RECORD_MIN_DISTANCE_M.halfMarathon),
    marathon: await findFastestRun(database, RECORD_MIN_DISTANCE_M.marathon),
  };
}
