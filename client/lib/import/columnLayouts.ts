import type { Checkpoint } from "@/lib/checkpoint";
import type { Sheet, SheetRow } from "@/lib/spreadsheet/sheet";

import {
  findHeaderIndex,
  HEADER_SEARCH_ROW_COUNT,
  mapHeaders,
} from "./headerDetection";
import type { ImportField } from "./importFields";

/** The columns of the sheets that have the same header. */
export interface ColumnLayout {
  /** By column index. A column whose field is null is never stored. */
  fields: (ImportField | null)[];
  hasHeader: boolean;
  sheets: PlannedSheet[];
}

export interface PlannedSheet extends Sheet {
  /** The header's index in `rows`. Ignored unless the layout has a header. */
  headerIndex: number;
}

/** Finds each sheet's header, maps its columns, and groups the sheets by header. */
export async function detectLayouts(
  sheets: readonly Sheet[],
  checkpoint: Checkpoint,
): Promise<ColumnLayout[]> {
  const layoutsByKey = new Map<string, ColumnLayout>();
  for (const [sheetIndex, sheet] of sheets.entries()) {
    const rows = mergeSubheaderRow(sheet.rows);
    const { headerIndex, hasHeader, fields } = detectColumns(rows);
    const headers = hasHeader ? rows[headerIndex]?.cells : null;
    const key = JSON.stringify([fields, headers]).toLowerCase();
    const layout = layoutsByKey.get(key) ?? { fields, hasHeader, sheets: [] };
    layout.sheets.push({ ...sheet, rows, headerIndex });
    layoutsByKey.set(key, layout);
    await checkpoint(sheetIndex / sheets.length);
  }
  const layouts = [...layoutsByKey.values()];
  if (!layouts.some((layout) => layout.hasHeader)) return layouts;
  // Beside sheets with a header, one without is more likely a cover page than a list of items.
  return layouts
    .map((layout) =>
      layout.hasHeader
        ? layout
        : { ...layout, fields: layout.fields.map(() => null) },
    )
    .sort(
      (first, second) => Number(second.hasHeader) - Number(first.hasHeader),
    );
}

/** Maps the column at `columnIndex` to `field`, which any other column gives up. */
export function assignField(
  layout: ColumnLayout,
  columnIndex: number,
  field: ImportField | null,
): ColumnLayout {
  const fields = layout.fields.map((current) =>
    current === field ? null : current,
  );
  fields[columnIndex] = field;
  return { ...layout, fields };
}

export function hasItemColumn(layout: ColumnLayout): boolean {
  return layout.fields.includes("name");
}

export function getDataRows(
  sheet: PlannedSheet,
  layout: ColumnLayout,
): SheetRow[] {
  return layout.hasHeader
    ? sheet.rows.slice(sheet.headerIndex + 1)
    : sheet.rows;
}

function getLeadingRows(rows: readonly SheetRow[]): string[][] {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.cells);
}

/** Joins a header of two rows, such as a merged "Quantity" above "Open" and "Hold". */
function mergeSubheaderRow(rows: SheetRow[]): SheetRow[] {
  const index = findHeaderIndex(getLeadingRows(rows)) ?? rows.length;
  const [header, subheader] = rows.slice(index, index + 2);
  if (!header || !subheader) return rows;
  const fields = mapHeaders(subheader.cells.filter(Boolean));
  const hasItemName = subheader.cells[mapHeaders(header.cells).indexOf("name")];
  if (hasItemName || fields.length < 2 || fields.includes(null)) return rows;
  const cells = Array.from(
    { length: Math.max(header.cells.length, subheader.cells.length) },
    (_, column) => subheader.cells[column] || (header.cells[column] ?? ""),
  );
  return [
    ...rows.slice(0, index),
    { ...header, cells },
    ...rows.slice(index + 2),
  ];
}

function detectColumns(rows: readonly SheetRow[]) {
  const leadingRows = getLeadingRows(rows);
  const recognizedIndex = findHeaderIndex(leadingRows);
  const headerIndex = recognizedIndex ?? findFirstRowAfterTitle(leadingRows);
  const headerFields = mapHeaders(leadingRows[headerIndex] ?? []);
  const hasHeader =
    recognizedIndex !== null || headerFields.filter(Boolean).length > 1;
  const knownFields = hasHeader
    ? mapDescribedItems(leadingRows.slice(headerIndex))
    : guessFields(leadingRows);
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, row.cells.length),
    0,
  );
  const fields = Array.from(
    { length: columnCount },
    (_, index) => knownFields[index] ?? null,
  );
  return { headerIndex, hasHeader, fields };
}

/** Maps `headers`. Beside "Description", "Item" is a catalog number unless its cells are words. */
function mapDescribedItems([headers = [], ...rows]: readonly string[][]) {
  const fields = mapHeaders(headers);
  const nameIndex = fields.indexOf("name");
  if (!/^description$/i.test(headers[nameIndex] ?? "")) return fields;
  const otherFields = mapHeaders(
    headers.map((header, index) => (index === nameIndex ? "Remarks" : header)),
  );
  const itemIndex = otherFields.indexOf("name");
  const wordRows = rows.filter(
    (cells) => cells[nameIndex] && /^\D+$/.test(cells[itemIndex] ?? ""),
  );
  const describedRows = rows.filter((cells) => cells[nameIndex]);
  return wordRows.length > describedRows.length / 2 ? otherFields : fields;
}

function findFirstRowAfterTitle(rows: readonly string[][]): number {
  const index = rows.findIndex((cells) => cells.filter(Boolean).length > 1);
  return Math.max(index, 0);
}

/** Recognizes a plain list of items, with or without counts. The user maps anything else. */
function guessFields(rows: readonly string[][]): ImportField[] {
  if (rows.some((cells) => cells.length > 2)) return [];
  const isCountColumn = (index: number) =>
    rows.every((cells) => /^\d{0,2}$/.test(cells[index] ?? ""));
  if (isCountColumn(1)) return ["name", "quantity"];
  return isCountColumn(0) ? ["quantity", "name"] : [];
}
