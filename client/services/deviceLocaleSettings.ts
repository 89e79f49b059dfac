import { getCalendars, getLocales } from "expo-localization";

import type { AppStateMonitor, LocaleSettings } from "./types";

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

/** Every list row reads the settings, which change only while the app is in the background. */
export function createCachedLocaleReader(
  appState: AppStateMonitor,
): () => LocaleSettings {
  let settings: LocaleSettings | null = null;
  appState.subscribe(() => {
    settings = null;
  });
  return () => (settings ??= getDeviceLocaleSettings());
}
