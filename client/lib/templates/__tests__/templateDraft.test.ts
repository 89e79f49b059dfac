import {
  buildCardContent,
  buildCardItem,
  buildSteps,
} from "@test/factories/cards";

import { getEntryError } from "../entryForm";
import { buildTemplateContent } from "../templateContent";
import {
  getMatchExcerpt,
  INITIAL_TEMPLATE_DRAFT,
  listNameMatches,
  listPublicEntries,
} from "../templateDraft";

function listEntries(card, draft = {}) {
  return listPublicEntries(card, { ...INITIAL_TEMPLATE_DRAFT, ...draft });
}

function buildContent(card, draft = {}) {
  return buildTemplateContent(card, listEntries(card, draft));
}

function decideMatches(card, getDecision, draft = {}) {
  const matches = listNameMatches(listEntries(card, draft));
  return {
    ...draft,
    decisions: Object.fromEntries(
      matches.map((match) => [match.key, getDecision(match)]),
    ),
  };
}

it("publishes the card without its surgeon, facility and general notes", () => {
  const card = buildCardContent({
    specialty: "General",
    surgeonTitle: "Attending",
    facilityName: "Mercy West",
    hand: "left",
    gloveSize: "7.5",
    music: "Jazz",
    alertText: "Latex-free",
    positionNotes: "Supine",
    skinPreparation: "Chlorhexidine",
    notes: "Pager 4411",
    items: [
      buildCardItem({ kind: "medication", dose: "0.25%", note: "On field" }),
    ],
    steps: buildSteps("Prep", "Drape"),
  });
  const {
    specialty,
    surgeonName,
    surgeonTitle,
    facilityName,
    ...publicFields
  } = card;

  expect(buildContent(card)).toEqual({
    title: card.procedure,
    specialty,
    payload: { ...publicFields, notes: "" },
  });
});

it("includes general notes once they are switched on", () => {
  const card = buildCardContent({ notes: "Warm the room" });

  expect(buildContent(card, { exclusions: {} }).payload.notes).toBe(
    "Warm the room",
  );
});

it("removes the name from every text when all matches are replaced", () => {
  const text = "Per Dr. Rivera and RIVERA's list";
  const textFields = [
    "procedure",
    "specialty",
    "gloveSize",
    "music",
    "alertText",
    "positionNotes",
    "skinPreparation",
    "notes",
  ];
  const card = buildCardContent({
    ...Object.fromEntries(textFields.map((field) => [field, text])),
    items: [
      buildCardItem({
        name: text,
        dose: text,
        note: text,
        libraryItemId: "rivera-clamp",
      }),
    ],
    steps: buildSteps(text),
  });

  const content = buildContent(
    card,
    decideMatches(card, () => "replace", { exclusions: {} }),
  );

  expect(JSON.stringify(content)).not.toMatch(/rivera/i);
  expect(content.payload.notes).toBe("Per the surgeon and the surgeon's list");
});

it("applies a separate decision to each match in one text", () => {
  const card = buildCardContent({
    surgeonName: "Dr. Kelly",
    steps: buildSteps("Dr. Kelly takes a Kelly clamp"),
  });

  const draft = decideMatches(card, ({ start }) =>
    start === 0 ? "replace" : "keep",
  );

  expect(buildContent(card, draft).payload.steps[0].text).toBe(
    "Surgeon takes a Kelly clamp",
  );
});

it("asks again about a kept match after its text is edited", () => {
  const card = buildCardContent({
    surgeonName: "Dr. Kelly",
    alertText: "Kelly clamp ready",
  });
  const draft = decideMatches(card, () => "keep");

  const entries = listEntries(card, {
    ...draft,
    editedTexts: { "alertText.text": "Kelly is left-handed" },
  });

  expect(listNameMatches(entries)).toMatchObject([{ decision: null }]);
});

it("does not ask about a name in notes that are left out", () => {
  const card = buildCardContent({ notes: "Dr. Rivera is often early" });

  expect(listNameMatches(listEntries(card))).toEqual([]);
});

it("renumbers the steps after one is left out", () => {
  const card = buildCardContent({
    steps: buildSteps("Prep", "Drape", "Close"),
  });

  const { payload } = buildContent(card, {
    exclusions: { [card.steps[1].id]: true },
  });

  expect(payload.steps).toMatchObject([
    { order: 0, text: "Prep" },
    { order: 1, text: "Close" },
  ]);
});

it("shortens a long text to the words around the match", () => {
  const card = buildCardContent({
    steps: buildSteps(`${"before ".repeat(20)}Rivera${" after".repeat(20)}`),
  });

  const [match] = listNameMatches(listEntries(card));

  expect(getMatchExcerpt(match).map(({ text }) => text)).toEqual([
    `…${"before ".repeat(7)}`,
    "Rivera",
    `${" after".repeat(7)}…`,
  ]);
});

it.each([
  ["title", { procedure: "x".repeat(81), specialty: "General" }],
  ["title", { procedure: "AV", specialty: "Vascular" }],
  ["specialty", { specialty: null }],
])("reports an invalid %s", (expectedKey, overrides) => {
  expect(listEntries(buildCardContent(overrides)).find(getEntryError).key).toBe(
    expectedKey,
  );
});

it("reports a text that a replacement takes past its limit", () => {
  const card = buildCardContent({
    specialty: "General",
    surgeonName: "Li",
    alertText: `${"x".repeat(497)} Li`,
  });

  const entries = listEntries(
    card,
    decideMatches(card, () => "replace"),
  );

  expect(entries.find(getEntryError).key).toBe("alertText");
});
