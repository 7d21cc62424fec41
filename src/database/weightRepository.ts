import { addDays, type DateRange, type LocalDate } from '../domain/dates';
import type { WeightEntry } from '../domain/weight';
import type { Database } from './Database';
import { upsertRows } from './statements';

export interface WeightPage {
  entries: WeightEntry[];
  nextEndDate: LocalDate | null;
}

const WEIGHT_TABLE = { name: 'weightEntries', columns: ['id', 'date', 'weightG', 'note'] } as const;
const PAGE_SIZE = 40;

/** Finds the latest entry on or before `date`. */
export function findLatestWeightEntry(
  database: Database,
  date: LocalDate,
): Promise<WeightEntry | null> {
  return database.getFirstAsync<WeightEntry>(
    'SELECT * FROM weightEntries WHERE date <= ? ORDER BY date DESC LIMIT 1',
    [date],
  );
}

/** Lists oldest first. */
export function listWeightEntries(database: Database, range: DateRange): Promise<WeightEntry[]> {
  return database.getAllAsync<WeightEntry>(
    'SELECT * FROM weightEntries WHERE date BETWEEN ? AND ? ORDER BY date',
    [range.startDate, range.endDate],
  );
}

/** Lists newest first, starting at `endDate`. */
export async function getWeightPage(database: Database, endDate: LocalDate): Promise<WeightPage> {
  const entries = await database.getAllAsync<WeightEntry>(
    'SELECT * FROM weightEntries WHERE date <= ? ORDER BY date DESC LIMIT ?',
    [endDate, PAGE_SIZE],
  );
  const lastEntry = entries[PAGE_SIZE - 1];
  return { entries, nextEndDate: lastEntry ? addDays(lastEntry.date, -1) : null };
}

/** Finds the other entry on the same date, which saving `entry` would overwrite. */
export function findConflictingWeightEntry(
  database: Database,
  entry: WeightEntry,
): Promise<WeightEntry | null> {
  return database.getFirstAsync<WeightEntry>(
    'SELECT * FROM weightEntries WHERE date = ? AND id <> ?',
    [entry.date, entry.id],
  );
}

export function upsertWeightEntries(database: Database, entries: WeightEntry[]): Promise<void> {
  return upsertRows(database, WEIGHT_TABLE, entries);
}

/** Overwrites any other entry on the same date. */
export async function saveWeightEntry(database: Database, entry: WeightEntry): Promise<void> {
  await database.runAsync('DELETE FROM weightEntries WHERE date = ?', [entry.date]);
  await upsertWeightEntries(database, [entry]);
}

export async function deleteWeightEntry(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM weightEntries WHERE id = ?', [id]);
}
