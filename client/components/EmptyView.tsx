import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { type IconName, spacing } from "@/theme";

import { AppText } from "./AppText";
import { CardStackDrawing } from "./CardStackDrawing";

interface EmptyViewProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Set for an error or an empty search result, which appear away from a screen reader's focus. */
  isAnnounced?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** A drawing, a sentence and an action: for empty, no-result, offline and error states. */
export function EmptyView({
  title,
  message,
  icon,
  isAnnounced = false,
  children,
}: EmptyViewProps): ReactElement {
  useAnnouncement(isAnnounced ? `${title}. ${message}` : undefined);
  return (
    <View style={styles.container}>
      <CardStackDrawing icon={icon} />
      <AppText
        role="heading"
        aria-level={2}
        variant="section"
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm, maxWidth: "100%" },
  message: { width: "100%", maxWidth: 288 },
  actions: { alignSelf: "stretch", gap: spacing.md, marginTop: spacing.md },
});
