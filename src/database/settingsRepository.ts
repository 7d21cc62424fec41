import { getToday, type Calendar } from '../domain/dates';
import type { Preferences, Settings } from '../domain/settings';
import type { Database } from './Database';
import { getRequiredRow, upsertRows, type Row } from './statements';

const SETTINGS_COLUMNS = [
  'distanceUnit',
  'weightUnit',
  'weekStart',
  'language',
  'lockEnabled',
  'weeklyGoalId',
] as const;
const SETTINGS_TABLE = { name: 'settings', columns: ['id', ...SETTINGS_COLUMNS] } as const;

function upsertSettings(database: Database, settings: Settings): Promise<void> {
  return upsertRows(database, SETTINGS_TABLE, [{ id: 1, ...settings }]);
}

export async function getSettings(database: Database): Promise<Settings> {
  const row = await getRequiredRow<Row<Settings>>(
    database,
    `SELECT ${SETTINGS_COLUMNS.join()} FROM settings`,
  );
  return { ...row, lockEnabled: row.lockEnabled === 1 };
}

/** Creates the settings row from `defaults` on first launch, and returns the stored row. */
export async function initializeSettings(
  database: Database,
  defaults: Preferences,
): Promise<Settings> {
  const row = await database.getFirstAsync('SELECT id FROM settings', []);
  if (row === null) await upsertSettings(database, { ...defaults, weeklyGoalId: null });
  return getSettings(database);
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = { ...(await getSettings(database)), ...changes };
  await upsertSettings(database, settings);
  return settings;
}

export async function getCalendar(database: Database): Promise<Calendar> {
  const { weekStart } = await getSettings(database);
  return { today: getToday(), weekStart };
}
