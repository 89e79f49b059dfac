import { lightFormat } from "date-fns/lightFormat";

import type { LogEntry } from "@/lib/case-log/logEntries";
import { toDayKey } from "@/lib/cases/calendarDays";
import { getMilestoneLabel, MILESTONE_LABELS } from "@/lib/cases/caseLabels";
import {
  type CaseMember,
  type Milestone,
  STANDARD_MILESTONE_TYPES,
} from "@/lib/cases/caseSchema";
import { findLatestMilestone, getTimeline } from "@/lib/cases/timeline";
import type { Checkpoint } from "@/lib/checkpoint";
import { type CsvRow, writeCsv } from "@/lib/spreadsheet/writeCsv";

const HEADERS = [
  "Date",
  "Start",
  "OR",
  "Procedure",
  "Surgeon",
  "Specialty",
  "My role",
  "Duration (min)",
  "Planned (min)",
  ...STANDARD_MILESTONE_TYPES.map((type) => MILESTONE_LABELS[type]),
  "Other milestones",
  "Team",
];

/** Returns a row for each entry, in local time. "Duration" is empty unless it was measured. */
export function buildCaseLogCsv(
  entries: readonly LogEntry[],
  checkpoint: Checkpoint,
): Promise<string> {
  const getRows = (entry: LogEntry) => [getEntryRow(entry)];
  return writeCsv({ headers: HEADERS, entries, getRows }, checkpoint);
}

function getEntryRow({
  surgicalCase,
  milestones,
  duration,
  startTime,
}: LogEntry): CsvRow {
  return [
    toDayKey(startTime),
    lightFormat(startTime, "HH:mm"),
    surgicalCase.orName,
    surgicalCase.procedure,
    surgicalCase.surgeonName,
    surgicalCase.specialty,
    surgicalCase.ownerRole,
    duration.isPlanned ? null : duration.minutes,
    surgicalCase.durationMin,
    ...getMilestoneCells(getTimeline(milestones)),
    surgicalCase.members.map(formatMember).join("; "),
  ];
}

function getMilestoneCells(timeline: readonly Milestone[]): string[] {
  // Like the duration, the columns run from the first `in_room` to the last `out_room`.
  const standardMilestones = STANDARD_MILESTONE_TYPES.map((type) =>
    type === "out_room"
      ? findLatestMilestone(timeline, type)
      : timeline.find((milestone) => milestone.type === type),
  );
  const otherMilestones = timeline
    .filter((milestone) => !standardMilestones.includes(milestone))
    .map(
      (milestone) => `${getMilestoneLabel(milestone)} ${formatTime(milestone)}`,
    );
  return [
    ...standardMilestones.map((milestone) =>
      milestone ? formatTime(milestone) : "",
    ),
    otherMilestones.join("; "),
  ];
}

function formatTime({ at }: Milestone): string {
  return lightFormat(at, "yyyy-MM-dd HH:mm");
}

function formatMember({ name, role }: CaseMember): string {
  return role ? `${name} (${role})` : name;
}
