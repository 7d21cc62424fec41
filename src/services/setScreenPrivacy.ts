import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
export function setScreenPrivacy(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
