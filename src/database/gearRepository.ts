import { getCurrentTimestamp } from '../domain/dates';
import { isActiveShoe, type Gear, type GearDraft, type GearUsage } from '../domain/gear';
import type { Database, SqlValue } from './Database';
import { upsertRows, type Row } from './statements';

const GEAR_TABLE = {
  name: 'gear',
  columns: [
    'id',
    'name',
    'kind',
    'startDistanceM',
    'limitM',
    'isDefault',
    'retired',
    'notes',
    'createdAt',
  ],
} as const;

/** Lists the default shoe, then the other shoes, then other gear, each newest first. */
async function selectGearUsage(
  database: Database,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<GearUsage[]> {
  const rows = await database.getAllAsync<Row<GearUsage>>(
    `SELECT gear.*, count(runs.gearId) AS runCount,
            startDistanceM + coalesce(sum(runs.distanceM), 0) AS distanceM
     FROM gear LEFT JOIN runs ON runs.gearId = gear.id
     WHERE ${condition} GROUP BY gear.id
     ORDER BY isDefault DESC, kind = 'shoe' DESC, gear.createdAt DESC, gear.id`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    isDefault: row.isDefault === 1,
    retired: row.retired === 1,
  }));
}

export function listGearUsage(database: Database): Promise<GearUsage[]> {
  return selectGearUsage(database, 'TRUE');
}

/** Lists the shoes in use, and the item `selectedId` even if it is retired. */
export function listSelectableShoes(
  database: Database,
  selectedId: string | null,
): Promise<GearUsage[]> {
  return selectGearUsage(database, `(kind = 'shoe' AND NOT retired) OR gear.id = ?`, [selectedId]);
}

export async function findGearUsage(
  database: Database,
  id: string | null,
): Promise<GearUsage | null> {
  if (id === null) return null;
  const [gear] = await selectGearUsage(database, 'gear.id = ?', [id]);
  return gear ?? null;
}

export function upsertGear(database: Database, gear: Gear[]): Promise<void> {
  return upsertRows(database, GEAR_TABLE, gear);
}

/** Only a shoe in use can be the default, and a new default replaces the previous one. */
export async function saveGear(database: Database, draft: GearDraft): Promise<void> {
  const storedGear = await findGearUsage(database, draft.id);
  const createdAt = storedGear?.createdAt ?? getCurrentTimestamp();
  const isDefault = draft.isDefault && isActiveShoe(draft);
  if (isDefault) await database.runAsync('UPDATE gear SET isDefault = 0 WHERE isDefault', []);
  await upsertGear(database, [{ ...draft, isDefault, createdAt }]);
}

/** The foreign key clears `gearId` on the item's runs. */
export async function deleteGear(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM gear WHERE id = ?', [id]);
}
