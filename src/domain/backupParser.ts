import { z } from 'zod';

import {
  BACKUP_APP,
  BACKUP_VERSION,
  BackupError,
  backupSchema,
  MAX_BACKUP_SIZE_MB,
  type Backup,
  type BackupErrorCode,
} from './backup';
import { assertJournalIntegrity } from './journalIntegrity';
import type { Run } from './run';
import { toStartTime } from './startTime';

export interface BackupFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1024 * 1024;

const appSchema = z.object({ app: z.literal(BACKUP_APP) });
const newerVersionSchema = z.object({ version: z.number().gt(BACKUP_VERSION) });

async function runStep<Result>(
  failureCode: BackupErrorCode,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch {
    throw new BackupError(failureCode);
  }
}

function getErrorCode(issue: z.core.$ZodIssue): BackupErrorCode {
  if (typeof issue.path.at(-1) === 'number') return 'invalidRecord';
  if (issue.code === 'too_small' || issue.code === 'too_big') return 'outOfRange';
  return issue.input === undefined || issue.input === null ? 'missingField' : 'invalidField';
}

function applyDeviceOffset(run: Run): Run {
  return run.startedAt.endsWith('Z') ? { ...run, startedAt: toStartTime(run.startedAt) } : run;
}

/** Validates parsed JSON. Throws a `BackupError` for the first violation. */
export function validateBackup(json: unknown): Backup {
  if (!appSchema.safeParse(json).success) throw new BackupError('otherApp');
  if (newerVersionSchema.safeParse(json).success) throw new BackupError('newerVersion');

  const { data: backup, error } = backupSchema.safeParse(json, { reportInput: true });
  if (error) {
    const [issue] = error.issues as [z.core.$ZodIssue];
    throw new BackupError(getErrorCode(issue), issue.path);
  }
  assertJournalIntegrity(backup);
  return { ...backup, runs: backup.runs.map(applyDeviceOffset) };
}

/** Rejects with a `BackupError` that names the cause. */
export async function readBackupFile(file: BackupFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) throw new BackupError('tooLarge');

  const bytes = await runStep('unreadable', file.readBytes);
  // TextDecoder also removes a byte-order mark.
  const text = await runStep('notUtf8', () =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  );
  return validateBackup(await runStep('notJson', (): unknown => JSON.parse(text)));
}
