import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { announceMessage } from "@/hooks/useAnnouncement";
import {
  setToastHeight,
  useOverlayLayoutStore,
} from "@/stores/overlayLayoutStore";
import {
  dismissToast,
  runAndReportError,
  type Toast,
} from "@/stores/overlayStore";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** The gap between a toast and the bar, keyboard or screen edge under it. */
export const TOAST_MARGIN = spacing.md;

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, action, isError } = toast;
  const keyboardHeight = useKeyboardState((state) => state.height);
  const barHeight = useOverlayLayoutStore((state) =>
    Math.max(0, ...state.barHeightsById.values()),
  );
  const bottom =
    Math.max(insets.bottom, barHeight, keyboardHeight) + TOAST_MARGIN;

  useEffect(() => {
    announceMessage(toast.message);
    const isLong = toast.action !== undefined || toast.isError;
    const timer = setTimeout(
      dismissToast,
      isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => () => setToastHeight(0), []);

  return (
    <View style={[styles.container, { bottom }]}>
      <View
        role="status"
        onLayout={(event) => setToastHeight(event.nativeEvent.layout.height)}
        style={[
          styles.toast,
          isError && styles.error,
          !action && styles.passive,
        ]}
      >
        <AppText
          variant="label"
          color={isError ? "danger" : "text"}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              dismissToast();
              runAndReportError(action.onPress);
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: 480,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  error: { borderColor: colors.danger },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: spacing.md },
}));
