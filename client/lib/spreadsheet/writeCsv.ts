import Papa from "papaparse";

import type { Checkpoint } from "@/lib/checkpoint";

import { escapeFormulas } from "./formulaEscaping";

export type CsvRow = (string | number | null)[];

interface CsvTable<Entry> {
  headers: string[];
  entries: readonly Entry[];
  getRows(entry: Entry, index: number): CsvRow[];
}

/** Returns RFC 4180 CSV with formulas escaped, after the BOM that Excel needs to read UTF-8. */
export async function writeCsv<Entry>(
  { headers, entries, getRows }: CsvTable<Entry>,
  checkpoint: Checkpoint,
): Promise<string> {
  const parts = [Papa.BYTE_ORDER_MARK, formatRows([headers])];
  for (const [index, entry] of entries.entries()) {
    parts.push(formatRows(getRows(entry, index)));
    await checkpoint(index / entries.length);
  }
  return parts.join("");
}

function formatRows(rows: readonly CsvRow[]): string {
  const escapedRows = rows.map((row) =>
    row.map((cell) => (typeof cell === "string" ? escapeFormulas(cell) : cell)),
  );
  return `${Papa.unparse(escapedRows)}\r\n`;
}
