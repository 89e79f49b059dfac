import {
  buildCardContent,
  buildCardItem,
  buildSteps,
} from "@test/factories/cards";

import { compareCards } from "../cardComparison";

function compareOverrides(first, second) {
  return compareCards(buildCardContent(first), buildCardContent(second));
}

function listDifferences(first, second) {
  return compareOverrides(first, second).flatMap(
    (section) => section.differences,
  );
}

it("finds nothing between equal cards", () => {
  const content = { items: [buildCardItem()], steps: buildSteps("Prep") };

  expect(compareOverrides(content, content)).toEqual([]);
});

it("lists medications first", () => {
  const items = [buildCardItem(), buildCardItem({ kind: "medication" })];

  const sections = compareOverrides(
    {},
    { music: "Jazz", items, steps: buildSteps("Prep") },
  );

  expect(sections.map(({ title }) => title)).toEqual([
    "Medications",
    "Details",
    "Items",
    "Steps",
  ]);
});

it("shows both doses as typed", () => {
  const item = buildCardItem({
    kind: "medication",
    name: "Bupivacaine",
    dose: "0.25% 30 mL",
  });

  expect(
    listDifferences(
      { items: [item] },
      { items: [{ ...item, dose: "0.5% 20 mL" }] },
    ),
  ).toMatchObject([
    {
      label: "Bupivacaine",
      first: "0.25% 30 mL",
      second: "0.5% 20 mL",
    },
  ]);
});

it("describes an added medication that has no dose", () => {
  const items = [buildCardItem({ kind: "medication" })];

  expect(listDifferences({}, { items })).toMatchObject([
    { first: null, second: "No dose" },
  ]);
});

it("shows both names of a renamed item", () => {
  const item = buildCardItem({ name: "2-0 silk" });

  expect(
    listDifferences(
      { items: [item] },
      { items: [{ ...item, name: "0 silk" }] },
    ),
  ).toMatchObject([{ first: "2-0 silk · ×1", second: "0 silk · ×1" }]);
});

it("marks a removed item as absent", () => {
  expect(
    listDifferences({ items: [buildCardItem({ holdQuantity: 1 })] }, {}),
  ).toMatchObject([
    { label: "Specimen bag", first: "×1 · Hold", second: null },
  ]);
});

it("reports an inserted step without the steps that it shifts", () => {
  const [prep, drape, incise] = buildSteps("Prep", "Drape", "Incise");

  expect(
    listDifferences(
      { steps: [prep, incise] },
      { steps: [prep, drape, incise] },
    ),
  ).toMatchObject([{ label: "Step 2", first: null, second: "Drape" }]);
});

it("reports reordered steps", () => {
  const [prep, drape] = buildSteps("Prep", "Drape");

  expect(
    listDifferences({ steps: [prep, drape] }, { steps: [drape, prep] }),
  ).toMatchObject([
    {
      label: "Order of steps",
      first: "1. Prep\n2. Drape",
      second: "1. Drape\n2. Prep",
    },
  ]);
});
