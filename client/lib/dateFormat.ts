import { millisecondsInMinute } from "date-fns/constants";

/** A `Date`, an ISO 8601 timestamp or epoch milliseconds. */
type DateInput = Date | string | number;
type Formatter = (date: DateInput) => string;

interface DateFormatSettings {
  languageTag: string;
  uses24HourClock: boolean;
}

export interface DateFormat {
  /** "08:00" or "8:00 AM" */
  formatTime: Formatter;
  /** "Jan 12" */
  formatShortDate: Formatter;
  /** "Jan 12, 2027" */
  formatDate: Formatter;
  /** "Jan 12, 2027, 08:00" */
  formatDateTime: Formatter;
  /** "Tue, Jan 12" */
  formatShortDay: Formatter;
  /** "Tuesday, January 12" */
  formatDay: Formatter;
  /** "January 2027" */
  formatMonth: Formatter;
  /** "Jan 2027" */
  formatShortMonthYear: Formatter;
  /** "Jan" */
  formatShortMonth: Formatter;
  /** "T" */
  formatWeekdayInitial: Formatter;
}

const dateFormatsBySettings = new Map<string, DateFormat>();

function createFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Formatter {
  let formatter: Intl.DateTimeFormat | undefined;
  return (input) => {
    // An Intl formatter keeps the time zone it was created in. Formatting the
    // local wall time as UTC keeps a cached one correct after a zone change.
    formatter ??= new Intl.DateTimeFormat(languageTag, {
      ...options,
      calendar: "gregory",
      timeZone: "UTC",
    });
    const date = new Date(input);
    return formatter.format(
      date.getTime() - date.getTimezoneOffset() * millisecondsInMinute,
    );
  };
}

function createDateFormat(settings: DateFormatSettings): DateFormat {
  const { languageTag, uses24HourClock } = settings;
  const time: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" };
  const shortDate = { month: "short", day: "numeric" } as const;
  const date = { ...shortDate, year: "numeric" } as const;
  const shortDay = { ...shortDate, weekday: "short" } as const;
  const day = { weekday: "long", month: "long", day: "numeric" } as const;
  const month = { month: "long", year: "numeric" } as const;
  return {
    formatTime: createFormatter(languageTag, time),
    formatShortDate: createFormatter(languageTag, shortDate),
    formatDate: createFormatter(languageTag, date),
    formatDateTime: createFormatter(languageTag, { ...date, ...time }),
    formatShortDay: createFormatter(languageTag, shortDay),
    formatDay: createFormatter(languageTag, day),
    formatMonth: createFormatter(languageTag, month),
    formatShortMonthYear: createFormatter(languageTag, {
      ...month,
      month: "short",
    }),
    formatShortMonth: createFormatter(languageTag, { month: "short" }),
    formatWeekdayInitial: createFormatter(languageTag, { weekday: "narrow" }),
  };
}

/** Returns the formatters for `settings`; equal settings return the same object. */
export function getDateFormat(settings: DateFormatSettings): DateFormat {
  const key = `${settings.languageTag}:${settings.uses24HourClock}`;
  const dateFormat =
    dateFormatsBySettings.get(key) ?? createDateFormat(settings);
  dateFormatsBySettings.set(key, dateFormat);
  return dateFormat;
}
