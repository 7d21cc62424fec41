import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { setClock, TODAY } from './clock';
import { setDeviceLocale } from './deviceLocale';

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
  expect(consoleMessages).toEqual([]);
});
