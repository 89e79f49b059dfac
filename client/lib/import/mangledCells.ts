import { createAliasLookup } from "./aliasLookup";
import type { ImportField, RowValues } from "./importFields";
import type { ProblemReporter } from "./importProblems";

// Excel reads the suture size 3-0 or 3/0 as 1 March 2000, and shows it in the user's locale.
const findMonth = createAliasLookup([
  [1, "jan, january, janv, ene"],
  [2, "feb, february, févr"],
  [3, "mar, march, mars, märz, mrz"],
  [4, "apr, april, avr, abr"],
  [5, "may, mai"],
  [6, "jun, june, juin, juni"],
  [7, "jul, july, juil, juli"],
  [8, "aug, august, août, ago"],
  [9, "sep, sept, september"],
  [10, "oct, october, okt"],
  [11, "nov, november"],
  [12, "dec, december, dez, dic"],
]);
const NAMED_MONTH_IN_2000_PATTERN =
  /^(?:0?1[-./ ]+)?(\p{L}{3,9})[-./ ]+(?:0?1,? )?(?:20)?00$/u;
const NUMERIC_MONTH_IN_2000_PATTERN =
  /^(?:2000[-/.](\d\d?)[-/.]0?1|0?1[-/.](\d\d?)[-/.](?:20)?00|(\d\d?)[-/.]0?1[-/.](?:20)?00)(?:[ t]0?0:00[\d:.z]*)?$/;
// Excel's serial numbers for the first day of each month of 2000.
const SERIAL_NUMBERS = [
  36526, 36557, 36586, 36617, 36647, 36678, 36708, 36739, 36770, 36800, 36831,
  36861,
];
const OTHER_DATE_PATTERN =
  /^(\d{4}-\d\d-\d\d|\d\d?[/.]\d\d?[/.]\d{4}|\d\d?-(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(-\d\d)?)$/i;
const FORMULA_ERROR_PATTERN = /^#(NAME\?|REF!|VALUE!|DIV\/0!|NUM!|NULL!|N\/A)$/;
// The replacement character, or UTF-8 that an earlier program read as Windows-1252.
const GARBLED_TEXT_PATTERN = /\uFFFD|[ÂÃ][\u00A0-\u00BF]|â€/;

const SIZE_FIELDS: readonly string[] = [
  "name",
  "size",
  "note",
] satisfies ImportField[];

/** Reports the cells that a spreadsheet program has damaged, and restores suture sizes on request. */
export function checkMangledCells(
  rowValues: RowValues,
  shouldRestoreSizes: boolean,
  reportProblem: ProblemReporter,
): { values: RowValues; mangledSizeCount: number } {
  let values = rowValues;
  let mangledSizeCount = 0;
  for (const [field, text] of Object.entries(rowValues)) {
    const size = findSutureSize(text, field);
    const warning = size
      ? `“${text}” looks like the suture size ${size}, which Excel turned into a date. It is imported as “${shouldRestoreSizes ? size : text}”.`
      : describeDamage(text, field);
    if (warning) reportProblem("warning", warning);
    if (size) mangledSizeCount += 1;
    if (size && shouldRestoreSizes) values = { ...values, [field]: size };
  }
  return { values, mangledSizeCount };
}

function describeDamage(text: string, field: string): string | null {
  if ((field === "size" || field === "name") && OTHER_DATE_PATTERN.test(text)) {
    return `“${text}” looks like a size that Excel turned into a date.`;
  }
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return `“${text}” is an error from a spreadsheet formula.`;
  }
  return GARBLED_TEXT_PATTERN.test(text)
    ? `“${text}” has characters that are garbled in the file.`
    : null;
}

function findSutureSize(text: string, field: string): string | null {
  if (!SIZE_FIELDS.includes(field)) return null;
  // Outside a size column, five digits are more likely a catalog number.
  const serialMonth =
    field === "size" ? SERIAL_NUMBERS.indexOf(Number(text)) + 1 : 0;
  const month = serialMonth || findMonthIn2000(text.toLowerCase());
  return month >= 1 && month <= 12 ? `${month}-0` : null;
}

/** Returns the month (from 1) if `text` is the first day of one in 2000, and otherwise 0. */
function findMonthIn2000(text: string): number {
  const monthName = NAMED_MONTH_IN_2000_PATTERN.exec(text)?.[1];
  if (monthName) return findMonth(monthName)?.value ?? 0;
  const groups = NUMERIC_MONTH_IN_2000_PATTERN.exec(text)?.slice(1);
  return Number(groups?.find(Boolean) ?? 0);
}
