import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { updateSettings } from '../database/settingsRepository';
import type { Preferences } from '../domain/settings';
import type { AppThunk } from './createStore';

/** Replaced by the SQLite settings row before the first screen renders. */
const initialState: Preferences = {
  distanceUnit: 'km',
  weightUnit: 'kg',
  weekStart: 1,
  language: 'en',
  lockEnabled: false,
};

/** The working copy of the settings row, which is the source of truth. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setPreferences: (_state, action: PayloadAction<Preferences>) => {
      const { distanceUnit, weightUnit, weekStart, language, lockEnabled } = action.payload;
      return { distanceUnit, weightUnit, weekStart, language, lockEnabled };
    },
  },
});

export const { setPreferences } = settingsSlice.actions;

export function savePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, _getState, { connection }) => {
    const settings = await connection.write((database) => updateSettings(database, changes));
    dispatch(setPreferences(settings));
  };
}
