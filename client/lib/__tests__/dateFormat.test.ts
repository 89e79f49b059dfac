import { getDateFormat } from "@/lib/dateFormat";
import { setTimeZone, setUpTimeZone } from "@test/timeZone";

const US_24_HOUR = { languageTag: "en-US", uses24HourClock: true };
const TIMESTAMP = "2027-01-12T20:05:00.000Z";

setUpTimeZone("UTC");

it("follows the 24-hour setting over the locale's default", () => {
  expect(getDateFormat(US_24_HOUR).formatTime(TIMESTAMP)).toBe("20:05");
});

it("follows the 12-hour setting over the locale's default", () => {
  const settings = { languageTag: "en-GB", uses24HourClock: false };

  expect(getDateFormat(settings).formatTime(TIMESTAMP)).toMatch(/^8:05\spm$/);
});

it("formats the first hour of the day as 00", () => {
  const { formatTime } = getDateFormat(US_24_HOUR);

  expect(formatTime("2027-01-12T00:05:00.000Z")).toBe("00:05");
});

it.each([
  ["en-US", "Tuesday, January 12"],
  ["de-DE", "Dienstag, 12. Januar"],
])("formats a day in %s", (languageTag, expected) => {
  const { formatDay } = getDateFormat({ languageTag, uses24HourClock: true });

  expect(formatDay(TIMESTAMP)).toBe(expected);
});

it("returns the same formatters for equal settings", () => {
  expect(getDateFormat({ ...US_24_HOUR })).toBe(getDateFormat(US_24_HOUR));
});

it("follows a time zone change with a cached formatter", () => {
  const { formatDateTime } = getDateFormat(US_24_HOUR);

  setTimeZone("Pacific/Auckland");
  expect(formatDateTime(TIMESTAMP)).toBe("Jan 13, 2027, 09:05");

  setTimeZone("Pacific/Honolulu");
  expect(formatDateTime(TIMESTAMP)).toBe("Jan 12, 2027, 10:05");
});
