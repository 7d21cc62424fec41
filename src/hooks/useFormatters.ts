import { createSelector } from '@reduxjs/toolkit';

import { getDeviceRegion } from '../i18n/deviceLocale';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { resolveLanguage } from '../i18n/languages';
import type { RootState } from '../store/createStore';
import { useAppSelector } from './useAppStore';

const selectFormatters = createSelector(
  [(state: RootState) => state.settings, (state: RootState) => state.ui.today],
  ({ language, distanceUnit, weightUnit }, today) =>
    createFormatters({
      ...getDeviceRegion(),
      language: resolveLanguage(language),
      distanceUnit,
      weightUnit,
      today,
    }),
);

/** Returns formatters for the runner's units, language and region. */
export function useFormatters(): Formatters {
  return useAppSelector(selectFormatters);
}
