import { z } from "zod";

import { LIMITS } from "@/lib/limits";
import type { RecordEnvelope } from "@/lib/records";
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/textSchemas";

const durationMessage = `Use ${LIMITS.minDurationMin} to ${LIMITS.maxDurationMin} minutes.`;

export const MEMBER_LIMIT_MESSAGE = `A case holds at most ${LIMITS.membersPerCase} team members.`;

const caseMemberSchema = z.object({
  name: createRequiredTextSchema(LIMITS.shortTextLength, "Enter a name."),
  role: createTextSchema(LIMITS.shortTextLength),
});

/** The fields that a user writes in the case editor. */
export const caseDetailsSchema = z.object({
  cardId: z.uuid().nullable(),
  procedure: createRequiredTextSchema(
    LIMITS.shortTextLength,
    "Enter the procedure.",
  ),
  surgeonName: createOptionalTextSchema(LIMITS.surgeonNameLength),
  specialty: createOptionalTextSchema(LIMITS.shortTextLength),
  ownerRole: createOptionalTextSchema(LIMITS.shortTextLength),
  startAt: z.iso.datetime({ offset: true }),
  durationMin: z
    .int(durationMessage)
    .min(LIMITS.minDurationMin, durationMessage)
    .max(LIMITS.maxDurationMin, durationMessage),
  orName: createRequiredTextSchema(LIMITS.orNameLength, "Enter the OR."),
  reminderMin: z.int().min(0).max(LIMITS.maxReminderMin).nullable(),
  members: z
    .array(caseMemberSchema)
    .max(LIMITS.membersPerCase, MEMBER_LIMIT_MESSAGE),
});

export type CaseMember = z.infer<typeof caseMemberSchema>;
export type CaseDetails = z.infer<typeof caseDetailsSchema>;
export type CaseStatus =
  "scheduled" | "in_progress" | "completed" | "cancelled";
export type PickStatus = "picked" | "missing";

export interface CaseData extends CaseDetails {
  status: CaseStatus;
  completedAt: string | null;
  /** Keyed by `<item id>:open` or `<item id>:hold`. */
  pickStatuses: Record<string, PickStatus>;
  unusedItemIds: string[];
  reviewedAt: string | null;
  deletedAt: string | null;
}

export type Case = RecordEnvelope & CaseData;

/** In the order of a case. */
export const STANDARD_MILESTONE_TYPES = [
  "in_room",
  "time_out",
  "incision",
  "closure",
  "out_room",
] as const;

export const MILESTONE_TYPES = [...STANDARD_MILESTONE_TYPES, "custom"] as const;

export const milestoneLabelSchema = createOptionalTextSchema(
  LIMITS.shortTextLength,
);

export type MilestoneType = (typeof MILESTONE_TYPES)[number];

export interface MilestoneData {
  caseId: string;
  type: MilestoneType;
  label: string | null;
  at: string;
  deletedAt: string | null;
}

export type Milestone = RecordEnvelope & MilestoneData;

/** A milestone in the editor; `id` is absent until it is stored. */
export type MilestoneDraft = Pick<MilestoneData, "type" | "label" | "at"> & {
  id?: string;
};

/** A user's cases and milestones, soft-deleted ones included. */
export interface CaseRecords {
  cases: ReadonlyMap<string, Case>;
  milestonesByCaseId: ReadonlyMap<string, readonly Milestone[]>;
}
