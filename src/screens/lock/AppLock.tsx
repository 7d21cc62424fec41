import { useEffect, useMemo, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { layout } from '../../components/layoutStyles';
import { useAppSelector } from '../../hooks/useAppStore';
import { CoveredContext } from '../../hooks/useIsCovered';
import { ServicesContext, useServices } from '../../hooks/useServices';
import type { Services } from '../../services/Services';
import { LockScreen } from './LockScreen';
import { useLockState } from './useLockState';

/** A system dialog stays above the lock screen, so its answer is ignored while locked. */
function useGuardedServices(isLocked: boolean): Services {
  const services = useServices();
  const isLockedRef = useRef(isLocked);
  useEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);

  return useMemo(
    () => ({
      ...services,
      requestConfirmation: async (request) =>
        (await services.requestConfirmation(request)) && !isLockedRef.current,
    }),
    [services],
  );
}

/** Mounted after any open modal, and therefore presented above it. */
function TopmostLayer({ children }: PropsWithChildren): ReactNode {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

/** Covers the journal while it is locked or out of the foreground. `children` stay mounted. */
export function AppLock({ children }: PropsWithChildren): ReactNode {
  const lockEnabled = useAppSelector((state) => state.settings.lockEnabled);
  const { isLocked, isForeground, unlockJournal } = useLockState(lockEnabled);
  const services = useGuardedServices(isLocked);
  const isCovered = isLocked || (lockEnabled && !isForeground);

  useEffect(() => {
    services.setScreenPrivacy(lockEnabled).catch((error: unknown) => {
      console.warn('setScreenPrivacy failed', error);
    });
  }, [lockEnabled, services]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <CoveredContext value={isCovered}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[layout.fill, isCovered && styles.covered]}
      >
        <ServicesContext value={services}>{children}</ServicesContext>
      </View>
      {isCovered && (
        <TopmostLayer>
          <LockScreen isLocked={isLocked} isForeground={isForeground} onUnlock={unlockJournal} />
        </TopmostLayer>
      )}
    </CoveredContext>
  );
}

const styles = StyleSheet.create({
  covered: { opacity: 0, pointerEvents: 'none' },
});
