import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Storage } from 'redux-persist';

import type { Connection } from '../database/connection';
import { initializeSettings } from '../database/settingsRepository';
import type { Preferences } from '../domain/settings';
import { api, type StoreDependencies } from './api';
import { refreshDay } from './refreshDay';
import { setPreferences, settingsSlice } from './settingsSlice';
import { uiSlice } from './uiSlice';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
  ui: ReturnType<typeof uiSlice.reducer>;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  StoreDependencies,
  UnknownAction
>;

interface StoreOptions {
  connection: Connection;
  storage: Storage;
  /** Applied only when the database has no settings row. */
  defaultPreferences: Preferences;
}

/** Resolves when the store is ready for the first screen. */
export async function createStore({
  connection,
  storage,
  defaultPreferences,
}: StoreOptions): Promise<AppStore> {
  const store = configureStore({
    reducer: combineReducers({
      api: api.reducer,
      settings: persistReducer({ key: 'settings', storage }, settingsSlice.reducer),
      ui: persistReducer({ key: 'ui', storage, whitelist: ['statsDayCount'] }, uiSlice.reducer),
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { connection } },
        // Both development checks traverse the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  const settings = await connection.write((database) =>
    initializeSettings(database, defaultPreferences),
  );
  store.dispatch(setPreferences(settings));
  await store.dispatch(refreshDay());
  return store;
}
