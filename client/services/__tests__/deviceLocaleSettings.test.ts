import { createFakeAppState } from "@test/fakes/fakeAppState";

import {
  createCachedLocaleReader,
  getDeviceLocaleSettings,
} from "../deviceLocaleSettings";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-NZ", regionCode: "NZ" }],
  getCalendars: () => [
    {
      uses24hourClock: false,
      firstWeekday: jest.requireActual("expo-localization").Weekday.MONDAY,
    },
  ],
}));

it("reports the device's locale, with Monday as weekday 1", () => {
  expect(getDeviceLocaleSettings()).toEqual({
    languageTag: "en-NZ",
    regionCode: "NZ",
    uses24HourClock: false,
    firstWeekday: 1,
  });
});

it("caches the settings until the app changes state", () => {
  const appState = createFakeAppState();
  const readSettings = createCachedLocaleReader(appState);
  const settings = readSettings();
  expect(readSettings()).toBe(settings);

  appState.setIsForeground(false);

  expect(readSettings()).not.toBe(settings);
});
