import { z } from 'zod';

import { getCurrentTimestamp } from './dates';
import { timestampSchema } from './fieldSchemas';
import { gearSchema } from './gear';
import { goalSchema } from './goal';
import { planSchema } from './plan';
import { planDaySchema } from './planDay';
import { runSchema } from './run';
import { settingsSchema } from './settings';
import { weightEntrySchema } from './weight';

export const BACKUP_APP = 'footnote';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 50;

export const backupSchema = z.object({
  app: z.literal(BACKUP_APP),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  runs: z.array(runSchema),
  gear: z.array(gearSchema),
  weightEntries: z.array(weightEntrySchema),
  plans: z.array(planSchema),
  planDays: z.array(planDaySchema),
  goals: z.array(goalSchema),
  settings: settingsSchema,
});

export type Backup = z.infer<typeof backupSchema>;

/** Every stored record. */
export type Journal = Omit<Backup, 'app' | 'version' | 'exportedAt'>;

export type BackupErrorCode =
  | 'tooLarge'
  | 'unreadable'
  | 'notUtf8'
  | 'notJson'
  | 'otherApp'
  | 'newerVersion'
  | 'invalidRecord'
  | 'missingField'
  | 'invalidField'
  | 'outOfRange'
  | 'duplicate'
  | 'danglingLink'
  | 'contradictoryLink'
  | 'twoActivePlans'
  | 'twoDefaultShoes';

/** The reason that a file is refused. `path` locates the value, as in `['runs', 11, 'feel']`. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly path: PropertyKey[];

  constructor(code: BackupErrorCode, path: PropertyKey[] = []) {
    super(`backup validation failed with ${code} at /${path.join('/')}`);
    this.code = code;
    this.path = path;
  }
}

/** The schema drops joined and aggregated columns, so each record has only its documented keys. */
export function serializeBackup(journal: Journal): string {
  const header = { app: BACKUP_APP, version: BACKUP_VERSION, exportedAt: getCurrentTimestamp() };
  return JSON.stringify(backupSchema.parse({ ...header, ...journal }));
}
