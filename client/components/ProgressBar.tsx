import type { ReactElement } from "react";
import { View } from "react-native";

import { type ColorName, createThemedStyles, radii, useColors } from "@/theme";

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = "accentFill",
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  fill: { height: 8, borderRadius: radii.pill },
}));
