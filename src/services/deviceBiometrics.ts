import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel as EnrolledLevel,
} from 'expo-local-authentication';

import type { SecurityLevel } from '../domain/appLock';
import type { BiometricsService, PromptRequest, PromptResult } from './Services';

const UNAVAILABLE_ERRORS = [
  'lockout',
  'not_enrolled',
  'not_available',
  'missing_usage_description',
];

async function getSecurityLevel(): Promise<SecurityLevel> {
  const level = await getEnrolledLevelAsync();
  if (level === EnrolledLevel.NONE) return 'none';
  return level === EnrolledLevel.SECRET ? 'passcode' : 'biometric';
}

async function showPrompt(request: PromptRequest): Promise<PromptResult> {
  const result = await authenticateAsync({
    promptMessage: request.message,
    cancelLabel: request.cancelLabel,
    disableDeviceFallback: !request.allowsPasscode,
    // An empty label hides the iOS fallback button, which has no effect without a passcode.
    fallbackLabel: request.allowsPasscode ? undefined : '',
  });
  if (result.success) return 'success';
  return UNAVAILABLE_ERRORS.includes(result.error) ? 'unavailable' : 'failure';
}

export const deviceBiometrics: BiometricsService = { getSecurityLevel, showPrompt };
