import type { Page } from "@playwright/test";
import { subHours } from "date-fns/subHours";

import type { Card } from "@/lib/cards/cardSchema";
import type { Case } from "@/lib/cases/caseSchema";
import { getLinkedCardFields } from "@/lib/cases/linkedCard";
import { buildCard, buildCardItem } from "@test/factories/cards";
import {
  buildCase,
  buildCompletedCase,
  buildMilestone,
  buildRoomMilestones,
} from "@test/factories/cases";
import { type AccountRecords, pushRecords } from "@test/server/records";

import { buildCaseDayOptions } from "./cases";
import { test as baseTest } from "./fixtures";

export const LONG_PROCEDURE =
  "Robotic-assisted low anterior resection with diverting loop ileostomy and flexible sigmoidoscopy";

const HISTORY_CASE_COUNT = 140;

const ITEMS = [
  buildCardItem({ name: "Laparoscopy tray", kind: "instrument" }),
  buildCardItem({ name: "Trocar, 5 mm", quantity: 3 }),
  buildCardItem({ name: "Specimen bag" }),
  buildCardItem({
    name: "4-0 Monocryl, PS-2",
    kind: "suture",
    quantity: 2,
    note: "Skin",
  }),
  buildCardItem({
    name: "Bupivacaine with epinephrine",
    kind: "medication",
    dose: "0.25%, 30 mL",
  }),
  buildCardItem({ name: "Cholangiogram catheter", holdQuantity: 1 }),
  buildCardItem({
    name: "0 PDS ligating loop",
    kind: "suture",
    holdQuantity: 1,
    note: "Wide cystic duct",
  }),
];

function buildHistory(cards: Card[]): Omit<AccountRecords, "cards"> {
  const cases = Array.from({ length: HISTORY_CASE_COUNT }, (_, index) => {
    const startAt = subHours(
      "2027-01-11T09:00:00Z",
      index * 14 + (index * index) / 5,
    ).toISOString();
    return buildCompletedCase({
      ...getLinkedCardFields(cards[(index % 7) % cards.length]),
      startAt,
      orName: `OR ${1 + (index % 6)}`,
      ownerRole: index % 3 === 2 ? "Second scrub" : "First scrub",
      members: [{ name: "Sam Okafor", role: "Anesthesia" }],
      reviewedAt: startAt,
      unusedItemIds: index % 5 === 4 ? [] : [ITEMS[2].id],
    });
  });
  const milestones = cases
    .filter((_, index) => index % 9 !== 2)
    .flatMap((timedCase, index) => [
      ...buildRoomMilestones(timedCase, 47 + ((index * 37) % 110)),
      buildMilestone({
        caseId: timedCase.id,
        type: index === 20 ? "incision" : "time_out",
        at: timedCase.startAt,
      }),
    ]);
  return { cases, milestones };
}

function buildUpcomingCases([generalCard, kneeCard]: Card[]): Case[] {
  return [
    buildCase({
      ...getLinkedCardFields(generalCard),
      ownerRole: "First scrub",
      members: [{ name: "Ana Silva", role: "Circulator" }],
      pickStatuses: {
        [`${ITEMS[0].id}:open`]: "picked",
        [`${ITEMS[1].id}:open`]: "picked",
        [`${ITEMS[2].id}:open`]: "missing",
      },
    }),
    buildCase({
      procedure: "Open inguinal hernia repair",
      surgeonName: "Dr. Rivera",
      specialty: "General",
      startAt: "2027-01-12T09:00:00Z",
    }),
    buildCase({
      ...getLinkedCardFields(kneeCard),
      startAt: "2027-01-12T13:00:00Z",
      orName: "OR 5",
      durationMin: 120,
    }),
    buildCase({
      procedure: LONG_PROCEDURE,
      surgeonName: "Dr. Alexandria Featherstonehaugh-Nakamura",
      orName: "Hybrid suite 12, east pavilion",
      startAt: "2027-01-14T22:00:00Z",
      durationMin: 300,
      reminderMin: 60,
    }),
    buildCase({
      procedure: "Appendectomy",
      startAt: "2027-01-14T10:00:00Z",
      status: "cancelled",
    }),
  ];
}

function buildScenarioRecords(): AccountRecords {
  const cards = [
    buildCard({ specialty: "General", items: ITEMS }),
    buildCard({
      procedure: "Total knee arthroplasty",
      specialty: "Orthopedics",
      surgeonName: "Dr. Tanaka",
      alertText: "Latex-free",
      items: ITEMS.slice(3, 5),
    }),
    buildCard({
      procedure: "Cesarean delivery",
      specialty: "OB/GYN",
      surgeonName: "Dr. Haddad",
    }),
    buildCard({
      procedure: "Lumbar laminectomy",
      specialty: "Spine",
      surgeonName: "Dr. Novak",
    }),
  ];
  const history = buildHistory(cards);
  return {
    cards,
    cases: [...buildUpcomingCases(cards), ...history.cases],
    milestones: history.milestones,
  };
}

/** `page` is on Cards at 07:35, with a day of cases and a log. */
export const test = baseTest.extend<{ page: Page }>({
  page: async ({ account, openDevice }, use) => {
    await pushRecords(account, buildScenarioRecords());
    const localStorage = { "scrubset.dev.reminderPermission": "denied" };
    await use(
      await openDevice(account, {
        ...buildCaseDayOptions("07:35"),
        localStorage,
      }),
    );
  },
});
