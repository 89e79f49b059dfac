import type { CaseStatus, MilestoneData, MilestoneType } from "./caseSchema";

export const CASE_STATUS_LABELS: Record<CaseStatus, string> = {
  scheduled: "Scheduled",
  in_progress: "In progress",
  completed: "Completed",
  cancelled: "Cancelled",
};

export const MILESTONE_LABELS: Record<MilestoneType, string> = {
  in_room: "Patient in room",
  time_out: "Time Out",
  incision: "Incision",
  closure: "Closure",
  out_room: "Patient out",
  custom: "Custom",
};

export function getMilestoneLabel(
  milestone: Pick<MilestoneData, "type" | "label">,
): string {
  return milestone.label ?? MILESTONE_LABELS[milestone.type];
}
