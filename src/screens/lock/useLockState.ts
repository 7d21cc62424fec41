import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { exceedsLockTimeout } from '../../domain/appLock';

interface LockState {
  isLocked: boolean;
  isForeground: boolean;
  unlockJournal: () => void;
}

/** Locks at launch, and on return from the background after the timeout. */
export function useLockState(lockEnabled: boolean): LockState {
  const [isLocked, setIsLocked] = useState(lockEnabled);
  const [appState, setAppState] = useState(AppState.currentState);
  const backgroundTimestampRef = useRef<number | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextState) => {
      setAppState(nextState);
      if (nextState === 'background') backgroundTimestampRef.current ??= Date.now();
      if (nextState !== 'active' || backgroundTimestampRef.current === null) return;

      const backgroundDurationMs = Date.now() - backgroundTimestampRef.current;
      if (lockEnabled && exceedsLockTimeout(backgroundDurationMs)) setIsLocked(true);
      backgroundTimestampRef.current = null;
    });
    return () => subscription.remove();
  }, [lockEnabled]);

  function unlockJournal(): void {
    // Android's passcode prompt backgrounds the app. That time must not lock the journal again.
    backgroundTimestampRef.current &&= Date.now();
    setIsLocked(false);
  }

  return {
    isLocked,
    isForeground: appState !== 'background' && appState !== 'inactive',
    unlockJournal,
  };
}
