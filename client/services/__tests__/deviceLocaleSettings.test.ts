import { getDeviceLocaleSettings } from "../deviceLocaleSettings";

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
