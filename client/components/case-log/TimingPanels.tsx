import type { ReactElement } from "react";

import type { LogEntry } from "@/lib/case-log/logEntries";
import {
  getMedianDurations,
  type LogTotals,
} from "@/lib/case-log/logStatistics";
import { formatCount } from "@/lib/formatCount";
import { formatDuration } from "@/lib/formatDuration";

import { Bar, BarPanel } from "./BarPanel";

/** Renders nothing when none of `entries` is timed. */
export function DurationPanel({
  entries,
}: {
  entries: readonly LogEntry[];
}): ReactElement | null {
  const medians = getMedianDurations(entries);
  if (!medians) return null;
  const { actualMin, plannedMin, caseCount } = medians;
  const longerMin = Math.max(actualMin, plannedMin);
  return (
    <BarPanel
      title="Median duration"
      footnote={`From ${formatCount(caseCount, "case")} with Patient in room and Patient out.`}
    >
      <Bar
        label="Actual"
        value={formatDuration(actualMin)}
        fraction={actualMin / longerMin}
      />
      <Bar
        label="Planned"
        value={formatDuration(plannedMin)}
        fraction={plannedMin / longerMin}
        color="slate"
      />
    </BarPanel>
  );
}

/** Renders nothing when no case has a timeline. */
export function TimeOutPanel({
  totals,
}: {
  totals: LogTotals;
}): ReactElement | null {
  const { timeOutPercent, timeOutCount, timelineCaseCount } = totals;
  if (timeOutPercent === null) return null;
  return (
    <BarPanel
      title="Safety check"
      footnote={`${timeOutCount} of ${formatCount(timelineCaseCount, "case")} with a timeline.`}
    >
      <Bar
        label="Time Out logged"
        value={`${timeOutPercent}%`}
        fraction={timeOutCount / timelineCaseCount}
        color="success"
      />
    </BarPanel>
  );
}
