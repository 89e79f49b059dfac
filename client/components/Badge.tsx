import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, getTint, radii, spacing, useColors } from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
}

export function Badge({
  label,
  color = "textMuted",
  icon,
}: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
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
