import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { allowsPasscode } from '../domain/appLock';
import type { PromptResult } from '../services/Services';
import { useServices } from './useServices';

/** `noCredential` means that the device has no passcode, so nobody can be verified. */
type AuthenticationResult = 'success' | 'failure' | 'noCredential';

interface Authentication {
  authenticateRunner: (message: string) => Promise<AuthenticationResult>;
  failedAttemptCount: number;
}

export function useAuthentication(): Authentication {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);

  async function runPrompts(message: string): Promise<AuthenticationResult> {
    // An unknown level must neither open the journal nor withhold the passcode.
    const securityLevel = await biometrics.getSecurityLevel().catch(() => 'passcode' as const);
    if (securityLevel === 'none') return 'noCredential';

    const showPrompt = (isPasscodeAllowed: boolean): Promise<PromptResult> =>
      biometrics.showPrompt({
        message,
        cancelLabel: t('common.cancel'),
        allowsPasscode: isPasscodeAllowed,
      });
    const firstResult = await showPrompt(allowsPasscode(securityLevel, failedAttemptCount));
    const result = firstResult === 'unavailable' ? await showPrompt(true) : firstResult;
    return result === 'success' ? 'success' : 'failure';
  }

  async function authenticateRunner(message: string): Promise<AuthenticationResult> {
    const result = await runPrompts(message).catch(() => 'failure' as const);
    setFailedAttemptCount((count) => (result === 'failure' ? count + 1 : 0));
    return result;
  }

  return { authenticateRunner, failedAttemptCount };
}
