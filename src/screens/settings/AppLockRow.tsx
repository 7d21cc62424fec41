import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { SwitchRow } from '../../components/form/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useServices } from '../../hooks/useServices';
import { savePreferences } from '../../store/settingsSlice';

/** Undefined until known. Checked again on return from the system's settings. */
function useHasBiometrics(): boolean | undefined {
  const { biometrics } = useServices();
  const [hasBiometrics, setHasBiometrics] = useState<boolean>();

  useEffect(() => {
    function checkSecurityLevel(): void {
      biometrics.getSecurityLevel().then(
        (securityLevel) => setHasBiometrics(securityLevel === 'biometric'),
        () => setHasBiometrics(false),
      );
    }

    checkSecurityLevel();
    const subscription = AppState.addEventListener('change', checkSecurityLevel);
    return () => subscription.remove();
  }, [biometrics]);

  return hasBiometrics;
}

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lockEnabled = useAppSelector((state) => state.settings.lockEnabled);
  const hasBiometrics = useHasBiometrics();
  const { authenticateRunner } = useAuthentication();
  const { runAction } = useAsyncAction();

  async function toggleLock(): Promise<void> {
    const result = await authenticateRunner(
      t(lockEnabled ? 'lock.disablePrompt' : 'lock.enablePrompt'),
    );
    const isAllowed = result === 'success' || (result === 'noCredential' && lockEnabled);
    if (isAllowed) await dispatch(savePreferences({ lockEnabled: !lockEnabled }));
  }

  return (
    <SwitchRow
      label={t('lock.title')}
      hint={t(!lockEnabled && hasBiometrics === false ? 'lock.unavailable' : 'lock.hint')}
      value={lockEnabled}
      isDisabled={!lockEnabled && !hasBiometrics}
      onChange={() => runAction(toggleLock)}
    />
  );
}
