import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Preferences } from '../domain/settings';
import type { Region } from './formatters';
import { resolveLanguage, type Language } from './languages';

export function getDeviceLanguage(): Language {
  return resolveLanguage(...getLocales().map((locale) => locale.languageTag));
}

export function getDeviceRegion(): Region {
  return {
    regionCode: getLocales()[0].regionCode,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}

/** Returns the preferences of a first launch. */
export function getDevicePreferences(): Preferences {
  const { measurementSystem } = getLocales()[0];
  return {
    distanceUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
    weightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
    weekStart: getCalendars()[0].firstWeekday === Weekday.SUNDAY ? 7 : 1,
    language: getDeviceLanguage(),
    lockEnabled: false,
  };
}
