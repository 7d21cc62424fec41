import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { layout } from '../../components/layoutStyles';
import { useAppSelector } from '../../hooks/useAppStore';
import { CoveredContext } from '../../hooks/useIsCovered';
import { ServicesContext } from '../../hooks/useServices';
import { LockScreen } from './LockScreen';
import { useGuardedServices } from './useGuardedServices';
import { useLockState } from './useLockState';

/** Appears above every modal that is open when it mounts. */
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
  const isCovered = isLocked || (lockEnabled && !isForeground);
  const services = useGuardedServices(isCovered);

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
        <TopmostLayer key={String(isLocked)}>
          <LockScreen isLocked={isLocked} isForeground={isForeground} onUnlock={unlockJournal} />
        </TopmostLayer>
      )}
    </CoveredContext>
  );
}

const styles = StyleSheet.create({
  covered: { opacity: 0, pointerEvents: 'none' },
});
