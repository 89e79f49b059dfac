import { minutesInHour } from "date-fns/constants";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { FirstSyncNotice } from "@/components/schedule/FirstSyncNotice";
import { StatTiles } from "@/components/StatTiles";
import type { CaseLog } from "@/hooks/useCaseLog";
import {
  type LogSelection,
  UNFILTERED_LOG_SELECTION,
} from "@/lib/case-log/logSelection";
import type { LogTotals } from "@/lib/case-log/logStatistics";
import { formatDuration } from "@/lib/formatDuration";

import { LogFilterBar } from "./LogFilterBar";
import { MonthChart } from "./MonthChart";

const NO_VALUE = "–";

interface LogOverviewProps {
  log: CaseLog;
  onChangeSelection: (selection: LogSelection) => void;
}

/** The filters, totals and monthly chart that head both the log and its statistics. */
export function LogOverview({
  log,
  onChangeSelection,
}: LogOverviewProps): ReactElement {
  return (
    <>
      <FirstSyncNotice />
      <LogFilterBar log={log} onChange={onChangeSelection} />
      {log.entries.length === 0 ? (
        <EmptyView
          icon="search-x"
          title="No matching cases"
          message="No completed case fits these dates and filters."
        >
          <Button
            variant="secondary"
            label="Show all cases"
            onPress={() => onChangeSelection(UNFILTERED_LOG_SELECTION)}
          />
        </EmptyView>
      ) : (
        <>
          <TotalTiles totals={log.totals} />
          <AfterFirstFrame>
            <MonthChart monthCounts={log.monthCounts} />
          </AfterFirstFrame>
        </>
      )}
    </>
  );
}

/** From an hour up it shows whole hours, which fit the tile. */
function formatTotalTime(minutes: number): string {
  return minutes < minutesInHour
    ? formatDuration(minutes)
    : `${Math.round(minutes / minutesInHour)} h`;
}

function TotalTiles({ totals }: { totals: LogTotals }): ReactElement {
  const { caseCount, timedCaseCount, timedMinutes, timeOutPercent } = totals;
  return (
    <StatTiles
      tiles={[
        { label: "Cases", value: String(caseCount) },
        {
          label: "In room",
          value:
            timedCaseCount === 0 ? NO_VALUE : formatTotalTime(timedMinutes),
        },
        {
          label: "Time Out",
          value: timeOutPercent === null ? NO_VALUE : `${timeOutPercent}%`,
        },
      ]}
    />
  );
}
