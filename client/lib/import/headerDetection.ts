import Papa from "papaparse";

import {
  findFieldByHeader,
  type ImportField,
  isItemField,
} from "./importFields";
import { findRowKind, isSectionKind } from "./rowKinds";

/** How many leading rows are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 40;

const SAMPLE_LENGTH = 16 * 1024;
// A tie goes to the tab, which leaves the commas in a single column of names alone.
const DELIMITERS = ["\t", ",", ";", "|"];

// These headers are also what a cell in a Hold column says.
const STATUS_FIELDS: readonly ImportField[] = ["open", "hold", "prn"];

type Rows = readonly (readonly string[])[];

/** Returns each header's field. Of several headers for one field, the most specific gets it. */
export function mapHeaders(headers: readonly string[]): (ImportField | null)[] {
  // "Item #" is a catalog number, not the item.
  const matches = headers.map((header) =>
    findFieldByHeader(header.replace(/#$/, " number")),
  );
  const fields = matches.map((match, index) => {
    if (!match || matches.indexOf(match) !== index) return null;
    const hasBetterMatch = matches.some(
      (other) => other?.value === match.value && other.rank < match.rank,
    );
    return hasBetterMatch ? null : match.value;
  });
  if (fields.includes("name")) return fields;
  const kindIndex = headers.findIndex(isSectionKind);
  return fields.map((field, index) => (index === kindIndex ? "name" : field));
}

/**
 * Returns whether `cells` can only be a header, such as "Sutures, Size, Qty": most of them name a
 * field or repeat `knownHeaders`, and they describe items.
 */
export function isTableHeader(
  cells: readonly string[],
  knownHeaders: readonly string[],
): boolean {
  const texts = cells.filter(Boolean);
  if (texts.length < 2 || texts.some((text) => /[\d:]/.test(text)))
    return false;
  const fields = mapHeaders(cells);
  if (!fields.includes("name")) return false;
  const recognizedCells = cells.filter(
    (cell, index) =>
      cell !== "" && (fields[index] !== null || cell === knownHeaders[index]),
  );
  const statusCount = STATUS_FIELDS.filter((field) =>
    fields.includes(field),
  ).length;
  const hasItemDetail = fields.some(
    (field) =>
      field !== null &&
      field !== "name" &&
      isItemField(field) &&
      (statusCount > 1 || !STATUS_FIELDS.includes(field)),
  );
  return hasItemDetail && recognizedCells.length > texts.length / 2;
}

/** Returns the number of fields that `cells` name, or 0 if they are not a header. */
function scoreHeader(cells: readonly string[]): number {
  // "Supplies" or "Suture" is as likely a section title or an item's kind.
  const fields = new Set(
    mapHeaders(cells.filter((cell) => !findRowKind(cell))),
  );
  fields.delete(null);
  const isHeader =
    fields.has("name") ||
    fields.has("quantity") ||
    (fields.has("open") && fields.size > 1);
  return isHeader ? fields.size : 0;
}

/** Headers match without their punctuation, so an unsplit "Item,," must lose to the split one. */
function scoreSplitHeader(cells: readonly string[]): number {
  return scoreHeader(cells) * Math.min(cells.length, 2);
}

/**
 * Returns the index of the row that names the most fields, or of the first table's header if that
 * is above it. Returns null if no row is a header.
 */
export function findHeaderIndex(rows: Rows): number | null {
  const scores = rows.map(scoreHeader);
  const bestScore = Math.max(0, ...scores);
  const index = rows.findIndex(
    (cells, rowIndex) =>
      (bestScore > 0 && scores[rowIndex] === bestScore) ||
      isTableHeader(cells, []),
  );
  return index < 0 ? null : index;
}

/**
 * Returns the delimiter under which `text` has the best header. Papa Parse's own guess compares
 * row lengths, which a title or commas in item names mislead, so it only decides without a header.
 */
export function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      skipEmptyLines: "greedy",
    });
    const rows = data.slice(0, HEADER_SEARCH_ROW_COUNT);
    return Math.max(0, ...rows.map(scoreSplitHeader));
  });
  const bestScore = Math.max(...scores);
  const bestDelimiter = DELIMITERS[scores.indexOf(bestScore)];
  if (bestDelimiter && bestScore > 0) return bestDelimiter;

  const { meta, errors } = Papa.parse(sample, { skipEmptyLines: true });
  const isUndetected = errors.some((error) => error.type === "Delimiter");
  return isUndetected || sample.includes("\t") ? "\t" : meta.delimiter;
}
