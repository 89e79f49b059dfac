import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { getSpecialtyStyle } from "@/components/specialtyStyle";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { LogEntry } from "@/lib/case-log/logEntries";
import { formatOperatingRoom } from "@/lib/cases/operatingRoom";
import { formatDuration } from "@/lib/formatDuration";
import { joinDetails } from "@/lib/joinDetails";
import { spacing } from "@/theme";

export function LogEntryRow({ entry }: { entry: LogEntry }): ReactElement {
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormat();
  const { id, procedure, specialty, orName } = entry.surgicalCase;
  const { minutes, isPlanned } = entry.duration;
  return (
    <ListRow
      title={procedure}
      leading={<IconTile {...getSpecialtyStyle(specialty)} />}
      onPress={() => navigation.navigate("CaseDetail", { caseId: id })}
    >
      <View style={styles.details}>
        <AppText variant="detail" color="textMuted" style={styles.text}>
          {joinDetails(
            formatShortDate(entry.startTime),
            formatOperatingRoom(orName),
          )}
        </AppText>
        <AppText
          variant={isPlanned ? "detail" : "detailStrong"}
          color={isPlanned ? "textMuted" : "text"}
          style={styles.text}
        >
          {isPlanned
            ? `${formatDuration(minutes)} planned`
            : formatDuration(minutes)}
        </AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
