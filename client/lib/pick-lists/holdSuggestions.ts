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

/**
 * Returns the open items of `card` that were unused in at least 3 of its last 5 reviewed cases.
 * Reviews before an item's entry in `dismissalTimes` (epoch milliseconds) do not count toward the 3.
 */
export function findHoldSuggestions(
  card: Card,
  cases: Iterable<Case>,
  dismissalTimes: Readonly<Record<string, number>> = {},
): HoldSuggestion[] {
  const reviewedCases = Array.from(cases)
    .filter(
      (candidate) =>
        candidate.reviewedAt !== null &&
        candidate.cardId === card.id &&
        isLoggedCase(candidate),
    )
    .sort(compareStartDescending)
    .slice(0, REVIEW_WINDOW_SIZE);
  return card.items
    .filter((item) => getSectionQuantity(item, "open") > 0)
    .flatMap((item) => {
      const unusedCases = reviewedCases.filter(({ unusedItemIds }) =>
        unusedItemIds.includes(item.id),
      );
      const dismissalTime = dismissalTimes[item.id] ?? 0;
      const undismissedCases = unusedCases.filter(
        ({ reviewedAt }) =>
          reviewedAt && Date.parse(reviewedAt) > dismissalTime,
      );
      if (undismissedCases.length < MIN_UNUSED_COUNT) return [];
      return {
        item,
        unusedCount: unusedCases.length,
        reviewedCount: reviewedCases.length,
      };
    });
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
