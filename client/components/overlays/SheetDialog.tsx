import { type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { IsSheetHiddenContext } from "@/hooks/useIsSheetHidden";
import type { SheetProps } from "@/stores/sheetStore";
import { sizes, spacing } from "@/theme";

import { SheetScrollView } from "./SheetScrollView";

/** A sheet's title, close button and content. */
export function SheetDialog({
  title,
  onClose,
  closeLabel = "Close",
  isHidden = false,
  isFullHeight = false,
  isTopmost,
  children,
}: SheetProps & { isTopmost: boolean }): ReactElement {
  const paddingBottom = useBottomPadding();
  useAndroidBack(onClose, { isEnabled: !isHidden });
  useAnnouncement(isHidden ? undefined : title);
  useEffect(() => {
    if (!isHidden) Keyboard.dismiss();
  }, [isHidden]);

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      <Button variant="link" label={closeLabel} onPress={onClose} />
    </View>
  );
  return (
    <IsSheetHiddenContext value={isHidden}>
      <View
        role="dialog"
        aria-modal={!isHidden}
        aria-label={title}
        aria-hidden={!isTopmost}
        // A flattened view is not the native parent of its children, and would miss their escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        {isFullHeight ? (
          <>
            {header}
            {children}
          </>
        ) : (
          <SheetScrollView>
            {header}
            <View style={[styles.content, { paddingBottom }]}>{children}</View>
          </SheetScrollView>
        )}
      </View>
    </IsSheetHiddenContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
  },
  // With large text the button moves under the title.
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flexGrow: 1, flexBasis: "40%", paddingVertical: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
