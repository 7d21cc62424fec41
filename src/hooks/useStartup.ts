import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { openConnection } from '../database/connection';
import { getDevicePreferences } from '../i18n/deviceLocale';
import type { Services } from '../services/Services';
import { createStore, type AppStore } from '../store/createStore';
import { useServices } from './useServices';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; error: unknown };

async function startApp(services: Services): Promise<AppStore> {
  try {
    services.files.deleteCachedFiles();
  } catch (error) {
    // The journal must open regardless. The next launch retries.
    console.warn('deleteCachedFiles failed', error);
  }
  const connection = await openConnection(await services.openDatabase());
  return createStore({
    connection,
    storage: AsyncStorage,
    defaultPreferences: getDevicePreferences(),
  });
}

/** Opens the database and creates the store. */
export function useStartup(): { state: StartupState; retryStartup: () => void } {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    startApp(services).then(
      (store) => setState({ status: 'ready', store }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [services, state.status]);

  return { state, retryStartup: () => setState({ status: 'loading' }) };
}
