import { LIMITS } from "@/lib/limits";

import { IMPORT_FIELD_LABELS, type RowValues } from "./importFields";

const COUNT_FIELDS = ["quantity", "open", "hold", "prn"] as const;
// Not three decimals, because "1.000" and "1,000" can mean a thousand.
const COUNT_PATTERN =
  /^[x×]?\s*(\d+)(?:[.,](?:00?|0{4,}))?\s*(?:[x×]|ea\.?|each|pcs?\.?)?$/i;
const YES_PATTERN = /^(y|yes|true|x|✓|✔|☑)$/i;
const NO_PATTERN = /^(n|no|false|☐)$/i;
const HOLD_PATTERN = /^(h|hold|on hold|prn|(have )?available)$/i;
const OPEN_PATTERN = /^(o|open)$/i;
const BLANK_PATTERN = /^([-–—]*|n\/?a|none|null)$/i;

type CountField = (typeof COUNT_FIELDS)[number];

/** A count, or whether the column applies to the whole item. */
type CountCell = number | "yes" | "no" | "blank" | "unreadable";
type CountCells = Record<CountField, CountCell>;

export interface ItemCounts {
  quantity: number;
  holdQuantity: number;
  /** Set if the cells give no valid counts. The item's note then keeps `sourceText`. */
  problem?: { reason: string; sourceText: string };
}

/** Combines a row's Quantity, Open, Hold and PRN cells. Without any, the item is one, open. */
export function readItemCounts(values: RowValues): ItemCounts {
  const cells: CountCells = {
    quantity: readCountCell("quantity", values.quantity),
    open: readCountCell("open", values.open),
    hold: readCountCell("hold", values.hold),
    prn: readCountCell("prn", values.prn),
  };
  const counts = combineCounts(cells);
  const reason = findProblem(cells, counts.quantity);
  if (reason === null) return counts;

  const sourceText = COUNT_FIELDS.filter((field) => values[field])
    .map((field) => `${IMPORT_FIELD_LABELS[field]}: ${values[field]}`)
    .join(", ");
  // An item with nothing to open stays on the card, on hold.
  const { quantity, holdQuantity } =
    counts.quantity === 0 ? { quantity: 1, holdQuantity: 1 } : counts;
  return {
    quantity: Math.min(quantity, LIMITS.itemQuantity),
    holdQuantity: Math.min(holdQuantity, LIMITS.itemQuantity),
    problem: { reason, sourceText },
  };
}

/** Returns how a row is read if it has a held count but does not say whether Quantity includes it. */
export function describeAmbiguousCounts(values: RowValues): string | null {
  if (!values.quantity || values.open) return null;
  const hasCount = (field: CountField) =>
    getCount(readCountCell(field, values[field])) > 0;
  if (!hasCount("quantity") || !(hasCount("hold") || hasCount("prn")))
    return null;
  const { quantity, holdQuantity } = readItemCounts(values);
  return `Quantity is read as open and hold together, so this row has ${quantity - holdQuantity} to open and ${holdQuantity} on hold. If it counts only what is opened, go back and import that column as Open. If a 1 under Hold means all of them, change it to “yes”.`;
}

/** In the Quantity column, "yes" stands for a word such as "PRN". */
function readCountCell(field: CountField, text = ""): CountCell {
  if (BLANK_PATTERN.test(text)) return "blank";
  const digits = COUNT_PATTERN.exec(text)?.[1];
  if (digits) return Number(digits);
  if (HOLD_PATTERN.test(text)) return field === "open" ? "no" : "yes";
  if (OPEN_PATTERN.test(text)) return field === "open" ? "yes" : "no";
  if (field === "quantity") return "unreadable";
  if (YES_PATTERN.test(text)) return "yes";
  return NO_PATTERN.test(text) ? "no" : "unreadable";
}

function getCount(cell: CountCell): number {
  return typeof cell === "number" ? cell : 0;
}

function combineCounts({ quantity, open, hold, prn }: CountCells): ItemCounts {
  const total = getCount(quantity);
  const holdCount = getCount(hold) + getCount(prn);
  const isMarkedHold = [quantity, hold, prn].includes("yes") || open === "no";
  const openCount = open === "yes" && total === 0 ? 1 : open;
  if (typeof openCount === "number") {
    const remainder = Math.max(total - openCount, 0);
    const holdQuantity = holdCount || remainder || Number(isMarkedHold);
    return { quantity: openCount + holdQuantity, holdQuantity };
  }
  if (holdCount > 0 || isMarkedHold) {
    const holdQuantity = holdCount || total || 1;
    return { quantity: Math.max(total, holdQuantity), holdQuantity };
  }
  return {
    quantity: typeof quantity === "number" ? quantity : 1,
    holdQuantity: 0,
  };
}

function findProblem(cells: CountCells, quantity: number): string | null {
  if (Object.values(cells).includes("unreadable"))
    return "can’t be read as a count";
  if (quantity > LIMITS.itemQuantity)
    return `is over the limit of ${LIMITS.itemQuantity}`;
  const total = getCount(cells.quantity);
  if (total === 0) return null;
  if (total !== quantity) return "doesn’t add up";
  const isMarkedTwice =
    cells.open === "yes" && [cells.hold, cells.prn].includes("yes");
  return isMarkedTwice ? "doesn’t say how many to hold" : null;
}
