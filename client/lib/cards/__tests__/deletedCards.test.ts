import { buildCard, toCardMap } from "@test/factories/cards";

import { listDeletedCards } from "../deletedCards";

const cards = toCardMap([
  buildCard({ deletedAt: "2027-01-01T12:00:00Z" }),
  buildCard(),
]);

it.each([
  ["2026-12-31T12:00:00Z", 30],
  ["2027-01-01T12:00:01Z", 30],
  ["2027-01-31T11:59:00Z", 1],
])("at %s counts %i days left", (now, remainingDays) => {
  expect(listDeletedCards(cards, new Date(now))).toMatchObject([
    { remainingDays },
  ]);
});

it("omits a card after 30 days", () => {
  expect(listDeletedCards(cards, new Date("2027-01-31T12:00:00Z"))).toEqual([]);
});
