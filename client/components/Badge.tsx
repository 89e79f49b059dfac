import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  type ColorName,
  type IconName,
  radii,
  spacing,
  useTintStyles,
} from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({
  label,
  color = "textMuted",
  icon,
}: BadgeProps): ReactElement {
  const tintStyles = useTintStyles();
  return (
    <View style={[styles.badge, tintStyles[color]]}>
      {icon && <Icon name={icon} color={color} size="xs" />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
