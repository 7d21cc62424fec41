import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../store/uiSlice';
import { useAppDispatch } from './useAppStore';

export interface AsyncAction {
  /** Ignores the call while another action is pending, so a double tap acts once. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
  isPending: boolean;
}

/** Runs one action at a time. A rejection calls `onError`, or shows an error toast without it. */
export function useAsyncAction(onError?: (error: unknown) => void): AsyncAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const runAction = useCallback(
    async (action: () => Promise<unknown>) => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      setIsPending(true);
      try {
        await action();
      } catch (error) {
        if (onError) onError(error);
        else dispatch(showToast({ kind: 'error', message: t('errors.actionFailed') }));
      } finally {
        isPendingRef.current = false;
        setIsPending(false);
      }
    },
    [dispatch, onError, t],
  );

  return { runAction, isPending };
}
