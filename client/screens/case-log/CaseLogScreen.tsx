import type { ReactElement } from "react";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { LogEntryList } from "@/components/case-log/LogEntryList";
import { EmptyView } from "@/components/EmptyView";
import { ExportCaseLogButton } from "@/components/export/ExportCaseLogButton";
import { FirstSyncNotice } from "@/components/schedule/FirstSyncNotice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SkeletonList } from "@/components/SkeletonList";
import { WrappingRow } from "@/components/WrappingRow";
import { useCaseLog } from "@/hooks/useCaseLog";
import { useIsLoadingCases } from "@/hooks/useCaseRecords";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { isLoggedCase } from "@/lib/case-log/logEntries";
import { describeLogFilter } from "@/lib/case-log/logFilter";
import { DEFAULT_LOG_SELECTION } from "@/lib/case-log/logSelection";
import type { RootScreenProps } from "@/navigation/types";

export function CaseLogScreen({
  route,
  navigation,
}: RootScreenProps<"CaseLog">): ReactElement {
  const selection = route.params?.selection ?? DEFAULT_LOG_SELECTION;
  const dateFormat = useDateFormat();
  const log = useCaseLog(selection);
  const cases = useScreenRecords((state) => state.cases);
  const pastCaseButton = (
    <Button
      label="Log a past case"
      onPress={() => navigation.navigate("CaseEditor", { isPastCase: true })}
    />
  );

  if (!Array.from(cases.values()).some(isLoggedCase)) {
    return <EmptyCaseLog action={pastCaseButton} />;
  }
  return (
    <Screen>
      <ScreenHeader
        title="Case log"
        trailing={
          <ExportCaseLogButton
            entries={log.entries}
            filterDescription={describeLogFilter(log.filter, dateFormat)}
          />
        }
      />
      <LogEntryList
        log={log}
        onChangeSelection={(next) => navigation.setParams({ selection: next })}
      />
      <BottomBar>
        <WrappingRow>
          <Button
            variant="secondary"
            label="Statistics"
            onPress={() => navigation.navigate("CaseStatistics", { selection })}
          />
          {pastCaseButton}
        </WrappingRow>
      </BottomBar>
    </Screen>
  );
}

function EmptyCaseLog({ action }: { action: ReactElement }): ReactElement {
  const isLoading = useIsLoadingCases();
  return (
    <Screen>
      <ScreenHeader title="Case log" />
      <ScreenScrollView>
        <FirstSyncNotice />
        {isLoading ? (
          <SkeletonList label="Loading cases" />
        ) : (
          <EmptyView
            icon="notebook-text"
            title="No completed cases yet"
            message="Each case you complete is logged here with its duration."
          >
            {action}
          </EmptyView>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
