import { getCalendars, getLocales } from 'expo-localization';

/** Each method reads the current system setting, which can change while the app runs. */
export interface DeviceLocale {
  /** BCP 47 tags, in the user's order of preference. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2 code. */
  getRegion(): string | null;
  /** IANA time zone name. */
  getTimeZone(): string;
  /** 0 is Sunday and 6 is Saturday. */
  getFirstWeekday(): number | null;
  uses24HourClock(): boolean | null;
}

export const phoneLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getRegion: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getFirstWeekday() {
    const { firstWeekday } = getCalendars()[0];
    return firstWeekday === null ? null : firstWeekday - 1;
  },
  uses24HourClock: () => getCalendars()[0].uses24hourClock,
};
