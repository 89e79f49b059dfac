import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";
import type { SheetRow } from "@/lib/spreadsheet/sheet";

import { type ColumnLayout, getDataRows } from "./columnLayouts";
import type { ImportField } from "./importFields";
import { createTable, findNextTable, type SheetTable } from "./sheetTables";

const SAMPLE_ROW_COUNT = 200;
const SAMPLE_VALUE_COUNT = 3;

export interface ColumnSummary {
  columnIndex: number;
  title: string;
  sampleValues: string[];
  field: ImportField | null;
}

/** Describes the columns of `layout` that have a header or a value, from its first sheet. */
export function getColumnSummaries(layout: ColumnLayout): ColumnSummary[] {
  const [sheet] = layout.sheets;
  if (!sheet) return [];
  const headers = layout.hasHeader ? sheet.rows[sheet.headerIndex]?.cells : [];
  const sampleRows = listFirstTableRows(
    getDataRows(sheet, layout).slice(0, SAMPLE_ROW_COUNT),
    createTable(headers ?? [], layout.fields),
  );
  return layout.fields.flatMap((field, columnIndex) => {
    const header = headers?.[columnIndex];
    const values = new Set(
      sampleRows.map((row) => row.cells[columnIndex] ?? ""),
    );
    values.delete("");
    if (!header && values.size === 0) return [];
    return {
      columnIndex,
      title: header || `Column ${columnIndex + 1}`,
      sampleValues: [...values].slice(0, SAMPLE_VALUE_COUNT),
      field,
    };
  });
}

function listFirstTableRows(rows: SheetRow[], table: SheetTable): SheetRow[] {
  const endIndex = rows.findIndex(
    (row) => (findNextTable(row.cells, table) ?? table) !== table,
  );
  return endIndex > 0 ? rows.slice(0, endIndex) : rows;
}

/** Adds zero-width spaces, so that "NUM_NEEDED_OPEN" wraps between its words. */
export function formatColumnTitle({ title }: ColumnSummary): string {
  return title.replaceAll("_", "_\u200B");
}

/** Returns "Lap chole" or "Lap chole and 3 more". */
export function describeLayoutSheets({ sheets }: ColumnLayout): string {
  const name = sheets[0]?.name ?? "";
  return sheets.length > 1 ? `${name} and ${sheets.length - 1} more` : name;
}

/** Returns "42 rows" or "3 sheets · 42 rows". */
export function describeSourceSize(layouts: readonly ColumnLayout[]): string {
  const rowCounts = layouts.flatMap((layout) =>
    layout.sheets.map((sheet) => getDataRows(sheet, layout).length),
  );
  return joinDetails(
    rowCounts.length > 1 && formatCount(rowCounts.length, "sheet"),
    formatCount(
      rowCounts.reduce((sum, count) => sum + count, 0),
      "row",
    ),
  );
}
