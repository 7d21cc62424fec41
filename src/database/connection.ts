import type { Database, TransactionalDatabase } from './Database';
import { migrateDatabase } from './migrations';

type Operation<Result> = (database: Database) => Promise<Result>;

/**
 * Serializes access to the single SQLite connection, because an open transaction would otherwise
 * capture the statements of any concurrent operation.
 */
export interface Connection {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
}

/**
 * `secure_delete` overwrites deleted rows, so their text does not remain in the file. Large pages
 * need few file reads per index scan, and 16 MB of cache holds a journal of 10,000 runs.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -16384;`;

async function runInTransaction<Result>(
  database: TransactionalDatabase,
  operation: Operation<Result>,
): Promise<Result> {
  let result!: Result;
  await database.withTransactionAsync(async () => {
    result = await operation(database);
  });
  return result;
}

export async function openConnection(database: TransactionalDatabase): Promise<Connection> {
  await database.execAsync(CONNECTION_PRAGMAS);
  await migrateDatabase(database);

  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    // The caller receives the rejection through `result`; the queue continues.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (operation) => enqueueTask(() => operation(database)),
    write: (operation) => enqueueTask(() => runInTransaction(database, operation)),
  };
}
