import type { CaseData, CaseStatus, MilestoneData } from "./caseSchema";

export type StatusAction = "complete" | "reopen" | "cancel" | "uncancel";

type StatusFields = Pick<CaseData, "status" | "completedAt">;
type Milestones = readonly Pick<MilestoneData, "deletedAt">[];

const SOURCE_STATUSES: Record<StatusAction, CaseStatus> = {
  complete: "in_progress",
  reopen: "completed",
  cancel: "scheduled",
  uncancel: "cancelled",
};

/** Returns whether a case with `status` is neither completed nor cancelled. */
export function isActiveStatus(status: CaseStatus): boolean {
  return status === "scheduled" || status === "in_progress";
}

function getActiveStatus(milestones: Milestones): CaseStatus {
  return milestones.some((milestone) => milestone.deletedAt === null)
    ? "in_progress"
    : "scheduled";
}

/**
 * Derives an active case's status from `milestones`. The stored status can
 * disagree with them after two devices add and delete milestones offline.
 */
export function getCaseStatus(
  { status }: Pick<CaseData, "status">,
  milestones: Milestones = [],
): CaseStatus {
  return isActiveStatus(status) ? getActiveStatus(milestones) : status;
}

export function canApplyStatusAction(
  action: StatusAction,
  status: CaseStatus,
): boolean {
  return SOURCE_STATUSES[action] === status;
}

/** Returns the fields that `action` changes: none when the current status forbids it. */
export function applyStatusAction(
  action: StatusAction,
  surgicalCase: StatusFields,
  milestones: Milestones,
  now: Date,
): Partial<StatusFields> {
  const status = getCaseStatus(surgicalCase, milestones);
  if (!canApplyStatusAction(action, status)) return {};
  switch (action) {
    case "complete":
      return { status: "completed", completedAt: now.toISOString() };
    case "cancel":
      return { status: "cancelled", completedAt: null };
    case "reopen":
    case "uncancel":
      return { status: getActiveStatus(milestones), completedAt: null };
  }
}
