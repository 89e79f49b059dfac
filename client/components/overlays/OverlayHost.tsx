import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { dismissToast, useOverlayStore } from "@/stores/overlayStore";
import { useTopSheetId } from "@/stores/sheetStore";

import { DialogView } from "./DialogView";
import { MenuSheet } from "./MenuSheet";
import { SheetStack } from "./SheetStack";
import { ToastView } from "./ToastView";

/**
 * Stacks sheets, the toast and the dialog over `children`, and hides what they
 * cover from screen readers. They are plain views, because iOS presents only
 * one native modal at a time.
 */
export function OverlayHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const toast = useOverlayStore((state) => state.toast);
  const dialog = useOverlayStore((state) => state.dialog);
  const isMenuOpen = useOverlayStore((state) => state.isMenuOpen);
  const hasSheet = useTopSheetId() !== undefined;

  // An earlier toast would cover the sheet's buttons.
  useEffect(() => {
    if (hasSheet) dismissToast();
  }, [hasSheet]);

  return (
    <>
      <View
        aria-hidden={dialog !== null}
        collapsable={false}
        style={styles.layer}
      >
        <View
          role="main"
          aria-hidden={hasSheet || isMenuOpen}
          collapsable={false}
          style={styles.layer}
        >
          {children}
        </View>
        <SheetStack />
        <MenuSheet />
        {toast && <ToastView toast={toast} />}
      </View>
      {dialog && <DialogView dialog={dialog} />}
    </>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
