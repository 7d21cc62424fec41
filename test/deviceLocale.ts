import { getCalendars, getLocales, Weekday } from 'expo-localization';

const DEFAULT_LOCALE = {
  languageTag: 'en-IE',
  regionCode: 'IE',
  measurementSystem: 'metric',
  uses24hourClock: true,
  firstWeekday: Weekday.MONDAY,
};

export function setDeviceLocale(overrides = {}) {
  const locale = { ...DEFAULT_LOCALE, ...overrides };
  jest.mocked(getLocales).mockReturnValue([locale]);
  jest.mocked(getCalendars).mockReturnValue([locale]);
}
