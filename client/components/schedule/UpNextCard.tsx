import { useNavigation } from "@react-navigation/native";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Panel } from "@/components/Panel";
import { PickProgressBar } from "@/components/pick-lists/PickProgressBar";
import { useCard } from "@/hooks/useCard";
import { useCaseRecords, useTimeline } from "@/hooks/useCaseRecords";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useNow } from "@/hooks/useNow";
import { getMinutesBetween } from "@/lib/cases/caseDuration";
import { formatRoomAndTime, getMilestoneLabel } from "@/lib/cases/caseLabels";
import type { Case, Milestone } from "@/lib/cases/caseSchema";
import { findUpNextCase } from "@/lib/cases/upcomingCases";
import type { DateFormat } from "@/lib/dateFormat";
import { formatDuration } from "@/lib/formatDuration";
import { joinDetails } from "@/lib/joinDetails";
import {
  buildPickList,
  describePickProgress,
  getPickProgress,
} from "@/lib/pick-lists/pickList";
import { createThemedStyles, spacing } from "@/theme";

/** The running case, or else the next scheduled one. Renders nothing without either. */
export function UpNextCard(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const surgicalCase = findUpNextCase(useCaseRecords(), now);
  if (!surgicalCase) return null;
  return (
    <UpNextPanel
      surgicalCase={surgicalCase}
      now={now}
      onPress={() =>
        navigation.navigate("CaseDetail", { caseId: surgicalCase.id })
      }
    />
  );
}

/** Returns the latest milestone of a running case, otherwise how far away `startAt` is. */
function describeTiming(
  startAt: string,
  latest: Milestone | undefined,
  now: Date,
  dateFormat: DateFormat,
): string {
  if (latest)
    return `${getMilestoneLabel(latest)} ${dateFormat.formatTime(latest.at)}`;
  if (!isSameDay(startAt, now)) return dateFormat.formatShortDay(startAt);
  const minutes = getMinutesBetween(now.toISOString(), startAt);
  if (minutes === 0) return "now";
  return minutes > 0
    ? `in ${formatDuration(minutes)}`
    : `${formatDuration(-minutes)} late`;
}

interface UpNextPanelProps {
  surgicalCase: Case;
  now: Date;
  onPress: () => void;
}

function UpNextPanel({
  surgicalCase,
  now,
  onPress,
}: UpNextPanelProps): ReactElement {
  const styles = useStyles();
  const dateFormat = useDateFormat();
  const latestMilestone = useTimeline(surgicalCase.id).at(-1);
  const card = useCard(surgicalCase.cardId);
  const progress = getPickProgress(
    buildPickList(card?.items ?? [], surgicalCase.pickStatuses),
  );
  const hasPickList = progress.totalCount > 0;
  const subtitle = joinDetails(
    surgicalCase.surgeonName,
    hasPickList && describePickProgress(progress),
  );
  return (
    <Panel onPress={onPress} style={styles.panel}>
      <View style={[styles.row, styles.wrapping]}>
        <AppText
          variant="overline"
          color={latestMilestone ? "success" : "accentText"}
          style={styles.text}
        >
          {joinDetails(
            latestMilestone ? "In progress" : "Up next",
            formatRoomAndTime(surgicalCase, dateFormat),
          )}
        </AppText>
        <AppText variant="detail" color="textMuted" style={styles.text}>
          {describeTiming(
            surgicalCase.startAt,
            latestMilestone,
            now,
            dateFormat,
          )}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading">{surgicalCase.procedure}</AppText>
          {subtitle !== "" && (
            <AppText variant="detail" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      {hasPickList && (
        <View aria-hidden>
          <PickProgressBar progress={progress} />
        </View>
      )}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { paddingVertical: spacing.md, borderColor: colors.accentText },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: "wrap" },
  text: { flexShrink: 1 },
}));
