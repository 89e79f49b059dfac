import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { createThemedStyles, spacing } from "@/theme";

/** Always trails a name: in front, a quantity reads as part of a suture size. */
export function QuantityBadge({
  quantity,
}: {
  quantity: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="bodyStrong" isCentered isTabular>
        {`×${quantity}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 42,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
}));
