import type { SheetRow } from "@/lib/spreadsheet/sheet";

import { CardTracker } from "./cardTracker";
import type { ColumnLayout, PlannedSheet } from "./columnLayouts";
import type { RowValues } from "./importFields";
import type { ProblemReporter } from "./importProblems";
import {
  isCardStart,
  type LabelledValues,
  mergeLabelledValues,
  readLabelledValues,
  readLabelRow,
} from "./labelledValues";
import { parseListEntry } from "./listEntries";
import { SectionTracker } from "./sectionTracker";
import {
  createTable,
  findNextTable,
  hasAdjacentTable,
  listOverflowCells,
  listUnknownHeaders,
  mapCells,
  type SheetTable,
} from "./sheetTables";

const TOTAL_LABEL_PATTERN = /^(grand |sub)?totals?( items)?:?$/i;
const TOTAL_VALUE_PATTERN = /^([\d\s.,$€£%]+$|=)/;
const UNKNOWN_LABEL_REASON = "isn’t one of a card’s fields.";

/**
 * Maps the rows of one sheet in order, completing each with what the rows above it imply: merged
 * or blank cells, section titles, further headers, and lines such as "Surgeon: Dr. Rivera".
 */
export class RowMapper {
  private readonly cards = new CardTracker();
  private readonly sections = new SectionTracker();
  private readonly firstTable: SheetTable;
  private table: SheetTable;
  /** A heading is a run of label rows. It applies to the rows below it, up to the next heading. */
  private headingValues: RowValues = {};
  private isInHeading = true;

  constructor(
    { rows, headerIndex }: PlannedSheet,
    { fields, hasHeader }: ColumnLayout,
    private readonly createReporter: (rowNumber: number) => ProblemReporter,
  ) {
    const headerRow = hasHeader ? rows[headerIndex] : undefined;
    this.firstTable = createTable(headerRow?.cells ?? [], fields);
    this.table = this.firstTable;
    if (!headerRow) return;
    this.readTitleRows(rows.slice(0, headerIndex));
    if (hasAdjacentTable(this.table)) {
      this.reportError(
        headerRow,
        "This sheet has tables side by side, and only one is read. Put them below each other and import again.",
      );
    }
  }

  /** Returns null for a row that only affects the rows below it, or has nothing to import. */
  mapRow(row: SheetRow): RowValues | null {
    if (isTotalRow(row.cells) || this.readHeaderRow(row)) return null;
    const labels = readLabelRow(row.cells);
    if (labels && this.readHeadingRow(row, labels)) return null;
    if (this.isInHeading) this.trackCard(this.headingValues);
    this.isInHeading = false;
    if (this.readSectionRow(row)) return null;

    const ownValues = labels?.values ?? this.readTableRow(row);
    if (Object.keys(ownValues).length === 0) return null;
    this.trackCard(ownValues);
    const values = {
      ...this.headingValues,
      ...(this.table.kind && { kind: this.table.kind }),
      ...this.sections.completeRow(ownValues),
      ...this.cards.identity,
    };
    return this.table.headers.length === 0 ? parseListEntry(values) : values;
  }

  private trackCard(values: RowValues): void {
    if (this.cards.readRow(values)) this.sections.endSections();
  }

  /** Text before the first label is a title. After it, text is part of the card. */
  private readTitleRows(rows: readonly SheetRow[]): void {
    for (const row of rows) {
      const { values, unknownCells } = readLabelledValues(row.cells);
      this.headingValues = mergeLabelledValues(this.headingValues, values);
      if (unknownCells.length === 0) continue;
      if (row === rows.at(-1) && this.readSectionRow(row)) continue;
      if (Object.keys(this.headingValues).length > 0) {
        this.reportCells(row, unknownCells, UNKNOWN_LABEL_REASON);
      }
    }
  }

  private readHeaderRow(row: SheetRow): boolean {
    const table = findNextTable(row.cells, this.firstTable);
    if (!table) return false;
    if (table !== this.table) this.sections.endSections();
    this.sections.endNotes();
    this.table = table;
    this.reportCells(
      row,
      listUnknownHeaders(table, this.firstTable),
      "isn’t a column that cards have. Rename it “Notes” to keep it.",
    );
    return true;
  }

  private readHeadingRow(row: SheetRow, labels: LabelledValues): boolean {
    if (!this.isInHeading && !isCardStart(labels.values)) return false;
    this.headingValues = mergeLabelledValues(
      this.isInHeading ? this.headingValues : {},
      labels.values,
    );
    this.isInHeading = true;
    this.reportCells(row, labels.unknownCells, UNKNOWN_LABEL_REASON);
    return true;
  }

  private readSectionRow({ cells }: SheetRow): boolean {
    const [text, otherText] = cells.filter(Boolean);
    return text !== undefined && !otherText && this.sections.readTitle(text);
  }

  private readTableRow(row: SheetRow): RowValues {
    const values = mapCells(row.cells, this.table);
    if (Object.keys(values).length === 0) {
      this.reportError(
        row,
        "None of this row’s text is in an imported column.",
      );
    } else {
      this.reportCells(
        row,
        listOverflowCells(row.cells, this.table),
        "is in a column with no header. Check that this row’s cells line up.",
      );
    }
    return values;
  }

  private reportCells(row: SheetRow, cells: string[], reason: string): void {
    if (cells.length > 0) {
      this.reportError(row, `“${cells.join(" ")}” ${reason}`);
    }
  }

  private reportError({ rowNumber }: SheetRow, message: string): void {
    this.createReporter(rowNumber)("error", message);
  }
}

function isTotalRow(cells: readonly string[]): boolean {
  const [label = "", ...totals] = cells.filter(Boolean);
  return (
    TOTAL_LABEL_PATTERN.test(label) &&
    totals.every((total) => TOTAL_VALUE_PATTERN.test(total))
  );
}
