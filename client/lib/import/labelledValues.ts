import { findFieldByHeader, isItemField, type RowValues } from "./importFields";

// Unlike the colon in "1:100,000", a label's follows a word.
const LABEL_PATTERN = /^\D{1,30}:/;

interface LabelledValues {
  values: RowValues;
  /** Whether every cell was a card field's label or its value. */
  isComplete: boolean;
}

/** Reads card fields written as "Surgeon: Dr. Rivera", in one cell or in two. */
export function readLabelledValues(cells: readonly string[]): LabelledValues {
  const values: RowValues = {};
  let isComplete = true;
  let pendingField: keyof RowValues | undefined;
  for (const cell of cells.filter((text) => text !== "")) {
    const [label = "", ...valueParts] = cell.split(":");
    const field = findCardFieldByLabel(label);
    const value = valueParts.join(":").trim();
    if (field && value !== "") {
      values[field] = value;
    } else if (!field && pendingField && !LABEL_PATTERN.test(cell)) {
      values[pendingField] = cell;
    } else if (!field) {
      isComplete = false;
    }
    pendingField = value === "" ? field : undefined;
  }
  return { values, isComplete };
}

function findCardFieldByLabel(label: string): keyof RowValues | undefined {
  const field = findFieldByHeader(label)?.value;
  if (field === "note") return "notes";
  return field && !isItemField(field) ? field : undefined;
}
