import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { CaseStatusBadge } from "@/components/schedule/CaseStatusBadge";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useNow } from "@/hooks/useNow";
import { getCaseDuration, getElapsedMs } from "@/lib/cases/caseDuration";
import type { CaseStatus, Milestone } from "@/lib/cases/caseSchema";
import { isActiveStatus } from "@/lib/cases/caseStatus";
import { formatDuration, formatElapsedTime } from "@/lib/formatDuration";
import { joinDetails } from "@/lib/joinDetails";
import { spacing } from "@/theme";

interface CaseClockProps {
  status: CaseStatus;
  durationMin: number;
  timeline: readonly Milestone[];
}

/** Keeps one height in every status, so the milestone buttons do not move after the first tap. */
export function CaseClock(props: CaseClockProps): ReactElement {
  const { status, durationMin, timeline } = props;
  if (status === "in_progress") return <RunningClock {...props} />;
  const { minutes, isPlanned } = getCaseDuration({ durationMin }, timeline);
  if (status !== "completed")
    return (
      <ClockFace {...props} text={formatElapsedTime(0)} elapsedMin={null} />
    );
  return (
    <ClockFace
      {...props}
      text={formatDuration(minutes)}
      elapsedMin={isPlanned ? null : minutes}
    />
  );
}

function RunningClock(props: CaseClockProps): ReactElement {
  const elapsedMs = getElapsedMs(props.timeline, useNow(millisecondsInSecond));
  return (
    <ClockFace
      {...props}
      text={formatElapsedTime(elapsedMs)}
      elapsedMin={Math.floor(elapsedMs / millisecondsInMinute)}
    />
  );
}

interface ClockFaceProps extends CaseClockProps {
  text: string;
  /** Null when no time was measured. */
  elapsedMin: number | null;
}

function ClockFace({
  status,
  durationMin,
  text,
  elapsedMin,
}: ClockFaceProps): ReactElement {
  const isCompact = useIsShortScreen();
  return (
    <>
      <View style={styles.row}>
        <AppText
          role="timer"
          variant={isCompact ? "title" : "clock"}
          color={elapsedMin === null ? "textMuted" : "text"}
          isTabular={status !== "completed"}
        >
          {text}
        </AppText>
        <CaseStatusBadge status={status} />
      </View>
      {/* On a short screen the milestone buttons need this space. */}
      {!(isCompact && isActiveStatus(status)) && (
        <PlanProgress
          status={status}
          durationMin={durationMin}
          elapsedMin={elapsedMin}
        />
      )}
    </>
  );
}

function PlanProgress({
  status,
  durationMin,
  elapsedMin,
}: Pick<
  ClockFaceProps,
  "status" | "durationMin" | "elapsedMin"
>): ReactElement {
  const overrunMin = (elapsedMin ?? 0) - durationMin;
  return (
    <>
      <ProgressBar
        label="Planned time used"
        fraction={(elapsedMin ?? 0) / durationMin}
        color={overrunMin > 0 ? "warning" : "accentFill"}
      />
      <AppText variant="detail" color="textMuted">
        {joinDetails(
          `${formatDuration(durationMin)} planned`,
          overrunMin > 0 && `${formatDuration(overrunMin)} over`,
          status === "completed" && elapsedMin === null && "not timed",
        )}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
});
