import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getToday, type LocalDate, type YearMonth } from '../domain/dates';
import type { Run } from '../domain/run';

export const STATS_DAY_COUNTS = [7, 30] as const;

export type StatsDayCount = (typeof STATS_DAY_COUNTS)[number];

export interface Toast {
  kind: 'success' | 'error';
  message: string;
  /** Further lines, such as a goal that the saved run achieved. */
  details?: string[];
  /** The deleted run that the Undo action restores. */
  undoRun?: Run;
}

interface UiState {
  today: LocalDate;
  /** The hour of the last launch, foreground transition or midnight, from 0 to 23. */
  hour: number;
  statsDayCount: StatsDayCount;
  logMonth: YearMonth | null;
  toast: Toast | null;
  /** Increments with each toast, to distinguish consecutive toasts with equal text. */
  toastId: number;
}

function createInitialState(): UiState {
  return {
    today: getToday(),
    hour: new Date().getHours(),
    statsDayCount: 7,
    logMonth: null,
    toast: null,
    toastId: 0,
  };
}

export const uiSlice = createSlice({
  name: 'ui',
  initialState: createInitialState,
  reducers: {
    setClock: (state, action: PayloadAction<Pick<UiState, 'today' | 'hour'>>) => {
      state.today = action.payload.today;
      state.hour = action.payload.hour;
    },
    setStatsDayCount: (state, action: PayloadAction<StatsDayCount>) => {
      state.statsDayCount = action.payload;
    },
    setLogMonth: (state, action: PayloadAction<YearMonth | null>) => {
      state.logMonth = action.payload;
    },
    /** Removes a filter that hides the given month. */
    revealLogMonth: (state, action: PayloadAction<YearMonth>) => {
      if (state.logMonth !== action.payload) state.logMonth = null;
    },
    showToast: (state, action: PayloadAction<Toast>) => {
      state.toast = action.payload;
      state.toastId += 1;
    },
    /** On iOS, a remount places the toast above a modal that opened after it. */
    remountToast: (state) => {
      state.toastId += 1;
    },
    hideToast: (state) => {
      state.toast = null;
    },
  },
});

export const {
  setClock,
  setStatsDayCount,
  setLogMonth,
  revealLogMonth,
  showToast,
  remountToast,
  hideToast,
} = uiSlice.actions;
