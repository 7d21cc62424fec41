import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupError, type Backup } from '../../domain/backup';
import { readBackupFile } from '../../domain/backupParser';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useServices } from '../../hooks/useServices';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { resolveLanguage } from '../../i18n/languages';
import {
  createCsvExport,
  createJsonExport,
  importJournal,
  useLazyGetJournalCountsQuery,
} from '../../store/backupApi';
import { describeBackupError } from './describeBackupError';

export type BackupOperation = 'exportJson' | 'exportCsv' | 'importJson';

interface BackupActions {
  runOperation: (operation: BackupOperation) => Promise<void>;
  pendingOperation: BackupOperation | null;
  failure: { title: string; message: string } | null;
}

export function useBackupActions(): BackupActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const requestConfirmation = useConfirmation();
  const showSuccess = useSuccessToast();
  const [getJournalCounts] = useLazyGetJournalCountsQuery();
  const [lastOperation, setLastOperation] = useState<BackupOperation | null>(null);
  const [error, setError] = useState<unknown>(null);
  const { runAction, isPending } = useAsyncAction(setError);

  async function confirmReplacement(backup: Backup): Promise<boolean> {
    const { runCount } = await getJournalCounts().unwrap();
    return requestConfirmation({
      title: t('backup.replaceTitle', { count: runCount, importedCount: backup.runs.length }),
      message: t('backup.replaceMessage'),
      confirmLabel: t('backup.replace'),
    });
  }

  async function importJson(): Promise<void> {
    const file = await files.pickFile();
    if (file === null) return;
    const backup = await readBackupFile(file);
    if (!(await confirmReplacement(backup))) return;
    await dispatch(importJournal(backup));
    showSuccess(t('backup.restored', { lng: resolveLanguage(backup.settings.language) }));
  }

  const operations: Record<BackupOperation, () => Promise<void>> = {
    exportJson: async () => files.shareFile(await dispatch(createJsonExport())),
    exportCsv: async () => files.shareFile(await dispatch(createCsvExport())),
    importJson,
  };

  function describeFailure(): BackupActions['failure'] {
    if (error === null) return null;
    if (error instanceof BackupError) {
      return {
        title: t('backup.invalidFile'),
        message: `${describeBackupError(error, t)} ${t('backup.nothingChanged')}`,
      };
    }
    return {
      title: t(lastOperation === 'importJson' ? 'backup.importFailed' : 'backup.exportFailed'),
      message: t('backup.failureMessage'),
    };
  }

  return {
    runOperation: (operation) =>
      runAction(() => {
        setLastOperation(operation);
        setError(null);
        return operations[operation]();
      }),
    pendingOperation: isPending ? lastOperation : null,
    failure: describeFailure(),
  };
}
