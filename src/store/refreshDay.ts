import { refreshActivePlan } from '../database/planRepository';
import { getToday } from '../domain/dates';
import { api, JOURNAL_TAGS } from './api';
import type { AppThunk } from './createStore';
import { setClock } from './uiSlice';

/** Applies the current date to the UI and to the active plan. */
export function refreshDay(): AppThunk {
  return async (dispatch, _getState, { connection }) => {
    dispatch(setClock({ today: getToday(), hour: new Date().getHours() }));
    try {
      const hasChanges = await connection.write(refreshActivePlan);
      if (hasChanges) dispatch(api.util.invalidateTags(JOURNAL_TAGS));
    } catch (error) {
      // A full disk must not prevent reading or exporting the journal. The next call retries.
      console.warn('refreshActivePlan failed', error);
    }
  };
}
