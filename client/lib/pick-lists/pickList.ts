import { type CardItem, ITEM_KINDS } from "@/lib/cards/cardSchema";
import type { CaseData, PickStatus } from "@/lib/cases/caseSchema";
import { joinDetails } from "@/lib/joinDetails";

export const PICK_SECTIONS = ["open", "hold"] as const;

export type PickSection = (typeof PICK_SECTIONS)[number];
type PickStatuses = CaseData["pickStatuses"];

export const PICK_SECTION_LABELS: Record<PickSection, string> = {
  open: "Open",
  hold: "Hold",
};

export interface PickLine {
  /** Unique within its list. */
  key: string;
  section: PickSection;
  item: CardItem;
  /** The count in `section`, not the item's total quantity. */
  quantity: number;
  /** Null while the line is still to pick. */
  status: PickStatus | null;
}

export interface PickProgress {
  totalCount: number;
  pickedCount: number;
  missingCount: number;
}

export function getSectionQuantity(
  item: CardItem,
  section: PickSection,
): number {
  return section === "open"
    ? item.quantity - item.holdQuantity
    : item.holdQuantity;
}

function getStatusKey(item: CardItem, section: PickSection): string {
  return `${item.id}:${section}`;
}

/** Returns the key of the section that `item` is not in, where a status remains after a card edit moves it. */
function getFallbackKey(item: CardItem): string | null {
  const emptySection = PICK_SECTIONS.find(
    (section) => getSectionQuantity(item, section) === 0,
  );
  return emptySection ? getStatusKey(item, emptySection) : null;
}

function buildPickLine(
  item: CardItem,
  section: PickSection,
  pickStatuses: PickStatuses,
): PickLine {
  const key = getStatusKey(item, section);
  const fallbackStatus = pickStatuses[getFallbackKey(item) ?? key] ?? null;
  return {
    key,
    section,
    item,
    quantity: getSectionQuantity(item, section),
    // When a card edit merges two lines, a missing part makes the result missing.
    status:
      fallbackStatus === "missing"
        ? fallbackStatus
        : (pickStatuses[key] ?? fallbackStatus),
  };
}

/** Returns the Open lines, then the Hold lines, each in the order of the card. */
export function buildPickList(
  items: readonly CardItem[],
  pickStatuses: PickStatuses,
): PickLine[] {
  const orderedItems = ITEM_KINDS.flatMap((kind) =>
    items.filter((item) => item.kind === kind),
  );
  return PICK_SECTIONS.flatMap((section) =>
    orderedItems
      .filter((item) => getSectionQuantity(item, section) > 0)
      .map((item) => buildPickLine(item, section, pickStatuses)),
  );
}

/** Returns a copy of `pickStatuses` with the line set to `status`; null clears it. */
export function applyPickStatus(
  pickStatuses: PickStatuses,
  { item, section }: Pick<PickLine, "item" | "section">,
  status: PickStatus | null,
): PickStatuses {
  const lineKey = getStatusKey(item, section);
  const fallbackKey = getFallbackKey(item);
  const otherStatuses = Object.fromEntries(
    Object.entries(pickStatuses).filter(
      ([key]) => key !== lineKey && key !== fallbackKey,
    ),
  );
  return status ? { ...otherStatuses, [lineKey]: status } : otherStatuses;
}

export function getPickProgress(lines: readonly PickLine[]): PickProgress {
  return {
    totalCount: lines.length,
    pickedCount: lines.filter(({ status }) => status === "picked").length,
    missingCount: lines.filter(({ status }) => status === "missing").length,
  };
}

/** Returns "14 of 22 picked". */
export function formatPickProgress(progress: PickProgress): string {
  return `${progress.pickedCount} of ${progress.totalCount} picked`;
}

/** Returns "14 of 22 picked · 1 missing". */
export function describePickProgress(progress: PickProgress): string {
  return joinDetails(
    formatPickProgress(progress),
    progress.missingCount > 0 && `${progress.missingCount} missing`,
  );
}
