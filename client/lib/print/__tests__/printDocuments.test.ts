import type { Card } from "@/lib/cards/cardSchema";
import { buildLogEntries } from "@/lib/case-log/logEntries";
import type { Case, Milestone } from "@/lib/cases/caseSchema";
import { createCheckpoint } from "@/lib/checkpoint";
import { getDateFormat } from "@/lib/dateFormat";
import { buildDayPickList } from "@/lib/pick-lists/dayPickList";
import { buildPickList } from "@/lib/pick-lists/pickList";
import { buildCard, buildCardItem, buildSteps } from "@test/factories/cards";
import {
  buildCase,
  buildCaseRecords,
  buildCompletedCase,
  buildRoomMilestones,
} from "@test/factories/cases";
import { setUpTimeZone } from "@test/timeZone";

import { buildCardHtml } from "../cardHtml";
import { buildCaseLogHtml } from "../caseLogHtml";
import { getPaperSize } from "../paperSize";
import { buildPickListHtml } from "../pickListHtml";

setUpTimeZone("UTC");

const CONTEXT = {
  now: new Date("2027-01-12T07:00:00Z"),
  dateFormat: getDateFormat({ languageTag: "en-US", uses24HourClock: true }),
};
const MARKUP = `<img src="x" alt='&'>`;
const ESCAPED_MARKUP = "&lt;img src=&quot;x&quot; alt=&#39;&amp;&#39;&gt;";
const MARKUP_ITEM = buildCardItem({ name: MARKUP, dose: MARKUP, note: MARKUP });
const MARKUP_FIELDS = {
  procedure: MARKUP,
  surgeonName: MARKUP,
  specialty: MARKUP,
};

function getBodyText(markup: string) {
  return markup
    .slice(markup.indexOf("<body>"))
    .replace(/(<[^>]*>|\s)+/g, " ")
    .trim();
}

function expectEscaped(markup: string) {
  expect(markup).toContain(ESCAPED_MARKUP);
  expect(markup).not.toContain("<img");
}

describe("a card", () => {
  it("lists items by kind with open and hold counts, then steps and notes", () => {
    const card = buildCard({
      items: [
        buildCardItem({
          kind: "medication",
          name: "Heparin",
          dose: "5000 units",
          note: "Flush",
        }),
        buildCardItem({ name: "Trocar", quantity: 3, holdQuantity: 1 }),
      ],
      steps: buildSteps("Insufflate", "Close"),
      notes: "Call first",
    });

    expect(getBodyText(buildCardHtml(card, CONTEXT))).toContain(
      "Supplies Trocar ×2 hold ×1 Medications Heparin ×1 5000 units · Flush Steps Insufflate Close Notes Call first",
    );
  });

  it("shows its dates, alert and preferences, and no empty section", () => {
    const card = buildCard({
      alertText: "Latex-free",
      gloveSize: "7.5",
      verifiedAt: "2027-01-10T08:00:00Z",
    });

    expect(getBodyText(buildCardHtml(card, CONTEXT))).toBe(
      "Preference card Updated Jan 4, 2027 · Checked Jan 10, 2027 · Printed Jan 12, 2027 · Scrubset Laparoscopic cholecystectomy Dr. Rivera Alert Latex-free Gloves 7.5",
    );
  });

  it("escapes all of its text", () => {
    const card = buildCard({
      ...MARKUP_FIELDS,
      surgeonTitle: MARKUP,
      facilityName: MARKUP,
      gloveSize: MARKUP,
      music: MARKUP,
      alertText: MARKUP,
      positionNotes: MARKUP,
      skinPreparation: MARKUP,
      notes: MARKUP,
      items: [MARKUP_ITEM],
      steps: buildSteps(MARKUP),
    });

    expectEscaped(buildCardHtml(card, CONTEXT));
  });
});

describe("a pick list", () => {
  const trocar = buildCardItem({
    name: "Trocar",
    quantity: 3,
    holdQuantity: 1,
  });

  function printDay(card: Card, cases: Partial<Case>[]) {
    const dayCases = cases.map((fields) =>
      buildCase({ cardId: card.id, ...fields }),
    );
    const lines = buildDayPickList(dayCases, new Map([[card.id, card]]));
    return buildPickListHtml(
      { title: "Tuesday", subtitle: "", lines },
      CONTEXT,
    );
  }

  it("shows what is picked and missing under Open and Hold", () => {
    const lines = buildPickList([trocar], {
      [`${trocar.id}:open`]: "picked",
      [`${trocar.id}:hold`]: "missing",
    });

    const markup = buildPickListHtml(
      { title: "Hernia", subtitle: "", lines },
      CONTEXT,
    );

    expect(getBodyText(markup)).toContain(
      "Open · 1 item ✓ Trocar ×2 Hold · 1 item · in the room, unopened Trocar Missing hold ×1",
    );
  });

  it("names the cases that need each of a day's items", () => {
    const markup = printDay(buildCard({ items: [trocar] }), [
      {},
      { startAt: "2027-01-12T11:00:00Z", orName: "5" },
    ]);

    expect(getBodyText(markup)).toContain(
      "Trocar ×4 08:00 OR 3 ×2 11:00 OR 5 ×2",
    );
  });

  it("shows each case's note on a day's item", () => {
    const card = buildCard({ items: [{ ...trocar, note: "Bladeless" }] });

    expect(getBodyText(printDay(card, [{}]))).toContain(
      "08:00 OR 3 ×2 Bladeless",
    );
  });

  it("escapes all of its text", () => {
    expectEscaped(
      printDay(buildCard({ items: [MARKUP_ITEM] }), [
        { ...MARKUP_FIELDS, orName: MARKUP },
      ]),
    );
  });
});

describe("the case log", () => {
  function printLog(
    cases: Case[],
    milestones: Milestone[] = [],
    filterDescription = "All cases",
  ) {
    const entries = buildLogEntries(buildCaseRecords(cases, milestones));
    return buildCaseLogHtml(
      { entries, filterDescription },
      CONTEXT,
      createCheckpoint(),
    );
  }

  const timedCase = buildCompletedCase({ ownerRole: "First scrub" });
  const cases = [
    timedCase,
    buildCompletedCase({
      procedure: "Hernia",
      startAt: "2026-12-01T08:00:00Z",
    }),
  ];
  const milestones = buildRoomMilestones(timedCase, 135);

  it("totals the cases, and only the measured time", async () => {
    const text = getBodyText(await printLog(cases, milestones));

    expect(text).toContain("Cases 2 Time in room 2 h 15 min");
    expect(text).toContain("First scrub 1 2 h 15 min");
  });

  it("lists the cases by month and marks planned durations", async () => {
    expect(getBodyText(await printLog(cases, milestones))).toContain(
      "OR 3 2 h 15 min December 2026 · 1 case Dec 1 Hernia OR 3 planned 1 h 30 min",
    );
  });

  it("escapes all of its text", async () => {
    const surgicalCase = buildCompletedCase({
      ...MARKUP_FIELDS,
      orName: MARKUP,
      ownerRole: MARKUP,
    });

    expectEscaped(await printLog([surgicalCase], [], MARKUP));
  });
});

it.each([
  ["US", "letter"],
  ["GB", "a4"],
  [null, "letter"],
])("prints in the region %s on %s", (regionCode, expected) => {
  expect(getPaperSize(regionCode)).toBe(expected);
});
