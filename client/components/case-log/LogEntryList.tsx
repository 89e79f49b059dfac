import type { ReactElement } from "react";

import { GroupedList } from "@/components/GroupedList";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import type { CaseLog } from "@/hooks/useCaseLog";
import { useDateFormat } from "@/hooks/useDateFormat";
import { groupByMonth } from "@/lib/case-log/logGroups";
import type { LogSelection } from "@/lib/case-log/logSelection";
import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";

import { LogEntryRow } from "./LogEntryRow";
import { LogOverview } from "./LogOverview";

interface LogEntryListProps {
  log: CaseLog;
  onChangeSelection: (selection: LogSelection) => void;
}

export function LogEntryList({
  log,
  onChangeSelection,
}: LogEntryListProps): ReactElement {
  const { formatMonth } = useDateFormat();
  // The rows start below the totals and the chart, which need not wait for them.
  const listedEntries = useAfterPaint(log.entries);
  const sections = groupByMonth(listedEntries).map(
    ({ monthStart, entries }) => ({
      title: joinDetails(
        formatMonth(monthStart),
        formatCount(entries.length, "case"),
      ),
      items: entries,
    }),
  );
  return (
    <GroupedList
      sections={sections}
      titleVariant="overline"
      getKey={(entry) => entry.surgicalCase.id}
      renderItem={(entry) => <LogEntryRow entry={entry} />}
    >
      <LogOverview log={log} onChangeSelection={onChangeSelection} />
    </GroupedList>
  );
}
