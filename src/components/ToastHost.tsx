import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useIsCovered } from '../hooks/useIsCovered';
import { hideToast, type Toast } from '../store/uiSlice';
import { ToastCard } from './ToastCard';

const BRIEF_TIMEOUT_MS = 2500;
const EXTENDED_TIMEOUT_MS = 7000;

function getTimeout({ kind, details = [], undoRun }: Toast): number {
  const isBrief = kind === 'success' && details.length === 0 && !undoRun;
  return isBrief ? BRIEF_TIMEOUT_MS : EXTENDED_TIMEOUT_MS;
}

/** Shows the current toast above every screen until it times out. */
export function ToastHost(): ReactNode {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.ui.toast);
  const toastId = useAppSelector((state) => state.ui.toastId);
  const isCovered = useIsCovered();

  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(() => dispatch(hideToast()), getTimeout(toast));
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (toast === null || isCovered) return null;
  if (Platform.OS !== 'ios') return <ToastCard key={toastId} toast={toast} />;
  // On iOS, native modals are presented above the root view.
  return (
    <FullWindowOverlay key={toastId} unstable_accessibilityContainerViewIsModal={false}>
      <ToastCard toast={toast} />
    </FullWindowOverlay>
  );
}
