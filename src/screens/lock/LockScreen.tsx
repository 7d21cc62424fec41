import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { layout } from '../../components/layoutStyles';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { allowsPasscode } from '../../domain/appLock';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAuthentication } from '../../hooks/useAuthentication';
import { showToast } from '../../store/uiSlice';

interface LockScreenProps {
  /** False while the screen only hides the journal in the app switcher. */
  isLocked: boolean;
  isForeground: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isLocked, isForeground, onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { authenticateRunner, failedAttemptCount } = useAuthentication();
  const { runAction } = useAsyncAction();
  const hasPromptedRef = useRef(false);
  const offersPasscode = allowsPasscode('biometric', failedAttemptCount);

  async function requestUnlock(): Promise<void> {
    const result = await authenticateRunner(t('lock.prompt'));
    if (result === 'failure') return;
    onUnlock();
    if (result === 'noCredential') {
      dispatch(
        showToast({
          kind: 'error',
          message: t('lock.noCredentialTitle'),
          details: [t('lock.noCredentialMessage')],
        }),
      );
    }
  }

  // The prompt itself changes the app state, so only the first one is automatic.
  const showInitialPrompt = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void runAction(requestUnlock);
  });
  useEffect(() => {
    if (isLocked && isForeground) showInitialPrompt();
  }, [isLocked, isForeground]);

  return (
    <Screen
      footer={
        isLocked && (
          <Button
            icon={offersPasscode ? 'keypad' : 'finger-print'}
            label={t(offersPasscode ? 'lock.unlockWithPasscode' : 'lock.unlock')}
            onPress={() => runAction(requestUnlock)}
          />
        )
      }
    >
      <View style={[layout.centeredStack, styles.content]}>
        <Logo size={96} />
        <AppText role="heading" variant="title">
          {t('common.appName')}
        </AppText>
        {isLocked && <Caption align="center">{t('lock.locked')}</Caption>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
