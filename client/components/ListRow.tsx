import type { ReactElement, ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { type ColorName, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ListRowProps extends AccessibilityProps {
  /** Without it, `children` are the row's only text. */
  title?: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle: badges or further lines. */
  children?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="detail" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );
  if (onPress) {
    return (
      <Touchable
        onPress={() => onPress()}
        style={styles.row}
        {...accessibilityProps}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.primaryButton,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
