import { buildCard, toCardMap } from "@test/factories/cards";

import {
  buildSurgeonSections,
  countSpecialties,
  listActiveCards,
  searchCards,
} from "../cardList";

function listHeadings(...cards) {
  return buildSurgeonSections(listActiveCards(toCardMap(cards))).map(
    ({ title }) => title,
  );
}

it("sorts by surgeon, then by procedure", () => {
  const cards = [
    buildCard({ surgeonName: "Dr. Tanaka", procedure: "Arthroscopy" }),
    buildCard({ surgeonName: "Rivera", procedure: "Hernia repair" }),
    buildCard({ surgeonName: "Rivera", procedure: "appendectomy" }),
  ];

  expect(listActiveCards(toCardMap(cards))).toEqual([
    cards[2],
    cards[1],
    cards[0],
  ]);
});

it("omits deleted cards", () => {
  const card = buildCard({ deletedAt: "2027-01-05T08:00:00Z" });

  expect(listActiveCards(toCardMap([card]))).toEqual([]);
});

it("searches the procedure and the surgeon together", () => {
  const cards = [
    buildCard({ surgeonName: "Dr. Núñez" }),
    buildCard({ surgeonName: "Dr. Tanaka" }),
  ];

  expect(searchCards(cards, "nunez lap chole")).toEqual([cards[0]]);
});

it("counts specialties regardless of letter case, the most frequent first", () => {
  const cards = ["ENT", "General", "general", null].map((specialty) =>
    buildCard({ specialty }),
  );

  expect(countSpecialties(cards)).toMatchObject([
    { name: "General", count: 2 },
    { name: "ENT", count: 1 },
  ]);
});

it("groups the spellings of one surgeon under one heading", () => {
  const headings = listHeadings(
    buildCard({ surgeonName: "Dr. Núñez" }),
    buildCard({ surgeonName: "nunez" }),
  );

  expect(headings).toHaveLength(1);
});

it("shows the glove size that a surgeon's cards agree on", () => {
  const headings = listHeadings(
    buildCard({ gloveSize: "7.5" }),
    buildCard({ gloveSize: null }),
  );

  expect(headings).toEqual(["Dr. Rivera · Gloves 7.5"]);
});

it("shows no glove size when a surgeon's cards disagree", () => {
  const headings = listHeadings(
    buildCard({ gloveSize: "7.5" }),
    buildCard({ gloveSize: "8" }),
  );

  expect(headings).toEqual(["Dr. Rivera"]);
});

it("labels cards without a surgeon", () => {
  expect(listHeadings(buildCard({ surgeonName: null }))).toEqual([
    "No surgeon yet",
  ]);
});
