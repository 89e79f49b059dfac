import Papa from "papaparse";

import type { Checkpoint } from "@/lib/checkpoint";

import { type Sheet, SheetCollector } from "./sheet";
import { SpreadsheetError } from "./spreadsheetError";

const CHUNK_LENGTH = 64 * 1024;

/** Parses CSV or TSV `text` in chunks, into one sheet. */
export async function readDelimitedText(
  text: string,
  delimiter: string,
  checkpoint: Checkpoint,
): Promise<Sheet[]> {
  const collector = new SheetCollector();
  collector.startSheet(null);
  let rowCount = 0;

  async function collectChunk(chunk: Papa.ParseResult<string[]>) {
    // A row cut by the chunk's end is parsed again with the next chunk, so its errors don't count.
    const errorIndex = chunk.errors[0]?.row ?? chunk.data.length;
    if (errorIndex < chunk.data.length) {
      throw new SpreadsheetError("invalidQuotes", rowCount + errorIndex + 1);
    }
    for (const cells of chunk.data) {
      rowCount += 1;
      collector.addRow(rowCount, cells);
    }
    await checkpoint(chunk.meta.cursor / text.length);
  }

  await new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: getNewline(text),
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        collectChunk(chunk).then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    });
  });
  return collector.getSheets();
}

/** CRLF is read as LF, which also handles a mix of the two: trimming cells removes the CR. */
function getNewline(text: string): "\r" | "\n" {
  const { meta } = Papa.parse(text.slice(0, CHUNK_LENGTH), { preview: 1 });
  return meta.linebreak === "\r" ? "\r" : "\n";
}
