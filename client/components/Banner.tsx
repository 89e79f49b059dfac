import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import {
  type IconName,
  MAX_FONT_SCALE,
  radii,
  spacing,
  textStyles,
  useTintStyles,
} from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const TONE_ICONS = {
  info: "info",
  success: "circle-check",
  warning: "triangle-alert",
  danger: "circle-alert",
} satisfies Record<string, IconName>;

interface BannerProps {
  /** A "danger" banner is announced to screen readers. */
  tone: keyof typeof TONE_ICONS;
  title: string;
  message?: string;
  icon?: IconName;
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
  const tintStyles = useTintStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const titleLineHeight = textStyles.bodyStrong.lineHeight * fontScale;
  const isError = tone === "danger";
  useAnnouncement(isError ? `${title} ${message ?? ""}` : undefined);
  return (
    <View
      role={isError ? "alert" : undefined}
      style={[styles.banner, tintStyles[tone]]}
    >
      <View style={[styles.icon, { height: titleLineHeight }]}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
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
            icon="x"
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
