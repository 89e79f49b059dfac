import type { Card } from "@/lib/cards/cardSchema";
import type { Case, PickStatus } from "@/lib/cases/caseSchema";
import {
  buildDayPickList,
  selectAffectedSources,
} from "@/lib/pick-lists/dayPickList";
import { buildCard, buildCardItem } from "@test/factories/cards";
import { buildCase } from "@test/factories/cases";

const trocar = buildCardItem({ name: "Trocar, 5 mm", quantity: 2 });
const card = buildCard({ items: [trocar] });

function buildLines(
  cards: Card[],
  cases: Case[] = cards.map(({ id }) => buildCase({ cardId: id })),
) {
  return buildDayPickList(
    cases,
    new Map(cards.map((record) => [record.id, record])),
  );
}

function buildCaseWithStatus(status: PickStatus | null) {
  return buildCase({
    cardId: card.id,
    pickStatuses: status ? { [`${trocar.id}:open`]: status } : {},
  });
}

it("sums an item over cards and lists the count for each case", () => {
  const otherCard = buildCard({
    items: [buildCardItem({ name: "trocar,  5 MM" })],
  });

  expect(buildLines([card, otherCard])).toMatchObject([
    {
      quantity: 3,
      sources: [
        { surgicalCase: { cardId: card.id }, line: { quantity: 2 } },
        { surgicalCase: { cardId: otherCard.id }, line: { quantity: 1 } },
      ],
    },
  ]);
});

it("sums Open and Hold separately", () => {
  const holdCard = buildCard({ items: [{ ...trocar, holdQuantity: 2 }] });

  expect(buildLines([holdCard, card])).toMatchObject([
    { section: "open", quantity: 2 },
    { section: "hold", quantity: 2 },
  ]);
});

it("never sums different doses of a medication", () => {
  const items = ["0.25%", "0.5%"].map((dose) =>
    buildCardItem({ kind: "medication", name: "Bupivacaine", dose }),
  );

  expect(buildLines([buildCard({ items })])).toHaveLength(2);
});

it.each(["cancelled", "completed"] as const)("omits a %s case", (status) => {
  expect(buildLines([card], [buildCase({ cardId: card.id, status })])).toEqual(
    [],
  );
});

it("omits a case whose card is deleted", () => {
  expect(buildLines([{ ...card, deletedAt: card.updatedAt }])).toEqual([]);
});

it.each([
  ["picked", "picked", "picked"],
  ["picked", null, null],
  ["picked", "missing", "missing"],
] as const)("combines %s and %s as %s", (first, second, expected) => {
  const [line] = buildLines([card], [first, second].map(buildCaseWithStatus));

  expect(line.status).toBe(expected);
});

it("leaves picked cases out of a change to a partly picked line", () => {
  const unpickedCase = buildCaseWithStatus(null);
  const [line] = buildLines(
    [card],
    [buildCaseWithStatus("picked"), unpickedCase],
  );

  expect(selectAffectedSources(line)).toMatchObject([
    { surgicalCase: unpickedCase },
  ]);
});
