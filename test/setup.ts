import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { setClock, TODAY } from './clock';
import { setDeviceLocale } from './deviceLocale';

/** react-native-draggable-flatlist causes this development warning when its order changes. */
const KNOWN_WARNING = 'InteractionManager has been deprecated';

let consoleMessages: string[] = [];

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  setClock(TODAY);
  setDeviceLocale();
  await AsyncStorage.clear();

  consoleMessages = [];
  for (const level of ['error', 'warn'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleMessages.filter((message) => !message.startsWith(KNOWN_WARNING))).toEqual([]);
});
