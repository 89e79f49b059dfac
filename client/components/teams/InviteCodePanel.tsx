import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Panel } from "@/components/Panel";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { buildInviteMessage, formatInviteCode } from "@/lib/teams/inviteCode";
import type { Team } from "@/lib/teams/teamSchema";
import { showToast } from "@/stores/overlayStore";
import { spacing } from "@/theme";

export function InviteCodePanel({ team }: { team: Team }): ReactElement {
  const { clipboard, sharing } = useServices();
  const shareCode = useExclusiveAction(() =>
    sharing.shareText(buildInviteMessage(team)),
  );
  const copyCode = useExclusiveAction(async () => {
    await clipboard.writeText(team.inviteCode);
    showToast({ message: "Invite code copied" });
  });
  return (
    <Panel>
      <AppText variant="overline" color="textMuted" isCentered>
        Invite code
      </AppText>
      <AppText variant="code" isCentered selectable>
        {formatInviteCode(team.inviteCode)}
      </AppText>
      <AppText variant="detail" color="textMuted" isCentered>
        New members join as viewers.
      </AppText>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="copy"
          label="Copy"
          accessibilityLabel="Copy invite code"
          style={styles.button}
          onPress={copyCode}
        />
        <Button
          icon="share-2"
          label="Share"
          accessibilityLabel="Share invite code"
          style={styles.button}
          onPress={shareCode}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  button: { flexGrow: 1 },
});
