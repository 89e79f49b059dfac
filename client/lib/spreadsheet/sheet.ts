import { SPREADSHEET_LIMITS, SpreadsheetError } from "./spreadsheetError";

export interface SheetRow {
  /** As a spreadsheet program shows it: from 1, counting empty rows. */
  rowNumber: number;
  /** Trimmed text, without trailing empty cells. */
  cells: string[];
}

export interface Sheet {
  /** Null for delimited text. */
  name: string | null;
  /** The non-empty rows. */
  rows: SheetRow[];
}

/** Collects the sheets of one file and enforces the size limits while it is read. */
export class SheetCollector {
  private readonly sheets: Sheet[] = [];
  private rows: SheetRow[] = [];
  private rowCount = 0;

  startSheet(name: string | null): void {
    if (this.sheets.length === SPREADSHEET_LIMITS.sheetCount) {
      throw new SpreadsheetError("tooManySheets");
    }
    this.rows = [];
    this.sheets.push({ name, rows: this.rows });
  }

  addRow(rowNumber: number, rawCells: readonly (string | undefined)[]): void {
    const cells = Array.from(rawCells, (cell) => cell?.trim() ?? "");
    while (cells.at(-1) === "") cells.pop();
    if (cells.length === 0) return;
    if (cells.length > SPREADSHEET_LIMITS.columnCount) {
      throw new SpreadsheetError("tooManyColumns", rowNumber);
    }
    // A sheet's first row is usually its header, which the limit does not count.
    if (this.rows.length > 0) this.rowCount += 1;
    if (this.rowCount > SPREADSHEET_LIMITS.rowCount) {
      throw new SpreadsheetError("tooManyRows");
    }
    this.rows.push({ rowNumber, cells });
  }

  /** Returns the non-empty sheets, and throws if there are none. */
  getSheets(): Sheet[] {
    const sheets = this.sheets.filter((sheet) => sheet.rows.length > 0);
    if (sheets.length === 0) throw new SpreadsheetError("empty");
    return sheets;
  }
}
