import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import {
  getTint,
  MAX_FONT_SCALE,
  radii,
  spacing,
  textStyles,
  useColors,
} from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const TONE_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  /** A "danger" banner is announced to screen readers. */
  tone: keyof typeof TONE_ICONS;
  title: string;
  message?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  tone,
  title,
  message,
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const titleLineHeight = textStyles.bodyStrong.lineHeight * fontScale;
  const isError = tone === "danger";
  useAnnouncement(isError ? `${title} ${message ?? ""}` : undefined);
  return (
    <View
      role={isError ? "alert" : undefined}
      style={[styles.banner, { backgroundColor: getTint(colors[tone]) }]}
    >
      <View style={[styles.icon, { height: titleLineHeight }]}>
        <Icon icon={icon ?? TONE_ICONS[tone]} color={tone} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="detail">{message}</AppText>}
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            label="Dismiss"
            variant="plain"
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  icon: { justifyContent: "center" },
  text: { flex: 1, gap: 2 },
  action: {
    alignSelf: "flex-start",
    justifyContent: "flex-start",
    marginTop: -6,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md },
});
