import isDeepEqual from "fast-deep-equal";

import { getCardContent, pickFields } from "./cardContent";
import type { CardContent } from "./cardSchema";

/**
 * Applies to `current` what `edited` changed in `base`, by field, item and step. Where both changed
 * the same one, `edited` wins it whole, so a dose is never joined to another medication's name.
 */
export function mergeCardContent(
  base: CardContent,
  edited: CardContent,
  current: CardContent,
): CardContent {
  const content = getCardContent(current);
  const editedFields = (Object.keys(content) as (keyof CardContent)[]).filter(
    (field) => !isDeepEqual(base[field], edited[field]),
  );
  const merged = { ...content, ...pickFields(edited, editedFields) };
  if (editedFields.includes("items"))
    merged.items = mergeRows(base.items, edited.items, current.items);
  if (editedFields.includes("steps")) {
    merged.steps = mergeRows(base.steps, edited.steps, current.steps).map(
      (step, order) => ({ ...step, order }),
    );
  }
  return merged;
}

/** Keeps the order of `edited`, followed by the rows that only `current` added. */
function mergeRows<Row extends { id: string }>(
  base: readonly Row[],
  edited: readonly Row[],
  current: readonly Row[],
): Row[] {
  const findRow = (rows: readonly Row[], { id }: Row) =>
    rows.find((row) => row.id === id);
  const keptRows = edited.flatMap((row) =>
    isDeepEqual(row, findRow(base, row)) ? (findRow(current, row) ?? []) : row,
  );
  const addedRows = current.filter(
    (row) => !findRow(base, row) && !findRow(edited, row),
  );
  return [...keptRows, ...addedRows];
}
