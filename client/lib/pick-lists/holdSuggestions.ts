import type { Card, CardItem } from "@/lib/cards/cardSchema";
import { isLoggedCase } from "@/lib/case-log/logEntries";
import { compareStartDescending } from "@/lib/cases/caseInterval";
import type { Case } from "@/lib/cases/caseSchema";

import { getSectionQuantity } from "./pickList";

const REVIEW_WINDOW_SIZE = 5;
const MIN_UNUSED_COUNT = 3;

export interface HoldSuggestion {
  item: CardItem;
  unusedCount: number;
  reviewedCount: number;
}

/** Returns the open items of `card` that were unused in at least 3 of its last 5 reviewed cases. */
export function findHoldSuggestions(
  card: Card,
  cases: Iterable<Case>,
): HoldSuggestion[] {
  const reviewedCases = Array.from(cases)
    .filter(
      (candidate) =>
        candidate.cardId === card.id &&
        candidate.reviewedAt !== null &&
        isLoggedCase(candidate),
    )
    .sort(compareStartDescending)
    .slice(0, REVIEW_WINDOW_SIZE);
  return card.items
    .filter((item) => getSectionQuantity(item, "open") > 0)
    .map((item) => ({
      item,
      unusedCount: reviewedCases.filter(({ unusedItemIds }) =>
        unusedItemIds.includes(item.id),
      ).length,
      reviewedCount: reviewedCases.length,
    }))
    .filter(({ unusedCount }) => unusedCount >= MIN_UNUSED_COUNT);
}

/** Returns `items` with the hold count of `itemId` set to `holdQuantity`, at most its quantity. */
export function applyHoldQuantity(
  items: readonly CardItem[],
  itemId: string,
  holdQuantity: number,
): CardItem[] {
  return items.map((item) =>
    item.id === itemId
      ? { ...item, holdQuantity: Math.min(holdQuantity, item.quantity) }
      : item,
  );
}

/** Returns the items that are opened for a case, plus any that its review lists and that are now on hold. */
export function listReviewItems(
  items: readonly CardItem[],
  { unusedItemIds }: Case,
): CardItem[] {
  return items.filter(
    (item) =>
      getSectionQuantity(item, "open") > 0 || unusedItemIds.includes(item.id),
  );
}
