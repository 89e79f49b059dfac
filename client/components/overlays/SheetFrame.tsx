import { type ReactElement, type ReactNode, useEffect } from "react";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import {
  createThemedStyles,
  radii,
  spacing,
  TRANSITION_DURATION_MS,
} from "@/theme";

const TIMING = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.exp),
};
// Longer than a scroll view's threshold, so that content which can scroll takes the drag.
const DRAG_START_DISTANCE = 24;
const DISMISS_DISTANCE = 96;
/** In points per second. */
const DISMISS_VELOCITY = 800;

interface SheetFrameProps {
  isHidden?: boolean;
  isClosing?: boolean;
  isFullHeight?: boolean;
  /** Whether a swipe down or a tap on the backdrop calls `onDismiss`. */
  canDismiss?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** A sheet's backdrop and its surface, which slides in and out, follows a drag and stays above the keyboard. */
export function SheetFrame({
  isHidden = false,
  isClosing = false,
  isFullHeight = false,
  canDismiss = true,
  onDismiss,
  children,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const visibleFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    if (!isHidden) dragOffset.set(0);
    visibleFraction.set(withTiming(isHidden ? 0 : 1, TIMING));
  }, [isHidden, dragOffset, visibleFraction]);

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: visibleFraction.get(),
  }));
  const surfaceStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${100 * (1 - visibleFraction.get())}%` as const },
      { translateY: dragOffset.get() },
    ],
  }));

  const swipe = Gesture.Pan()
    .withTestId("sheetSwipe")
    .enabled(canDismiss)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissed =
        translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isCompleted && isDismissed) scheduleOnRN(onDismiss);
      else dragOffset.set(withTiming(0, TIMING));
    });

  // A closing sheet absorbs the second tap of a double tap, which would press the control under it.
  const hiddenPointerEvents = isClosing ? "box-only" : "none";

  return (
    <Animated.View
      pointerEvents={isHidden ? hiddenPointerEvents : "auto"}
      style={[styles.layer, isHidden && !isClosing && styles.invisible]}
    >
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable
          tabIndex={-1}
          onPress={() => canDismiss && onDismiss()}
          style={styles.fill}
        />
      </Animated.View>

      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isHidden}
        pointerEvents={isHidden ? "none" : "box-none"}
        // The keyboard covers the content's padding for the home indicator.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.keyboardArea, { paddingTop: insets.top + spacing.lg }]}
      >
        <GestureDetector gesture={swipe}>
          <Animated.View
            style={[styles.surface, isFullHeight && styles.fill, surfaceStyle]}
          >
            <View style={styles.handle} />
            {children}
          </Animated.View>
        </GestureDetector>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  layer: { position: "absolute", inset: 0, overflow: "hidden" },
  // A disabled KeyboardAvoidingView keeps its last padding, which can hold the surface on screen.
  invisible: { opacity: 0 },
  keyboardArea: { flex: 1, justifyContent: "flex-end" },
  surface: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  fill: { flex: 1 },
}));
