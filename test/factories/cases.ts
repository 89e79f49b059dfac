import { randomUUID } from "node:crypto";

import type {
  Case,
  CaseDetails,
  CaseRecords,
  Milestone,
} from "@/lib/cases/caseSchema";

import { TEST_USER_ID } from "./cards";

function buildEnvelope() {
  return {
    id: randomUUID(),
    ownerId: TEST_USER_ID,
    version: 1,
    updatedAt: "2027-01-04T08:00:00.000Z",
  };
}

export function buildCaseDetails(
  overrides: Partial<CaseDetails> = {},
): CaseDetails {
  return {
    cardId: null,
    procedure: "Laparoscopic cholecystectomy",
    surgeonName: null,
    specialty: null,
    ownerRole: null,
    startAt: "2027-01-12T08:00:00.000Z",
    durationMin: 90,
    orName: "OR 3",
    reminderMin: null,
    members: [],
    ...overrides,
  };
}

export function buildCase(overrides: Partial<Case> = {}): Case {
  return {
    ...buildEnvelope(),
    ...buildCaseDetails(),
    status: "scheduled",
    completedAt: null,
    pickStatuses: {},
    unusedItemIds: [],
    reviewedAt: null,
    deletedAt: null,
    ...overrides,
  };
}

export function buildCompletedCase(overrides: Partial<Case> = {}): Case {
  return buildCase({
    status: "completed",
    completedAt: "2027-01-12T10:00:00.000Z",
    ...overrides,
  });
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    ...buildEnvelope(),
    caseId: randomUUID(),
    type: "time_out",
    label: null,
    at: "2027-01-12T08:15:00.000Z",
    deletedAt: null,
    ...overrides,
  };
}

/** Returns an `in_room` at the case's start and an `out_room` `minutes` later. */
export function buildRoomMilestones(
  { id: caseId, startAt }: Case,
  minutes: number,
): Milestone[] {
  const outAt = new Date(Date.parse(startAt) + minutes * 60_000).toISOString();
  return [
    buildMilestone({ caseId, type: "in_room", at: startAt }),
    buildMilestone({ caseId, type: "out_room", at: outAt }),
  ];
}

export function buildCaseRecords(
  cases: readonly Case[],
  milestones: readonly Milestone[] = [],
): CaseRecords {
  const milestonesByCaseId = new Map<string, Milestone[]>();
  for (const milestone of milestones) {
    const siblings = milestonesByCaseId.get(milestone.caseId) ?? [];
    milestonesByCaseId.set(milestone.caseId, [...siblings, milestone]);
  }
  return {
    cases: new Map(cases.map((record) => [record.id, record])),
    milestonesByCaseId,
  };
}
