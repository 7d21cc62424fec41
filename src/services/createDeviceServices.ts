import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { deviceBiometrics } from './deviceBiometrics';
import { deviceFiles } from './deviceFiles';
import { IosDatePicker } from './IosDatePicker';
import { requestConfirmation } from './requestConfirmation';
import type { Services } from './Services';
import { setScreenPrivacy } from './setScreenPrivacy';

export function createDeviceServices(): Services {
  return {
    openDatabase: () => openDatabaseAsync('footnote.db'),
    requestConfirmation,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    biometrics: deviceBiometrics,
    files: deviceFiles,
    setScreenPrivacy,
  };
}
