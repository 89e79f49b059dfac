import type { DateFormat } from "@/lib/dateFormat";
import { joinDetails } from "@/lib/joinDetails";

import { type CaseTiming, getCaseInterval } from "./caseInterval";
import type {
  Case,
  CaseStatus,
  MilestoneData,
  MilestoneType,
} from "./caseSchema";
import { formatOperatingRoom } from "./operatingRoom";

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

/** Returns "OR 3 · 08:00". */
export function formatRoomAndTime(
  { orName, startAt }: Case,
  { formatTime }: DateFormat,
): string {
  return joinDetails(formatOperatingRoom(orName), formatTime(startAt));
}

/** Returns the planned "08:00–09:30". */
export function formatTimeRange(
  timing: CaseTiming,
  { formatTime }: DateFormat,
): string {
  const { start, end } = getCaseInterval(timing);
  return `${formatTime(start)}–${formatTime(end)}`;
}
