import { createSelector } from '@reduxjs/toolkit';

import type { Calendar } from '../domain/dates';
import type { RootState } from '../store/createStore';
import { useAppSelector } from './useAppStore';

const selectCalendar = createSelector(
  [(state: RootState) => state.ui.today, (state: RootState) => state.settings.weekStart],
  (today, weekStart) => ({ today, weekStart }),
);

export function useCalendar(): Calendar {
  return useAppSelector(selectCalendar);
}
