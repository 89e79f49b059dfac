import { type Checkpoint, createSubtaskCheckpoint } from "@/lib/checkpoint";
import { readDelimitedText } from "@/lib/spreadsheet/readDelimitedText";
import { readWorkbook } from "@/lib/spreadsheet/readWorkbook";
import type { Sheet } from "@/lib/spreadsheet/sheet";
import {
  SPREADSHEET_LIMITS,
  SpreadsheetError,
} from "@/lib/spreadsheet/spreadsheetError";

import { detectDelimiter } from "./headerDetection";

const WORKBOOK_NAME_PATTERN = /\.xls[xm]$/i;
const UNSUPPORTED_NAME_PATTERN = /\.(xlsb?|ods|numbers|docx?|rtf|pdf|zip)$/i;
const DECODE_CHUNK_BYTE_COUNT = 64 * 1024;

interface ImportFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Reads a CSV, TSV or XLSX file. Throws a `SpreadsheetError` that names the cause. */
export async function readImportFile(
  file: ImportFile,
  checkpoint: Checkpoint,
): Promise<Sheet[]> {
  if (UNSUPPORTED_NAME_PATTERN.test(file.name)) {
    throw new SpreadsheetError("unsupportedFormat");
  }
  assertSizeWithinLimit(file.byteCount);
  const bytes = await file.readBytes();
  if (bytes.length === 0) throw new SpreadsheetError("empty");
  if (WORKBOOK_NAME_PATTERN.test(file.name)) {
    return readWorkbook(bytes, checkpoint);
  }
  const text = await decodeUtf8(
    bytes,
    createSubtaskCheckpoint(checkpoint, 0, 2),
  );
  return readImportText(text, createSubtaskCheckpoint(checkpoint, 1, 2));
}

/** Reads delimited rows. Throws a `SpreadsheetError` that names the cause. */
export async function readImportText(
  text: string,
  checkpoint: Checkpoint,
): Promise<Sheet[]> {
  assertSizeWithinLimit(text.length);
  // The server cannot store NUL, and no text file in UTF-8 has one.
  if (text.includes("\0")) throw new SpreadsheetError("nulCharacter");
  return readDelimitedText(text, detectDelimiter(text), checkpoint);
}

function assertSizeWithinLimit(byteCount: number): void {
  if (byteCount > SPREADSHEET_LIMITS.byteCount) {
    throw new SpreadsheetError("tooLarge");
  }
}

// On a phone `TextDecoder` is implemented in JavaScript, so a large file is decoded in chunks.
async function decodeUtf8(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTE_COUNT) {
    const end = start + DECODE_CHUNK_BYTE_COUNT;
    const stream = end < bytes.length;
    try {
      parts.push(decoder.decode(bytes.subarray(start, end), { stream }));
    } catch (error) {
      throw new SpreadsheetError("invalidEncoding", null, { cause: error });
    }
    await checkpoint(start / bytes.length);
  }
  return parts.join("");
}
