import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
export async function setScreenPrivacy(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  // The library skips a repeated request, which would leave a recreated activity unprotected.
  await allowScreenCaptureAsync();
  if (isEnabled) await preventScreenCaptureAsync();
}
