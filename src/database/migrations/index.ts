import type { TransactionalDatabase } from '../Database';
import { getRequiredRow } from '../statements';
import { CREATE_SCHEMA } from './001-createSchema';

/** Item n upgrades `user_version` n to n + 1. Append only: a released migration is immutable. */
const MIGRATIONS = [CREATE_SCHEMA];

export class NewerDatabaseError extends Error {}

export async function migrateDatabase(database: TransactionalDatabase): Promise<void> {
  const { user_version: storedVersion } = await getRequiredRow<{ user_version: number }>(
    database,
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.withTransactionAsync(async () => {
      await database.execAsync(migration);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
