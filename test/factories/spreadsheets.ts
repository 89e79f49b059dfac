import { strToU8, zipSync } from "fflate";

/** `xml` is a whole `<c>` element, without its reference. */
type Cell = string | number | null | { xml: string };

interface WorkbookOptions {
  hiddenSheetName?: string;
  has1904Epoch?: boolean;
}

/** The value of a cell's `s` attribute for each number format. */
const STYLE_INDEXES = { percent: 1, monthAndYear: 2, milligrams: 3 };

const STYLES_XML = `<styleSheet>
  <numFmts><numFmt numFmtId="164" formatCode="0.0 &quot;mg&quot;"/></numFmts>
  <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="10"/><xf numFmtId="17"/><xf numFmtId="164"/></cellXfs>
</styleSheet>`;

export function buildFormattedCell(
  value: number,
  format: keyof typeof STYLE_INDEXES,
): Cell {
  return { xml: `<c s="${STYLE_INDEXES[format]}"><v>${value}</v></c>` };
}

/** The suture size 3-0 as Excel stores it: 1 March 2000. */
export const MANGLED_SIZE_CELL = buildFormattedCell(36586, "monthAndYear");

/** Returns an XLSX file with the parts that the reader uses. */
export function buildWorkbook(
  rowsBySheetName: Record<string, Cell[][]>,
  { hiddenSheetName, has1904Epoch = false }: WorkbookOptions = {},
): Uint8Array {
  const strings: string[] = [];
  const parts: Record<string, string> = { "styles.xml": STYLES_XML };
  let sheets = "";
  let relationships =
    buildRelationship("styles", "styles", "styles.xml") +
    buildRelationship("strings", "sharedStrings", "/xl/strings.xml");
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const state = name === hiddenSheetName ? "hidden" : "visible";
    const path = `worksheets/sheet${index}.xml`;
    sheets += `<sheet name="${escapeXml(name)}" state="${state}" r:id="r${index}"/>`;
    relationships += buildRelationship(`r${index}`, "worksheet", path);
    parts[path] = buildWorksheet(rows, strings);
  });
  parts["workbook.xml"] =
    `<workbook><workbookPr date1904="${has1904Epoch}"/><sheets>${sheets}</sheets></workbook>`;
  parts["_rels/workbook.xml.rels"] =
    `<Relationships>${relationships}</Relationships>`;
  parts["strings.xml"] = `<sst>${strings.join("")}</sst>`;
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([path, xml]) => [`xl/${path}`, strToU8(xml)]),
    ),
  );
}

function buildRelationship(id: string, type: string, target: string): string {
  return `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
}

function buildWorksheet(rows: Cell[][], strings: string[]): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) => {
      const reference = String.fromCharCode(65 + columnIndex) + (rowIndex + 1);
      return buildCellElement(cell, strings).replace(
        "<c",
        `<c r="${reference}"`,
      );
    });
    return cells.length === 0
      ? ""
      : `<row r="${rowIndex + 1}">${cellElements.join("")}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join("")}</sheetData></worksheet>`;
}

function buildCellElement(cell: Cell, strings: string[]): string {
  if (cell === null) return "";
  if (typeof cell === "object") return cell.xml;
  if (typeof cell === "number") return `<c><v>${cell}</v></c>`;
  strings.push(`<si><t>${escapeXml(cell)}</t></si>`);
  return `<c t="s"><v>${strings.length - 1}</v></c>`;
}

function escapeXml(text: string): string {
  return text.replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export const ROWS_PER_CARD = 25;

/** Returns a header and `rowCount` item rows. */
export function buildItemRows(rowCount: number): (string | number)[][] {
  const rows = Array.from({ length: rowCount }, (_, index) => [
    `Dr. Surgeon ${Math.floor(index / 1000)}`,
    `Procedure ${Math.floor(index / ROWS_PER_CARD)}`,
    `Sterile supply item ${index % 3000}`,
    1 + (index % 3),
    index % 2,
    index % 4 === 0 ? "Open after the Time Out" : "",
  ]);
  return [["Surgeon", "Procedure", "Item", "Open", "Hold", "Notes"], ...rows];
}

/** Joins `rows`, whose cells need no quotes, as CSV. */
export function buildCsv(rows: (string | number)[][]): string {
  return rows.map((cells) => cells.join(",")).join("\n");
}
