import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Panel } from "@/components/Panel";
import { ProgressBar } from "@/components/ProgressBar";
import { joinDetails } from "@/lib/joinDetails";
import { type ColorName, spacing } from "@/theme";

interface BarPanelProps {
  title: string;
  /** Read by screen readers instead of `title`. */
  summary?: string;
  /** Says which cases the bars are computed from. */
  footnote?: string;
  children: ReactNode;
}

/** A titled horizontal bar chart whose children are `Bar`s. */
export function BarPanel({
  title,
  summary,
  footnote,
  children,
}: BarPanelProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <AppText
        role="heading"
        aria-level={2}
        aria-label={summary}
        variant="overline"
        color="textMuted"
      >
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="detail" color="textMuted">
          {footnote}
        </AppText>
      )}
    </Panel>
  );
}

interface BarProps {
  label: string;
  value: string;
  fraction: number;
  color?: ColorName;
  /** Shown under the bar; each wraps as a whole. */
  details?: readonly string[];
}

export function Bar({
  label,
  value,
  fraction,
  color,
  details = [],
}: BarProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(`${label}: ${value}`, ...details)}
      style={styles.bar}
    >
      <View style={styles.labels}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      <ProgressBar label={label} fraction={fraction} color={color} />
      {details.length > 0 && (
        <View style={styles.details}>
          {details.map((detail) => (
            <AppText
              key={detail}
              variant="detail"
              color="textMuted"
              style={styles.detail}
            >
              {detail}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  bar: { gap: spacing.xs },
  labels: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  label: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  detail: { flexShrink: 1 },
});
