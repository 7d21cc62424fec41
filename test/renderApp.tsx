import { render, screen } from '@testing-library/react-native';
import { AppState, View, type AppStateStatus } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import type { JournalFields } from '../dev/sample/builders';
import { App } from '../src/App';
import { createTestDatabase } from './createTestDatabase';
import { createFakeServices, type FakeServices } from './fakeServices';
import { performAction } from './runnerActions';

setUpTests();

// The dropdown opens only after this native measurement calls back.
View.prototype.measureInWindow = (callback) => callback(0, 100, 200, 44);

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export function setAppState(state: AppStateStatus) {
  return performAction(() => appStateListeners.forEach((listener) => listener(state)));
}

export async function launchApp(services: FakeServices) {
  render(<App services={services} />);
  await performAction();
}

export async function relaunchApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

/** Renders the whole app on real SQLite. `configureServices` runs before the launch. */
export async function renderApp(
  journal: JournalFields = {},
  configureServices?: (services: FakeServices) => void,
) {
  const database = await createTestDatabase(journal);
  const services = createFakeServices(database);
  configureServices?.(services);
  await launchApp(services);
  return { database, services };
}
