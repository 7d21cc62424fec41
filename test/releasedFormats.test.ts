import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openConnection } from '../src/database/connection';
import { readJournal } from '../src/database/journalRepository';
import { validateBackup } from '../src/domain/backupParser';
import { createTestDatabase } from './createTestDatabase';
import backupV1 from './fixtures/backup-v1.json';
import { MemoryDatabase } from './MemoryDatabase';

// Both fixtures hold the same journal as version 1.0.0 wrote it. Never regenerate them.
const { app, version, exportedAt, ...expectedJournal } = backupV1;

test('a version 1 database opens with every record', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'footnote-'));
  const filePath = path.join(directory, 'footnote.db');
  copyFileSync(require.resolve('./fixtures/database-v1.sqlite'), filePath);
  const database = new MemoryDatabase(filePath);

  const journal = await (await openConnection(database)).read(readJournal);
  database.closeDatabase();
  rmSync(directory, { recursive: true });

  expect(journal).toMatchObject(expectedJournal);
});

test('a version 1 backup imports with every record', async () => {
  const database = await createTestDatabase(validateBackup(backupV1));

  expect(await readJournal(database)).toMatchObject(expectedJournal);
});
