import { listGearUsage } from '../database/gearRepository';
import {
  getJournalCounts,
  readJournal,
  replaceJournal,
  type JournalCounts,
} from '../database/journalRepository';
import { listAllRuns } from '../database/runRepository';
import { serializeBackup, type Journal } from '../domain/backup';
import { getToday } from '../domain/dates';
import { serializeRunsCsv } from '../domain/runsCsv';
import type { ExportFile } from '../services/Services';
import { api, defineRead, JOURNAL_TAGS } from './api';
import type { AppThunk } from './createStore';
import { setPreferences } from './settingsSlice';
import { hideToast, setLogMonth } from './uiSlice';

export const backupApi = api.injectEndpoints({
  endpoints: (build) => ({
    getJournalCounts: build.query<JournalCounts, void>(defineRead(getJournalCounts)),
  }),
});

export const { useGetJournalCountsQuery, useLazyGetJournalCountsQuery } = backupApi;

// Export and import are thunks, so that a whole journal never enters the query cache.

export function createJsonExport(): AppThunk<ExportFile> {
  return async (_dispatch, _getState, { connection }) => ({
    name: `footnote-backup-${getToday()}.json`,
    mimeType: 'application/json',
    text: serializeBackup(await connection.read(readJournal)),
  });
}

export function createCsvExport(): AppThunk<ExportFile> {
  return async (_dispatch, getState, { connection }) => {
    const { runs, gear } = await connection.read(async (database) => ({
      runs: await listAllRuns(database),
      gear: await listGearUsage(database),
    }));
    return {
      name: `footnote-runs-${getToday()}.csv`,
      mimeType: 'text/csv',
      text: serializeRunsCsv(runs, gear, getState().settings.distanceUnit),
    };
  };
}

export function importJournal(journal: Journal): AppThunk {
  return async (dispatch, _getState, { connection }) => {
    // A pending undo would insert a run of the replaced journal.
    dispatch(hideToast());
    const settings = await connection.write((database) => replaceJournal(database, journal));
    dispatch(setPreferences(settings));
    dispatch(setLogMonth(null));
    dispatch(api.util.invalidateTags(JOURNAL_TAGS));
  };
}
