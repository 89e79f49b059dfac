import { format, isDateFormat } from "numfmt";

import { type Checkpoint, createSubtaskCheckpoint } from "@/lib/checkpoint";

import { type Sheet, SheetCollector } from "./sheet";
import { SpreadsheetError } from "./spreadsheetError";
import {
  readWorkbookParts,
  StringBuilder,
  type WorkbookParts,
} from "./workbookParts";
import { XmlArchive, type XmlAttributes, type XmlHandlers } from "./xmlArchive";

const EXCEL_SIGNIFICANT_DIGITS = 15;
const EPOCH_1904_OFFSET_DAYS = 1462;

/** Reads the visible sheets of an XLSX file. Each cell is the text that Excel displays. */
export async function readWorkbook(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Sheet[]> {
  const collector = new SheetCollector();
  try {
    const archive = new XmlArchive();
    await archive.load(bytes, () => checkpoint(0));
    const parts = await readWorkbookParts(archive, () => checkpoint(0));
    const sheetCount = parts.visibleSheets.length;
    for (const [index, { name, path }] of parts.visibleSheets.entries()) {
      collector.startSheet(name);
      await archive.parseEntry(
        path,
        createWorksheetHandlers(parts, collector),
        createSubtaskCheckpoint(checkpoint, index, sheetCount),
      );
    }
  } catch (error) {
    if (error instanceof SpreadsheetError) throw error;
    throw new SpreadsheetError("invalidWorkbook", null, { cause: error });
  }
  return collector.getSheets();
}

function createWorksheetHandlers(
  parts: WorkbookParts,
  collector: SheetCollector,
): XmlHandlers {
  const inlineString = new StringBuilder();
  let rowNumber = 0;
  let cells: string[] = [];
  let columnIndex = -1;
  let cellAttributes: XmlAttributes = {};
  return {
    // The position attribute `r` is optional: without it, an element follows the previous one.
    onOpenTag(name, attributes) {
      if (name === "row") {
        rowNumber = Number(attributes.r ?? rowNumber + 1);
        cells = [];
        columnIndex = -1;
      } else if (name === "c") {
        cellAttributes = attributes;
        columnIndex = attributes.r
          ? getColumnIndex(attributes.r)
          : columnIndex + 1;
      }
    },
    onCloseTag(name, text) {
      inlineString.handleCloseTag(name, text);
      if (name === "is") {
        cells[columnIndex] = inlineString.takeString();
      } else if (name === "f" && cellAttributes.t !== "str") {
        // A generated workbook may store no result. Its formula must not pass for an empty cell.
        cells[columnIndex] = `=${text}`;
      } else if (name === "v" && text !== "") {
        cells[columnIndex] = formatCellValue(text, cellAttributes, parts);
      } else if (name === "row") {
        collector.addRow(rowNumber, cells);
        cells = [];
      }
    },
  };
}

/** Returns 0 for the `reference` "A7" and 27 for "AB7". */
function getColumnIndex(reference: string): number {
  const letters = /^[A-Z]{1,3}(?=\d)/.exec(reference)?.[0];
  if (!letters) throw new Error(`Invalid cell reference "${reference}".`);
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9;
  }
  return columnNumber - 1;
}

function formatCellValue(
  value: string,
  { t: type = "n", s: styleIndex = "0" }: XmlAttributes,
  { sharedStrings, numberFormats, has1904Epoch }: WorkbookParts,
): string {
  if (type === "b") return value === "1" ? "TRUE" : "FALSE";
  if (type === "s") {
    const text = sharedStrings[Number(value)];
    if (text === undefined) throw new Error(`No shared string ${value}.`);
    return text;
  }
  if (type !== "n") return value;
  const number = Number(Number(value).toPrecision(EXCEL_SIGNIFICANT_DIGITS));
  const numberFormat = numberFormats[Number(styleIndex)];
  if (!numberFormat) return String(number);
  const offset =
    has1904Epoch && isDateFormat(numberFormat) ? EPOCH_1904_OFFSET_DAYS : 0;
  // The format carries meaning: a dose typed as 0.25% is stored as 0.0025.
  return format(numberFormat, number + offset);
}
