import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { getSpecialtyStyle } from "@/components/specialtyStyle";
import { summarizeChart } from "@/lib/case-log/chartSummary";
import type { LogEntry } from "@/lib/case-log/logEntries";
import { groupByField, type GroupField } from "@/lib/case-log/logGroups";
import { getMedianDurations } from "@/lib/case-log/logStatistics";
import { formatDuration } from "@/lib/formatDuration";

import { Bar, BarPanel } from "./BarPanel";

const NULL_GROUP_LABEL = "Not recorded";
const INITIAL_BAR_COUNT = 5;
const BAR_PAGE_SIZE = 15;

interface GroupBreakdownProps {
  title: string;
  field: GroupField;
  entries: readonly LogEntry[];
}

function describeMedians(entries: readonly LogEntry[]): string[] {
  const medians = getMedianDurations(entries);
  if (!medians) return [];
  return [
    `Median ${formatDuration(medians.actualMin)}`,
    `Planned ${formatDuration(medians.plannedMin)}`,
  ];
}

/** Charts the number of `entries` for each value of `field`, most frequent first. */
export function GroupBreakdown({
  title,
  field,
  entries,
}: GroupBreakdownProps): ReactElement {
  const [barCount, setBarCount] = useState(INITIAL_BAR_COUNT);
  const groups = groupByField(entries, field);
  const maxCount = groups[0]?.entries.length ?? 1;
  const summary = summarizeChart(
    title,
    groups.map((group) => ({
      label: group.label ?? NULL_GROUP_LABEL,
      caseCount: group.entries.length,
    })),
  );
  return (
    <BarPanel title={title} summary={summary}>
      {groups.slice(0, barCount).map((group, index) => (
        <Bar
          key={index}
          label={group.label ?? NULL_GROUP_LABEL}
          value={String(group.entries.length)}
          fraction={group.entries.length / maxCount}
          color={
            field === "specialty"
              ? getSpecialtyStyle(group.label).color
              : undefined
          }
          details={
            field === "procedure" ? describeMedians(group.entries) : undefined
          }
        />
      ))}
      {groups.length > barCount && (
        <Button
          variant="link"
          label="Show more"
          accessibilityLabel={`Show more: ${title}`}
          onPress={() => setBarCount(barCount + BAR_PAGE_SIZE)}
        />
      )}
    </BarPanel>
  );
}
