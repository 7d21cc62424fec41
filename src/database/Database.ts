export type SqlValue = string | number | boolean | null;

/** The part of expo-sqlite's `SQLiteDatabase` that repositories use. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

export interface TransactionalDatabase extends Database {
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}
