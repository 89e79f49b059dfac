import { subDays } from "date-fns/subDays";

import {
  applyHoldQuantity,
  findHoldSuggestions,
} from "@/lib/pick-lists/holdSuggestions";
import { buildCard, buildCardItem } from "@test/factories/cards";
import { buildCompletedCase } from "@test/factories/cases";

const item = buildCardItem({ quantity: 2 });
const card = buildCard({ items: [item, buildCardItem({ name: "Trocar" })] });

/** `unusedFlags` lists, latest case first, whether `item` was unused. */
function buildReviewedCases(...unusedFlags: boolean[]) {
  return unusedFlags.map((isUnused, index) => {
    const startAt = subDays("2027-01-11T08:00:00.000Z", index).toISOString();
    return buildCompletedCase({
      cardId: card.id,
      startAt,
      reviewedAt: startAt,
      unusedItemIds: isUnused ? [item.id] : [],
    });
  });
}

it("suggests an item that was unused in 3 of the last 5 reviewed cases", () => {
  const cases = buildReviewedCases(true, false, true, false, true);

  expect(findHoldSuggestions(card, cases)).toEqual([
    { item, unusedCount: 3, reviewedCount: 5 },
  ]);
});

it("ignores reviews before the last 5", () => {
  const cases = buildReviewedCases(true, true, false, false, false, true);

  expect(findHoldSuggestions(card, cases.reverse())).toEqual([]);
});

it("does not count unreviewed cases among the last 5", () => {
  const unreviewedCases = Array.from({ length: 5 }, () =>
    buildCompletedCase({ cardId: card.id }),
  );
  const cases = [...unreviewedCases, ...buildReviewedCases(true, true, true)];

  expect(findHoldSuggestions(card, cases)).toEqual([
    { item, unusedCount: 3, reviewedCount: 3 },
  ]);
});

it("ignores the review of a deleted case", () => {
  const [latestCase, ...otherCases] = buildReviewedCases(true, true, true);
  const deletedCase = { ...latestCase, deletedAt: card.updatedAt };

  expect(findHoldSuggestions(card, [deletedCase, ...otherCases])).toEqual([]);
});

it("stops suggesting an item once it is on hold", () => {
  const items = applyHoldQuantity(card.items, item.id, item.quantity);

  expect(
    findHoldSuggestions(
      { ...card, items },
      buildReviewedCases(true, true, true),
    ),
  ).toEqual([]);
});

it.each([
  ["2027-01-09T12:00:00.000Z", 0],
  ["2027-01-08T12:00:00.000Z", 1],
])("needs 3 reviews after a dismissal at %s", (dismissedAt, expectedCount) => {
  const cases = buildReviewedCases(true, true, true, true, true);

  expect(
    findHoldSuggestions(card, cases, { [item.id]: Date.parse(dismissedAt) }),
  ).toHaveLength(expectedCount);
});
