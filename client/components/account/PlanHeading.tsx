import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { createThemedStyles, spacing } from "@/theme";

interface PlanHeadingProps {
  title: string;
  message: string;
}

export function PlanHeading({
  title,
  message,
}: PlanHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.tile}>
        <Icon name="crown" color="onAccentFill" size="xxl" />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    alignItems: "center",
    gap: spacing.sm,
    marginVertical: spacing.md,
  },
  tile: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: 20,
    backgroundColor: colors.accentFill,
  },
}));
