import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { spacing } from "@/theme";

import { AppText } from "./AppText";

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Buttons at the end of the label's line. */
  labelTrailing?: ReactNode;
  /** Shown under the error or hint. */
  footer?: ReactNode;
}

/** The frame of a form control: its label above, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  labelTrailing,
  footer,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        {labelTrailing}
      </View>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" color="textMuted">
          {hint}
        </AppText>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: "row", alignItems: "center", marginBottom: -2 },
  label: { flex: 1 },
});
