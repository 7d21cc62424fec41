import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { deviceBiometrics } from './deviceBiometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const request = { message: 'Unlock', cancelLabel: 'Cancel', allowsPasscode: false };

test.each([
  [0, 'none'],
  [1, 'passcode'],
  [2, 'biometric'],
  [3, 'biometric'],
])('enrolled level %i is %s', async (level, expectedLevel) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await deviceBiometrics.getSecurityLevel()).toBe(expectedLevel);
});

test.each([
  [undefined, 'success'],
  ['user_cancel', 'failure'],
  ['authentication_failed', 'failure'],
  ['lockout', 'unavailable'],
  ['not_enrolled', 'unavailable'],
])('the prompt error %s gives %s', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: error === undefined, error });
  expect(await deviceBiometrics.showPrompt(request)).toBe(expectedResult);
});

test.each([
  [false, true],
  [true, false],
])(
  'allowsPasscode %s sets disableDeviceFallback to %s',
  async (allowsPasscode, disableDeviceFallback) => {
    authenticateAsync.mockResolvedValue({ success: true });
    await deviceBiometrics.showPrompt({ ...request, allowsPasscode });
    expect(authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback, cancelLabel: 'Cancel' }),
    );
  },
);
