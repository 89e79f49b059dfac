import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ChipBar } from "@/components/ChipBar";
import { EmptyView } from "@/components/EmptyView";
import { GroupedList } from "@/components/GroupedList";
import { Panel } from "@/components/Panel";
import { useServices } from "@/hooks/useServices";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useStructuralSharing } from "@/hooks/useStructuralSharing";
import type { PickStatus } from "@/lib/cases/caseSchema";
import {
  formatPickProgress,
  getPickProgress,
  PICK_SECTION_LABELS,
  PICK_SECTIONS,
  type PickLine,
  type PickProgress,
} from "@/lib/pick-lists/pickList";
import { runAndReportError } from "@/stores/overlayStore";
import { spacing } from "@/theme";

import { PickProgressBar } from "./PickProgressBar";
import { PickRow } from "./PickRow";

/** Null selects the lines without a status. */
type StatusFilter = "all" | "missing" | null;

interface PickListViewProps<Line extends PickLine> {
  lines: readonly Line[];
  subtitle: string;
  getDetail: (line: Line) => string | null;
  onChangeStatus: (line: Line, status: PickStatus | null) => Promise<void>;
  /** Banners under the progress panel. */
  children?: ReactNode;
}

function getFilterOptions({
  totalCount,
  pickedCount,
  missingCount,
}: PickProgress): { value: StatusFilter; label: string }[] {
  return [
    { value: "all", label: `All ${totalCount}` },
    {
      value: null,
      label: `To pick ${totalCount - pickedCount - missingCount}`,
    },
    { value: "missing", label: `Missing ${missingCount}` },
  ];
}

export function PickListView<Line extends PickLine>({
  lines,
  subtitle,
  getDetail,
  onChangeStatus,
  children,
}: PickListViewProps<Line>): ReactElement {
  const { haptics } = useServices();
  const [filter, setFilter] = useState<StatusFilter>("all");
  const progress = getPickProgress(lines);
  const visibleLines = useStructuralSharing(lines).filter(
    ({ status }) => filter === "all" || status === filter,
  );
  const sections = PICK_SECTIONS.map((section) => ({
    title: PICK_SECTION_LABELS[section],
    detail: section === "hold" ? "In the room, unopened" : undefined,
    items: visibleLines.filter((line) => line.section === section),
  }));

  const changeStatus = useStableCallback(
    (line: Line, status: PickStatus | null) => {
      haptics.playSelection();
      runAndReportError(() => onChangeStatus(line, status));
    },
  );

  return (
    <GroupedList
      sections={sections}
      getKey={(line) => line.key}
      renderItem={(line) => (
        <PickRow
          line={line}
          detail={getDetail(line)}
          onChangeStatus={(status) => changeStatus(line, status)}
        />
      )}
    >
      <ProgressPanel progress={progress} subtitle={subtitle} />
      {children}
      <ChipBar
        label="Show"
        options={getFilterOptions(progress)}
        value={filter}
        onChange={setFilter}
      />
      {visibleLines.length === 0 && (
        <EmptyView
          icon="package-check"
          title={
            filter === "missing" ? "Nothing is missing" : "Nothing left to pick"
          }
          message="Choose All to see the whole list."
        />
      )}
    </GroupedList>
  );
}

function ProgressPanel({
  progress,
  subtitle,
}: {
  progress: PickProgress;
  subtitle: string;
}): ReactElement {
  return (
    <Panel>
      <View style={styles.row}>
        <AppText variant="section" style={styles.count}>
          {formatPickProgress(progress)}
        </AppText>
        {progress.missingCount > 0 && (
          <Badge label={`${progress.missingCount} missing`} color="warning" />
        )}
      </View>
      <PickProgressBar progress={progress} />
      <AppText variant="detail" color="textMuted">
        {subtitle}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  count: { flexShrink: 1 },
});
