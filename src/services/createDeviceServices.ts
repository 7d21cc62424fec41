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
    // A retry or a recreated Android activity opens the file again. A shared connection would be
    // closed as soon as the earlier JavaScript object is garbage collected.
    openDatabase: () => openDatabaseAsync('footnote.db', { useNewConnection: true }),
    requestConfirmation,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    biometrics: deviceBiometrics,
    files: deviceFiles,
    setScreenPrivacy,
  };
}
