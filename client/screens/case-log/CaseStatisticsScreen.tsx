import { type ReactElement, useDeferredValue, useState } from "react";

import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { GroupBreakdown } from "@/components/case-log/GroupBreakdown";
import { LogOverview } from "@/components/case-log/LogOverview";
import {
  DurationPanel,
  TimeOutPanel,
} from "@/components/case-log/TimingPanels";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { useCaseLog } from "@/hooks/useCaseLog";
import type { RootScreenProps } from "@/navigation/types";

const BREAKDOWNS = [
  { title: "By procedure", field: "procedure" },
  { title: "By specialty", field: "specialty" },
  { title: "By role", field: "ownerRole" },
] as const;

export function CaseStatisticsScreen({
  route,
}: RootScreenProps<"CaseStatistics">): ReactElement {
  const [selection, setSelection] = useState(route.params.selection);
  const log = useCaseLog(selection);
  const { entries, totals } = log;
  // The breakdowns are below the fold, so the totals need not wait for them.
  const breakdownEntries = useDeferredValue(entries);
  return (
    <Screen>
      <ScreenHeader title="Statistics" />
      <ScreenScrollView>
        <LogOverview log={log} onChangeSelection={setSelection} />
        <AfterFirstFrame>
          <DurationPanel entries={entries} />
          <TimeOutPanel totals={totals} />
          {breakdownEntries.length > 0 &&
            BREAKDOWNS.map((breakdown) => (
              <GroupBreakdown
                key={breakdown.field}
                {...breakdown}
                entries={breakdownEntries}
              />
            ))}
        </AfterFirstFrame>
      </ScreenScrollView>
    </Screen>
  );
}
