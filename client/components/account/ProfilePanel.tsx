import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { User } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Panel } from "@/components/Panel";
import { useHasPaidPlan } from "@/hooks/useHasPaidPlan";
import { PLAN_LABELS } from "@/lib/account/plans";
import { getJobTitle } from "@/lib/account/profile";
import { spacing } from "@/theme";

import { Avatar } from "./Avatar";

export function ProfilePanel({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();
  const hasPaidPlan = useHasPaidPlan();
  return (
    <Panel
      accessibilityHint="Edits your profile"
      style={styles.panel}
      onPress={() => navigation.navigate("Profile")}
    >
      <Avatar name={user.displayName} isLarge />
      <View style={styles.details}>
        <View style={styles.text}>
          <AppText variant="heading">
            {user.displayName || "Add your name"}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {getJobTitle(user.role) || "Edit your profile"}
          </AppText>
        </View>
        {hasPaidPlan && (
          <Badge label={PLAN_LABELS[user.plan]} color="accentText" />
        )}
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
