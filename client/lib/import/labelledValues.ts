import {
  CARD_DETAIL_FIELDS,
  findFieldByHeader,
  type ImportField,
  isItemField,
  type RowValues,
} from "./importFields";

// Unlike the colon in "1:100,000", a label's follows a word.
const LABEL_PATTERN = /^\D{1,30}:/;
const FREE_TEXT_FIELDS: readonly ImportField[] = [
  "alertText",
  "positionNotes",
  "skinPreparation",
  "notes",
];

export interface LabelledValues {
  values: RowValues;
  /** The cells that are neither a card field's label nor its value. */
  unknownCells: string[];
}

/** Reads card fields written as "Surgeon: Dr. Rivera", in one cell or in two. */
export function readLabelledValues(cells: readonly string[]): LabelledValues {
  const values: RowValues = {};
  const unknownCells: string[] = [];
  let pendingField: keyof RowValues | undefined;
  for (const cell of cells.filter((text) => text !== "")) {
    const [label = "", ...valueParts] = cell.split(":");
    const field = findCardFieldByLabel(label);
    const value = valueParts.join(":").trim();
    if (field && value !== "") {
      values[field] = value;
    } else if (!field && pendingField && isValueOf(pendingField, cell)) {
      values[pendingField] = cell;
    } else if (!field) {
      unknownCells.push(cell);
    }
    pendingField = value === "" ? field : undefined;
  }
  return { values, unknownCells };
}

/** Returns the labelled values of a row below the header, or null if it is an item. */
export function readLabelRow(cells: readonly string[]): LabelledValues | null {
  // Without the colon, "Gloves" beside a count would pass for a label and its value.
  if (!cells.find(Boolean)?.includes(":")) return null;
  const labels = readLabelledValues(cells);
  return labels.unknownCells.length === 0 || isCardStart(labels.values)
    ? labels
    : null;
}

export function isCardStart(values: RowValues): boolean {
  return (
    "surgeonName" in values || "procedure" in values || "cardNumber" in values
  );
}

/** Keeps both texts of a detail that is labelled twice, such as two "Gloves:" lines. */
export function mergeLabelledValues(
  first: RowValues,
  second: RowValues,
): RowValues {
  const values = { ...first, ...second };
  for (const field of CARD_DETAIL_FIELDS) {
    if (first[field] && first[field] !== values[field]) {
      const separator = field === "notes" ? "\n" : "; ";
      values[field] = [first[field], second[field]].join(separator);
    }
  }
  return values;
}

/** After "Prep:", "Abdomen: chlorhexidine" is the value. After "Music:", it is another label. */
function isValueOf(field: ImportField, cell: string): boolean {
  return FREE_TEXT_FIELDS.includes(field)
    ? !cell.endsWith(":")
    : !LABEL_PATTERN.test(cell);
}

function findCardFieldByLabel(label: string): keyof RowValues | undefined {
  const field = findFieldByHeader(label)?.value;
  if (field === "note") return "notes";
  return field && !isItemField(field) ? field : undefined;
}
