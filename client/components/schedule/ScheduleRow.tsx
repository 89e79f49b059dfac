import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Panel } from "@/components/Panel";
import { getSpecialtyStyle } from "@/components/specialtyStyle";
import { useCaseStatus } from "@/hooks/useCaseRecords";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useTimeColumnWidth } from "@/hooks/useTimeColumnWidth";
import { toDayKey } from "@/lib/cases/calendarDays";
import { getCaseInterval } from "@/lib/cases/caseInterval";
import type { Case } from "@/lib/cases/caseSchema";
import { formatOperatingRoom } from "@/lib/cases/operatingRoom";
import { joinDetails } from "@/lib/joinDetails";
import { radii, spacing, useColors } from "@/theme";

import { CaseStatusBadge } from "./CaseStatusBadge";

interface ScheduleRowProps {
  surgicalCase: Case;
  /** The day that the list shows; an overnight case has two. */
  dayKey: string;
  hasOverlap: boolean;
}

export function ScheduleRow({
  surgicalCase,
  dayKey,
  hasOverlap,
}: ScheduleRowProps): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const { formatTime, formatShortDate } = useDateFormat();
  const timeWidth = useTimeColumnWidth();
  const status = useCaseStatus(surgicalCase);
  const { id, procedure, orName, surgeonName, specialty } = surgicalCase;
  const { start, end } = getCaseInterval(surgicalCase);
  const textColor = status === "cancelled" ? "textMuted" : "text";
  const stripeColor = colors[getSpecialtyStyle(specialty).color];
  return (
    <Panel
      onPress={() => navigation.navigate("CaseDetail", { caseId: id })}
      style={styles.row}
    >
      <View style={{ minWidth: timeWidth }}>
        <AppText variant="bodyStrong" color={textColor} isTabular>
          {formatTime(start)}
        </AppText>
        <AppText variant="detail" color="textMuted" isTabular>
          {formatTime(end)}
        </AppText>
      </View>
      <View style={[styles.body, timeWidth !== undefined && styles.narrowBody]}>
        <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
        <AppText variant="bodyStrong" color={textColor}>
          {procedure}
        </AppText>
        <View style={styles.details}>
          <AppText variant="detail" color="textMuted" style={styles.subtitle}>
            {joinDetails(formatOperatingRoom(orName), surgeonName)}
          </AppText>
          {toDayKey(start) !== dayKey && (
            <Badge icon="moon" label={`From ${formatShortDate(start)}`} />
          )}
          {toDayKey(end - 1) !== dayKey && (
            <Badge icon="moon" label={`Until ${formatShortDate(end)}`} />
          )}
          {status !== "scheduled" && <CaseStatusBadge status={status} />}
          {status === "scheduled" && hasOverlap && (
            <Badge icon="triangle-alert" label="Overlap" color="warning" />
          )}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 10,
    padding: spacing.md,
  },
  body: { flexGrow: 1, flexBasis: "70%", gap: 2, paddingLeft: spacing.lg },
  narrowBody: { flexBasis: "62%" },
  stripe: {
    position: "absolute",
    top: 2,
    bottom: 2,
    left: 0,
    width: 5,
    borderRadius: radii.pill,
  },
  details: {
    minHeight: spacing.xl,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  subtitle: { flexGrow: 1, flexShrink: 1 },
});
