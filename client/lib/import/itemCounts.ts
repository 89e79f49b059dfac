import { LIMITS } from "@/lib/limits";

import { IMPORT_FIELD_LABELS, type RowValues } from "./importFields";

const COUNT_FIELDS = ["quantity", "open", "hold", "prn"] as const;
// At most two decimals, because "1.000" and "1,000" can mean a thousand.
const COUNT_PATTERN =
  /^[x×]?\s*(\d+)(?:[.,]0{1,2})?\s*(?:[x×]|ea\.?|each|pcs?\.?)?$/i;
const YES_PATTERN = /^(y|yes|true|x|✓|✔|☑)$/i;
const NO_PATTERN = /^(n|no|false|☐)$/i;
const HOLD_PATTERN = /^(h|hold|on hold|prn|(have )?available)$/i;
const OPEN_PATTERN = /^(o|open)$/i;
const BLANK_PATTERN = /^([-–—]*|n\/?a|none|null)$/i;

type CountField = (typeof COUNT_FIELDS)[number];

/** A count, or what a yes or no says about the whole item. */
type CountCell = number | "open" | "hold" | "blank" | "unreadable";

export interface ItemCounts {
  quantity: number;
  holdQuantity: number;
  /** Set if the cells give no valid counts. The item's note then keeps `sourceText`. */
  problem?: { reason: string; sourceText: string };
}

/** Combines a row's Quantity, Open, Hold and PRN cells. Without any, the item is one, open. */
export function readItemCounts(values: RowValues): ItemCounts {
  const cells = COUNT_FIELDS.map((field) =>
    readCountCell(field, values[field]),
  );
  const [total = null, open, ...holds] = cells.map((cell) =>
    typeof cell === "number" ? cell : null,
  );
  const holdCount = holds.reduce<number>((sum, count) => sum + (count ?? 0), 0);
  const counts = combineCounts({
    total,
    open: open ?? (cells[1] === "open" && total === null ? 1 : null),
    hold: holdCount,
    isMarkedHold: cells.includes("hold"),
  });

  const reason = findProblem(cells, counts.quantity, total);
  if (reason === null) return counts;
  const sourceText = COUNT_FIELDS.filter((field) => values[field])
    .map((field) => `${IMPORT_FIELD_LABELS[field]}: ${values[field]}`)
    .join(", ");
  return {
    quantity: Math.min(counts.quantity, LIMITS.itemQuantity),
    holdQuantity: Math.min(counts.holdQuantity, LIMITS.itemQuantity),
    problem: { reason, sourceText },
  };
}

function readCountCell(field: CountField, text = ""): CountCell {
  if (BLANK_PATTERN.test(text)) return "blank";
  const digits = COUNT_PATTERN.exec(text)?.[1];
  if (digits) return Number(digits);
  if (HOLD_PATTERN.test(text)) return "hold";
  if (OPEN_PATTERN.test(text)) return "open";
  if (field === "quantity") return "unreadable";
  if (YES_PATTERN.test(text)) return field === "open" ? "open" : "hold";
  if (NO_PATTERN.test(text)) return field === "open" ? "hold" : "open";
  return "unreadable";
}

interface StatedCounts {
  total: number | null;
  open: number | null;
  hold: number;
  isMarkedHold: boolean;
}

function combineCounts({
  total,
  open,
  hold,
  isMarkedHold,
}: StatedCounts): ItemCounts {
  if (open !== null) {
    const remainder = Math.max((total ?? 0) - open, 0);
    const holdQuantity = hold || remainder || Number(isMarkedHold);
    return { quantity: open + holdQuantity, holdQuantity };
  }
  if (hold > 0)
    return { quantity: Math.max(total ?? 0, hold), holdQuantity: hold };
  if (!isMarkedHold) return { quantity: total ?? 1, holdQuantity: 0 };
  const quantity = Math.max(total ?? 0, 1);
  return { quantity, holdQuantity: quantity };
}

function findProblem(
  cells: readonly CountCell[],
  quantity: number,
  total: number | null,
): string | null {
  if (cells.includes("unreadable")) return "can’t be read as a count";
  if (quantity > LIMITS.itemQuantity)
    return `is over the limit of ${LIMITS.itemQuantity}`;
  if (total && total !== quantity) return "doesn’t add up";
  return null;
}
