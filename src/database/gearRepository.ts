import { getCurrentTimestamp } from '../domain/dates';
import { isActiveShoe, type Gear, type GearDraft, type GearUsage } from '../domain/gear';
import type { Database } from './Database';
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

const SELECT_USAGE = `
  SELECT gear.*, count(runs.gearId) AS runCount,
         startDistanceM + coalesce(sum(runs.distanceM), 0) AS distanceM
  FROM gear LEFT JOIN runs ON runs.gearId = gear.id`;

function toGearUsage(row: Row<GearUsage>): GearUsage {
  return { ...row, isDefault: row.isDefault === 1, retired: row.retired === 1 };
}

/** Lists the default shoe, then the other shoes, then other gear, each newest first. */
export async function listGearUsage(database: Database): Promise<GearUsage[]> {
  const rows = await database.getAllAsync<Row<GearUsage>>(
    `${SELECT_USAGE} GROUP BY gear.id
     ORDER BY isDefault DESC, kind = 'shoe' DESC, gear.createdAt DESC, gear.id`,
    [],
  );
  return rows.map(toGearUsage);
}

export async function findGearUsage(
  database: Database,
  id: string | null,
): Promise<GearUsage | null> {
  if (id === null) return null;
  const row = await database.getFirstAsync<Row<GearUsage>>(
    `${SELECT_USAGE} WHERE gear.id = ? GROUP BY gear.id`,
    [id],
  );
  return row && toGearUsage(row);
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
