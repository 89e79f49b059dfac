import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from "@gorhom/bottom-sheet";
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useId,
  useRef,
} from "react";
import { Keyboard, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { registerOpenSheet, useIsSheetCovered } from "@/stores/overlayStore";
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  TRANSITION_DURATION_MS,
} from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { IsInSheetContext } from "./sheetContext";
import { SheetScrollView } from "./SheetScrollView";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const ANIMATION_CONFIG = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.exp),
};

interface SheetProps {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  /**
   * The sheet fills the screen, and `children` bring their own gutter and
   * scrollable. Otherwise it fits its content and scrolls when that is too tall.
   */
  isFullHeight?: boolean;
  /** Set to false on a form, so that only `onClose` can discard its input. */
  canSwipeToClose?: boolean;
  /** Rendered in a portal: keep an input's state inside a child component. */
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  closeLabel = "Close",
  isFullHeight = false,
  canSwipeToClose = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const sheetId = useId();
  useAndroidBack(onClose);
  useAnnouncement(title);
  useEffect(() => registerOpenSheet(sheetId), [sheetId]);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // Without this, a modal that unmounts before it starts to slide in stays in its portal.
    return () => modal?.dismiss();
  }, []);

  function handleDismiss(): void {
    // The library also reports the dismissal that follows an unmount.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={canSwipeToClose ? SheetBackdrop : StaticSheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={canSwipeToClose}
      enableHandlePanningGesture={canSwipeToClose}
      enablePanDownToClose={canSwipeToClose}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value>
        <SheetBody
          sheetId={sheetId}
          label={title}
          isFullHeight={isFullHeight}
          onClose={onClose}
        >
          <View style={[styles.header, isFullHeight && styles.gutter]}>
            <AppText role="heading" variant="section" style={styles.fill}>
              {title}
            </AppText>
            <Button
              variant="link"
              label={closeLabel}
              style={styles.closeButton}
              onPress={onClose}
            />
          </View>
          {children}
        </SheetBody>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

interface SheetBodyProps {
  sheetId: string;
  label: string;
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

function SheetBody({
  sheetId,
  label,
  isFullHeight,
  onClose,
  children,
}: SheetBodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsSheetCovered(sheetId);
  const dialogProps = {
    role: "dialog",
    "aria-modal": true,
    "aria-label": label,
    "aria-hidden": isCovered,
    // A flattened view is not the native parent of its children, and would miss their escape gesture.
    collapsable: false,
    onAccessibilityEscape: onClose,
  } as const;
  if (isFullHeight) {
    return (
      <View {...dialogProps} style={[styles.body, styles.fill]}>
        {children}
      </View>
    );
  }
  return (
    <SheetScrollView>
      <View
        {...dialogProps}
        style={[
          styles.body,
          styles.gutter,
          styles.spaced,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {children}
      </View>
    </SheetScrollView>
  );
}

function SheetBackdrop({
  style,
  ...backdropProps
}: BottomSheetBackdropProps & { pressBehavior?: "none" }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={style}>
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[style, styles.backdrop]}
      />
    </View>
  );
}

function StaticSheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <SheetBackdrop {...props} pressBehavior="none" />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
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
  body: { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  closeButton: { maxWidth: "50%" },
  gutter: { paddingHorizontal: spacing.lg },
  spaced: { gap: spacing.md },
  fill: { flex: 1 },
}));
