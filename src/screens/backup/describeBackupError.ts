import type { TFunction } from 'i18next';

import { MAX_BACKUP_SIZE_MB, type BackupError } from '../../domain/backup';
import type en from '../../i18n/locales/en.json';

type RecordKey = keyof typeof en.backup.records;
type FieldKey = keyof typeof en.backup.fields;

/** Names the cause in the runner's words, such as "Run 12 has no distance." */
export function describeBackupError({ code, path }: BackupError, t: TFunction): string {
  const [collection, index] = path;
  // A test checks that every key of the backup schema has a translation.
  const recordKey = (path.length > 1 ? collection : 'file') as RecordKey;
  const fieldKey = path.filter((key) => typeof key === 'string').at(-1) as FieldKey | undefined;

  return t(`backup.causes.${code}`, {
    record: t(`backup.records.${recordKey}`, { number: Number(index) + 1 }),
    field: fieldKey && t(`backup.fields.${fieldKey}`),
    maxSize: MAX_BACKUP_SIZE_MB,
  });
}
