import { Database as SqliteDatabase } from 'node-sqlite3-wasm';

import type { SqlValue, TransactionalDatabase } from '../src/database/Database';

/** Real SQLite on Node, behind the interface that expo-sqlite implements on a phone. */
export class MemoryDatabase implements TransactionalDatabase {
  /** Called before each statement. It may throw to inject a failure. */
  onStatement: (sql: string) => void = () => undefined;
  returnedRowCount = 0;

  private readonly sqlite: SqliteDatabase;

  /** `filePath` opens a copy of a frozen fixture instead of an in-memory database. */
  constructor(filePath?: string) {
    this.sqlite = new SqliteDatabase(filePath);
  }

  async execAsync(sql: string): Promise<void> {
    this.onStatement(sql);
    this.sqlite.exec(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }> {
    this.onStatement(sql);
    return this.sqlite.run(sql, parameters);
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    this.onStatement(sql);
    const rows = this.sqlite.all(sql, parameters);
    this.returnedRowCount += rows.length;
    return rows as Row[];
  }

  async getFirstAsync<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row | null> {
    const [row] = await this.getAllAsync<Row>(sql, parameters);
    return row ?? null;
  }

  async withTransactionAsync(task: () => Promise<void>): Promise<void> {
    await this.execAsync('BEGIN');
    try {
      await task();
      await this.execAsync('COMMIT');
    } finally {
      if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');
    }
  }

  /** Makes every statement that matches `pattern` throw. Null removes the failure. */
  setFailure(pattern: RegExp | null): void {
    this.onStatement = (sql) => {
      if (pattern?.test(sql))
        throw new Error(`injected failure for statements matching ${pattern}`);
    };
  }

  closeDatabase(): void {
    this.sqlite.close();
  }
}
