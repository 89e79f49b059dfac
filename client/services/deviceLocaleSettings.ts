import { getCalendars, getLocales } from "expo-localization";

import type { LocaleSettings } from "./types";

export function getDeviceLocaleSettings(): LocaleSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
  };
}
