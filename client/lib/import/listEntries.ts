import type { RowValues } from "./importFields";
import { findRowKind } from "./rowKinds";

const BULLET_PATTERN = /^[-–*•·☐]\s+/;
const TRAILING_COUNT_PATTERN = /\s[x×] ?(\d\d?)$/i;
const DIMENSIONS_PATTERN = /(^|\s)[\d.]{1,4}"? [x×] ?\d\d?$/i;

/** Reads the item "• Trocar x3" of a plain list as three of "Trocar". "Gauze 4 x 4" stays whole. */
export function parseListEntry(values: RowValues): RowValues {
  if (!values.name) return values;
  const name = values.name.replace(BULLET_PATTERN, "");
  const match = TRAILING_COUNT_PATTERN.exec(name);
  const isStep = findRowKind(values.kind ?? "")?.value === "step";
  if (!match || isStep || values.quantity || DIMENSIONS_PATTERN.test(name)) {
    return { ...values, name };
  }
  return { ...values, name: name.slice(0, match.index), quantity: match[1] };
}
