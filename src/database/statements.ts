import type { Database, SqlValue } from './Database';

/** An entity as SQLite returns it, with booleans as 0 or 1. */
export type Row<Entity> = {
  [Column in keyof Entity]: Entity[Column] extends boolean ? number : Entity[Column];
};

export interface Table<Column extends string> {
  name: string;
  /** The writable columns. */
  columns: readonly Column[];
}

/** Keeps a statement on the widest table well below SQLite's limit of 32,766 variables. */
const ROWS_PER_STATEMENT = 500;

/** Inserts `rows` with multi-row statements, updating each row whose id already exists. */
export async function upsertRows<Column extends string>(
  database: Database,
  table: Table<Column>,
  rows: Record<NoInfer<Column>, SqlValue>[],
): Promise<void> {
  const columnNames = table.columns.map((column) => `"${column}"`);
  const rowPlaceholder = `(${columnNames.map(() => '?').join()})`;
  const assignments = columnNames
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    await database.runAsync(
      `INSERT INTO ${table.name} (${columnNames.join()})
       VALUES ${batch.map(() => rowPlaceholder).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
      batch.flatMap((row) => table.columns.map((column) => row[column])),
    );
  }
}

export async function getRequiredRow<Result>(
  database: Database,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Result> {
  const row = await database.getFirstAsync<Result>(sql, parameters);
  if (row === null) throw new Error(`expected one row, received none from: ${sql}`);
  return row;
}
