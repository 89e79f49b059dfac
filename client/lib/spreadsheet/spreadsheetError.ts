export const SPREADSHEET_LIMITS = {
  byteCount: 10 * 1024 * 1024,
  /** Of a workbook's XML, so that a small archive cannot exhaust memory. */
  inflatedByteCount: 150 * 1024 * 1024,
  rowCount: 50_000,
  columnCount: 200,
  sheetCount: 200,
};

const MESSAGES = {
  tooLarge:
    "One import takes up to 10 MB, and this is larger. Split it and import each part.",
  tooLargeInflated:
    "This workbook unpacks to more than 150 MB. Copy the cards to a new workbook and try again.",
  tooManyRows:
    "One import takes up to 50,000 rows, and this has more. Split it and import each part.",
  tooManyColumns:
    "There are more than 200 columns. Delete the ones you don’t need and try again.",
  tooManySheets:
    "One import takes up to 200 sheets, and this workbook has more. Split it and import each part.",
  empty: "There are no rows to import.",
  unsupportedFormat:
    "This kind of file can’t be imported. Save it as an Excel workbook (.xlsx) or as CSV, or copy its rows and paste them.",
  invalidEncoding:
    "This file isn’t UTF-8 text, so characters such as µ or é would come out wrong. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx).",
  nulCharacter:
    "This text has hidden NUL characters, as a UTF-16 or damaged file does. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx).",
  invalidQuotes:
    "A cell starts with a quotation mark but doesn’t end with one. Remove the mark and try again.",
  invalidWorkbook:
    "This workbook is damaged or has a password. Open it in Excel and save a copy as .xlsx, without a password.",
} as const;

/** A file or pasted text that cannot be read. `message` is written for the user. */
export class SpreadsheetError extends Error {
  constructor(
    code: keyof typeof MESSAGES,
    rowNumber: number | null = null,
    options?: ErrorOptions,
  ) {
    const prefix = rowNumber === null ? "" : `Row ${rowNumber}: `;
    super(prefix + MESSAGES[code], options);
    this.name = "SpreadsheetError";
  }
}
