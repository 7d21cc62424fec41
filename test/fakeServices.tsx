import { View } from 'react-native';

import type { DatePickerProps } from '../src/services/Services';
import type { MemoryDatabase } from './MemoryDatabase';

function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

export function createBackupFile(text: string) {
  const bytes = new Uint8Array(Buffer.from(text));
  return { sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** By default the runner confirms every dialog and passes every biometric prompt. */
export function createFakeServices(database: MemoryDatabase) {
  return {
    openDatabase: jest.fn().mockResolvedValue(database),
    requestConfirmation: jest.fn().mockResolvedValue(true),
    DatePicker: FakeDatePicker,
    biometrics: {
      getSecurityLevel: jest.fn().mockResolvedValue('biometric'),
      showPrompt: jest.fn().mockResolvedValue('success'),
    },
    files: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
      deleteCachedFiles: jest.fn(),
    },
    setScreenPrivacy: jest.fn().mockResolvedValue(undefined),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
