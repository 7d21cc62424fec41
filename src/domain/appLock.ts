/** The strongest credential that is set up on the device. */
export type SecurityLevel = 'none' | 'passcode' | 'biometric';

const LOCK_TIMEOUT_MS = 60_000;
const MAX_BIOMETRIC_ATTEMPT_COUNT = 3;

/** A negative duration means that the clock was set back, which must not bypass the lock. */
export function exceedsLockTimeout(backgroundDurationMs: number): boolean {
  return backgroundDurationMs >= LOCK_TIMEOUT_MS || backgroundDurationMs < 0;
}

export function allowsPasscode(securityLevel: SecurityLevel, failedAttemptCount: number): boolean {
  return securityLevel !== 'biometric' || failedAttemptCount >= MAX_BIOMETRIC_ATTEMPT_COUNT;
}
