import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ListGroup } from "@/components/ListGroup";
import { ReminderNotice } from "@/components/schedule/ReminderNotice";
import { SectionTitle } from "@/components/SectionTitle";
import { useCard } from "@/hooks/useCard";
import { useDateFormat } from "@/hooks/useDateFormat";
import { formatTimeRange } from "@/lib/cases/caseLabels";
import type { Case, CaseStatus } from "@/lib/cases/caseSchema";
import { formatReminderOffset } from "@/lib/cases/reminders";
import { spacing } from "@/theme";

interface CaseInfoProps {
  surgicalCase: Case;
  status: CaseStatus;
}

export function CaseInfo({
  surgicalCase,
  status,
}: CaseInfoProps): ReactElement {
  const dateFormat = useDateFormat();
  const { cardId, startAt, specialty, ownerRole, members } = surgicalCase;
  const card = useCard(cardId);
  const reminderMin = status === "scheduled" ? surgicalCase.reminderMin : null;
  return (
    <>
      {reminderMin !== null && <ReminderNotice />}
      <SectionTitle variant="overline" title="Details" />
      <ListGroup>
        <InfoRow label="Date" value={dateFormat.formatDate(startAt)} />
        <InfoRow
          label="Planned"
          value={formatTimeRange(surgicalCase, dateFormat)}
        />
        {specialty !== null && <InfoRow label="Specialty" value={specialty} />}
        {ownerRole !== null && <InfoRow label="My role" value={ownerRole} />}
        {reminderMin !== null && (
          <InfoRow label="Reminder" value={formatReminderOffset(reminderMin)} />
        )}
        {cardId !== null && !card && (
          <InfoRow label="Card" value="No longer available" />
        )}
      </ListGroup>
      {members.length > 0 && (
        <>
          <SectionTitle variant="overline" title="Team" />
          <ListGroup>
            {members.map(({ name, role }, index) => (
              <InfoRow key={index} label={role || "Team member"} value={name} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

function InfoRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="textMuted" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
});
