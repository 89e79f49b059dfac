import { unescapeFormulas } from "@/lib/spreadsheet/formulaEscaping";

import {
  type ColumnLayout,
  getDataRows,
  type PlannedSheet,
} from "./columnLayouts";
import type { ImportField, RowValues } from "./importFields";
import { readLabelledValues } from "./labelledValues";
import { findRowKind } from "./rowKinds";

const TOTAL_LABEL_PATTERN = /^(grand |sub)?totals?( items)?:?$/i;

const FIELDS_INHERITED_ACROSS_CARDS = ["surgeonName", "procedure"] as const;
const FIELDS_INHERITED_WITHIN_CARD = [
  ...FIELDS_INHERITED_ACROSS_CARDS,
  "cardNumber",
  "facilityName",
  "kind",
] as const;

export interface MappedRow {
  rowNumber: number;
  values: RowValues;
  /** The text of unmapped cells to the right of the last header. */
  overflowCells: string[];
}

/**
 * Yields the values of each table row of `sheet`, completed with what the rows above it imply:
 * merged or blank cells, section titles, and lines such as "Surgeon: Dr. Rivera".
 */
export function* mapSheetRows(
  sheet: PlannedSheet,
  layout: ColumnLayout,
): Generator<MappedRow> {
  const headers = layout.hasHeader
    ? sheet.rows[sheet.headerIndex]?.cells
    : undefined;
  let inheritedValues: RowValues = {};
  // A heading is a run of label rows. It applies to the rows below it, up to the next heading.
  let headingValues = readTitleRows(sheet, layout);
  let isInHeading = true;

  for (const { rowNumber, cells } of getDataRows(sheet, layout)) {
    if (isRepeatedHeader(cells, headers) || isTotalRow(cells)) continue;
    const labelledValues = readLabelRow(cells);
    if (labelledValues && (isInHeading || isCardStart(labelledValues))) {
      headingValues = {
        ...(isInHeading ? headingValues : {}),
        ...labelledValues,
      };
      isInHeading = true;
      continue;
    }
    if (isInHeading)
      inheritedValues = inheritValues(inheritedValues, headingValues);
    isInHeading = false;

    const sectionValues = readSectionRow(cells);
    const ownValues =
      labelledValues ?? sectionValues ?? mapCells(cells, layout);
    inheritedValues = inheritValues(inheritedValues, ownValues);
    if (sectionValues || Object.keys(ownValues).length === 0) continue;
    yield {
      rowNumber,
      values: { ...headingValues, ...ownValues, ...inheritedValues },
      overflowCells:
        headers && !labelledValues
          ? getOverflowCells(cells, headers, layout)
          : [],
    };
  }
}

function isCardStart(values: RowValues): boolean {
  return (
    "surgeonName" in values || "procedure" in values || "cardNumber" in values
  );
}

function getOverflowCells(
  cells: readonly string[],
  headers: readonly string[],
  layout: ColumnLayout,
): string[] {
  return cells.filter(
    (cell, index) =>
      cell !== "" && index >= headers.length && !layout.fields[index],
  );
}

function mapCells(cells: readonly string[], layout: ColumnLayout): RowValues {
  const values: RowValues = {};
  cells.forEach((cell, index) => {
    const field = layout.fields[index];
    if (field && cell !== "") {
      values[field] = unescapeFormulas(cell).replace(/\r\n/g, "\n");
    }
  });
  return values;
}

/** Returns the values that blank cells take from the row with `ownValues` on. */
function inheritValues(previous: RowValues, ownValues: RowValues): RowValues {
  const values: RowValues = {};
  for (const field of getInheritedFields(previous, ownValues)) {
    if (previous[field]) values[field] = previous[field];
  }
  for (const field of FIELDS_INHERITED_WITHIN_CARD) {
    if (ownValues[field]) values[field] = ownValues[field];
  }
  return values;
}

function getInheritedFields(
  previous: RowValues,
  ownValues: RowValues,
): readonly ImportField[] {
  const hasChanged = (field: ImportField) =>
    ownValues[field] && previous[field] && ownValues[field] !== previous[field];
  if (hasChanged("cardNumber")) return [];
  return hasChanged("surgeonName") || hasChanged("procedure")
    ? FIELDS_INHERITED_ACROSS_CARDS
    : FIELDS_INHERITED_WITHIN_CARD;
}

function readTitleRows(sheet: PlannedSheet, layout: ColumnLayout): RowValues {
  const titleRows = layout.hasHeader
    ? sheet.rows.slice(0, sheet.headerIndex)
    : [];
  return titleRows.reduce<RowValues>(
    (values, row) => ({ ...values, ...readLabelledValues(row.cells).values }),
    {},
  );
}

function readLabelRow(cells: readonly string[]): RowValues | null {
  // Without the colon, "Gloves" beside a count would pass for a label and its value.
  if (!cells.find(Boolean)?.includes(":")) return null;
  const { values, isComplete } = readLabelledValues(cells);
  return isComplete ? values : null;
}

function readSectionRow(cells: readonly string[]): RowValues | null {
  const [text, otherText] = cells.filter(Boolean);
  return text && !otherText && findRowKind(text) ? { kind: text } : null;
}

function isTotalRow(cells: readonly string[]): boolean {
  const [label = "", ...totals] = cells.filter(Boolean);
  return (
    TOTAL_LABEL_PATTERN.test(label) &&
    totals.every((total) => /^[\d\s.,$€£%]+$/.test(total))
  );
}

function isRepeatedHeader(
  cells: readonly string[],
  headers: readonly string[] | undefined,
): boolean {
  return (
    cells.length === headers?.length &&
    cells.every(
      (cell, index) => cell.toLowerCase() === headers[index]?.toLowerCase(),
    )
  );
}
