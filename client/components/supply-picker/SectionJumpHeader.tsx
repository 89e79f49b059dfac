import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/theme";

interface SectionJumpHeaderProps {
  title: string;
  onPress: () => void;
}

/** A section's title that opens the list of all sections. */
export function SectionJumpHeader({
  title,
  onPress,
}: SectionJumpHeaderProps): ReactElement {
  return (
    <Touchable
      aria-label={`${title}. Jump to a group`}
      onPress={onPress}
      style={styles.header}
    >
      <AppText variant="overline" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detailStrong" color="accentText">
        Jump
      </AppText>
      <Icon name="chevrons-up-down" color="accentText" size="sm" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  title: { flex: 1 },
});
