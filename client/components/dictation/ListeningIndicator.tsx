import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import type { DictationControls } from "@/hooks/useDictation";
import { createThemedStyles, radii, spacing } from "@/theme";

const PULSE_DURATION_MS = 700;

/** A pulsing dot with the status, and the words recognized so far. */
export function ListeningIndicator({
  dictation,
}: {
  dictation: DictationControls;
}): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <View style={styles.row}>
      <Animated.View style={[styles.dot, pulseStyle]} />
      <AppText variant="detailStrong" color="accentText">
        {dictation.status === "listening" ? "Listening…" : "Starting…"}
      </AppText>
      {dictation.interimText !== "" && (
        <AppText variant="detail" style={styles.interimText}>
          {dictation.interimText}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
  interimText: { flexShrink: 1 },
}));
