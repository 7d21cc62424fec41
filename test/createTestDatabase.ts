import { buildJournal, type JournalFields } from '../dev/sample/builders';
import { openConnection } from '../src/database/connection';
import { replaceJournal } from '../src/database/journalRepository';
import { initializeSettings } from '../src/database/settingsRepository';
import { MemoryDatabase } from './MemoryDatabase';

/** Returns a migrated database that holds `fields`. */
export async function createTestDatabase(fields: JournalFields = {}): Promise<MemoryDatabase> {
  const database = new MemoryDatabase();
  const journal = buildJournal(fields);
  const connection = await openConnection(database);
  await connection.write(async () => {
    await initializeSettings(database, journal.settings);
    await replaceJournal(database, journal);
  });
  return database;
}
