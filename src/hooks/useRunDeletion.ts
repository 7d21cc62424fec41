import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteRunMutation } from '../store/runsApi';
import { showToast } from '../store/uiSlice';
import { useAppDispatch } from './useAppStore';

/** Returns a function that deletes a run and shows the undo toast. */
export function useRunDeletion(): (runId: string) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteRun] = useDeleteRunMutation();

  return useCallback(
    async (runId) => {
      const undoRun = await deleteRun(runId).unwrap();
      if (undoRun) dispatch(showToast({ kind: 'success', message: t('run.deleted'), undoRun }));
    },
    [deleteRun, dispatch, t],
  );
}
