import { unescapeFormulas } from "@/lib/spreadsheet/formulaEscaping";

import { isTableHeader, mapHeaders } from "./headerDetection";
import type { ImportField, RowValues } from "./importFields";
import { findRowKind, isSectionKind } from "./rowKinds";

/** The columns of the rows below one header. A sheet can have a table for each section. */
export interface SheetTable {
  /** Empty for a list without a header. */
  headers: readonly string[];
  fields: readonly (ImportField | null)[];
  /** The Item column's header, if it names a kind such as "Sutures". */
  kind?: string;
}

export function createTable(
  headers: SheetTable["headers"],
  fields: SheetTable["fields"],
): SheetTable {
  const header = headers[fields.indexOf("name")] ?? "";
  // "Supplies" also heads lists of every kind.
  const isKind =
    isSectionKind(header) && findRowKind(header)?.value !== "supply";
  return { headers, fields, kind: isKind ? header : undefined };
}

function isSameHeader(first: string, second = ""): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns the table that starts at `cells` if they are a header: `firstTable` for a repeated one. */
export function findNextTable(
  cells: readonly string[],
  firstTable: SheetTable,
): SheetTable | null {
  const { headers, fields } = firstTable;
  const isRepeated =
    cells.length === headers.length &&
    cells.every((cell, index) => isSameHeader(cell, headers[index]));
  if (isRepeated) return firstTable;
  // Beside a Kind column, "Supplies, Needle" is an item.
  if (fields.includes("kind") || !isTableHeader(cells, headers)) return null;
  return createTable(cells, mapNextHeaders(cells, firstTable));
}

/** Follows the user's mapping of `firstTable`, including the fields that they left out. */
function mapNextHeaders(
  cells: readonly string[],
  { headers, fields }: SheetTable,
): SheetTable["fields"] {
  const excludedFields = mapHeaders(headers).filter(
    (field) => !fields.includes(field),
  );
  return mapHeaders(cells).map((field, index) => {
    const firstIndex = headers.findIndex((header) =>
      isSameHeader(header, cells[index]),
    );
    if (firstIndex >= 0 && cells[index]) return fields[firstIndex] ?? null;
    return excludedFields.includes(field) ? null : field;
  });
}

/** Returns the headers that only `table` has and that name no field. */
export function listUnknownHeaders(
  table: SheetTable,
  firstTable: SheetTable,
): string[] {
  return table.headers.filter(
    (header, index) =>
      header !== "" &&
      !table.fields[index] &&
      !firstTable.headers.some((known) => isSameHeader(known, header)),
  );
}

/** Returns whether the header of a count column appears twice, as in "Supplies, Qty, Trays, Qty". */
export function hasAdjacentTable({ headers, fields }: SheetTable): boolean {
  return headers.some(
    (header, index) =>
      (fields[index] === "quantity" || fields[index] === "open") &&
      header !== "" &&
      headers.filter((other) => isSameHeader(header, other)).length > 1,
  );
}

/** Returns the text of unmapped cells to the right of the last header. */
export function listOverflowCells(
  cells: readonly string[],
  { headers, fields }: SheetTable,
): string[] {
  if (headers.length === 0) return [];
  return cells.filter(
    (cell, index) => cell !== "" && index >= headers.length && !fields[index],
  );
}

export function mapCells(
  cells: readonly string[],
  { fields }: SheetTable,
): RowValues {
  // Database exports write NULL for an empty cell. Scrubset's own, which have ids, do not.
  const nullText = fields.includes("libraryItemId") ? "" : "NULL";
  const values: RowValues = {};
  cells.forEach((cell, index) => {
    const field = fields[index];
    if (field && cell !== "" && cell !== nullText) {
      values[field] = unescapeFormulas(cell).replace(/\r\n/g, "\n");
    }
  });
  return values;
}
