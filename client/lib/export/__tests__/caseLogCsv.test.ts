import Papa from "papaparse";

import { buildLogEntries } from "@/lib/case-log/logEntries";
import type { Case, Milestone } from "@/lib/cases/caseSchema";
import { createCheckpoint } from "@/lib/checkpoint";
import {
  buildCaseRecords,
  buildCompletedCase,
  buildMilestone,
  buildRoomMilestones,
} from "@test/factories/cases";
import { setUpTimeZone } from "@test/timeZone";

import { buildCaseLogCsv } from "../caseLogCsv";

setUpTimeZone("Pacific/Honolulu");

async function exportRow(surgicalCase: Case, milestones: Milestone[] = []) {
  const entries = buildLogEntries(buildCaseRecords([surgicalCase], milestones));
  const csv = await buildCaseLogCsv(entries, createCheckpoint());
  return Papa.parse(csv, { header: true }).data[0];
}

it("writes an overnight case's times in the local time zone", async () => {
  const surgicalCase = buildCompletedCase({
    startAt: "2027-01-12T08:00:00.000Z",
  });

  expect(
    await exportRow(surgicalCase, buildRoomMilestones(surgicalCase, 135)),
  ).toMatchObject({
    Date: "2027-01-11",
    Start: "22:00",
    "Duration (min)": "135",
    "Patient in room": "2027-01-11 22:00",
    "Patient out": "2027-01-12 00:15",
  });
});

it("leaves the duration empty when it is only planned", async () => {
  expect(
    await exportRow(buildCompletedCase({ durationMin: 90 })),
  ).toMatchObject({ "Duration (min)": "", "Planned (min)": "90" });
});

it("lists custom and repeated milestones, but no deleted ones", async () => {
  const surgicalCase = buildCompletedCase();
  const caseId = surgicalCase.id;

  const row = await exportRow(surgicalCase, [
    buildMilestone({ caseId, at: "2027-01-12T08:10:00Z" }),
    buildMilestone({ caseId, at: "2027-01-12T08:20:00Z" }),
    buildMilestone({
      caseId,
      type: "custom",
      label: "Tourniquet up",
      at: "2027-01-12T08:30:00Z",
    }),
    buildMilestone({
      caseId,
      type: "incision",
      deletedAt: "2027-01-12T09:00:00Z",
    }),
  ]);

  expect(row).toMatchObject({
    "Time Out": "2027-01-11 22:10",
    Incision: "",
    "Other milestones":
      "Time Out 2027-01-11 22:20; Tourniquet up 2027-01-11 22:30",
  });
});

it("escapes formulas in the procedure and the team", async () => {
  const members = [
    { name: "@Sam", role: "Scrub" },
    { name: "Lee", role: "" },
  ];

  expect(
    await exportRow(buildCompletedCase({ procedure: "=1+1", members })),
  ).toMatchObject({ Procedure: "'=1+1", Team: "'@Sam (Scrub); Lee" });
});
