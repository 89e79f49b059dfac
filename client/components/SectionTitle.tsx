import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";

interface SectionTitleProps {
  title: string;
  /** "overline" is the small capitals above a group. */
  variant?: "section" | "heading" | "overline";
  /** Muted text at the end of the line: "2 open · 1 hold". */
  detail?: string;
  trailing?: ReactNode;
}

export function SectionTitle({
  title,
  variant = "section",
  detail,
  trailing,
}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        aria-level={2}
        variant={variant}
        color={variant === "overline" ? "textMuted" : "text"}
        style={styles.title}
      >
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  title: { flexShrink: 1 },
});
