import { openDatabaseAsync } from 'expo-sqlite';

import { openConnection } from '../../src/database/connection';
import type { TransactionalDatabase } from '../../src/database/Database';
import { replaceJournal } from '../../src/database/journalRepository';
import { initializeSettings } from '../../src/database/settingsRepository';
import type { Journal } from '../../src/domain/backup';
import { getToday } from '../../src/domain/dates';
import { getDevicePreferences } from '../../src/i18n/deviceLocale';
import { createExtremeJournal } from '../sample/createExtremeJournal';
import { createLargeJournal } from '../sample/createLargeJournal';
import { createSampleJournal } from '../sample/createSampleJournal';
import { getPreviewOption } from './previewOptions';
import { waitForStorage } from './waitForStorage';

const SAMPLE_VERSION_KEY = 'sampleVersion';

/** Shared between retries, because this page's own worker then holds the files. */
let storagePromise: Promise<void> | undefined;

function createJournal(sampleName: string): Journal {
  if (sampleName === 'extreme') return createExtremeJournal(getToday());
  const runCount = Number(sampleName);
  return runCount > 1 ? createLargeJournal(getToday(), runCount) : createSampleJournal(getToday());
}

/** Keeps changes to the sample across reloads, until the date or the chosen sample changes. */
async function seedSample(database: TransactionalDatabase, sampleName: string): Promise<void> {
  const sampleVersion = `${sampleName}/${getToday()}`;
  if (localStorage.getItem(SAMPLE_VERSION_KEY) === sampleVersion) return;

  const journal = createJournal(sampleName);
  const settings = { ...journal.settings, language: getDevicePreferences().language };
  const connection = await openConnection(database);
  await connection.write(async (transaction) => {
    await initializeSettings(transaction, settings);
    await replaceJournal(transaction, { ...journal, settings });
  });
  localStorage.setItem(SAMPLE_VERSION_KEY, sampleVersion);
}

async function runUnlessFailing<Result>(
  failureName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  if (getPreviewOption('fail') === failureName) throw new Error(`injected failure: ${failureName}`);
  return operation();
}

export async function openPreviewDatabase(): Promise<TransactionalDatabase> {
  storagePromise ??= waitForStorage();
  await storagePromise;

  const sampleName = getPreviewOption('sample');
  const fileName = sampleName === null ? 'footnote.db' : 'sample.db';
  const database = await runUnlessFailing('open', () => openDatabaseAsync(fileName));
  if (sampleName !== null) await seedSample(database, sampleName);

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters) =>
      runUnlessFailing('write', () => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      runUnlessFailing('read', () => database.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => database.getFirstAsync(sql, parameters),
    withTransactionAsync: (task) => database.withTransactionAsync(task),
  };
}
