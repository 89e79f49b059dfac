import { type ReactElement, useEffect } from "react";
import { useShallow } from "zustand/react/shallow";

import { useOverlayStore } from "@/stores/overlayStore";
import { clearSheets, useSheetStore, useTopSheetId } from "@/stores/sheetStore";

import { SheetDialog } from "./SheetDialog";
import { SheetFrame } from "./SheetFrame";

/** Renders every mounted `Sheet`. */
export function SheetStack(): ReactElement[] {
  const sheetIds = useSheetStore(
    useShallow(({ sheetsById }) => [...sheetsById.keys()]),
  );
  useEffect(() => clearSheets, []);
  return sheetIds.map((sheetId) => (
    <StackedSheet key={sheetId} sheetId={sheetId} />
  ));
}

/** Selects only the frame's props, so that new content does not rebuild its gesture and animations. */
function StackedSheet({ sheetId }: { sheetId: string }): ReactElement {
  const frameProps = useSheetStore(
    useShallow(({ sheetsById }) => {
      const { isHidden, isClosing, isFullHeight, isForm } =
        sheetsById.get(sheetId) ?? {};
      return { isHidden, isClosing, isFullHeight, canDismiss: !isForm };
    }),
  );

  function closeSheet(): void {
    useSheetStore.getState().sheetsById.get(sheetId)?.onClose();
  }

  return (
    <SheetFrame {...frameProps} onDismiss={closeSheet}>
      <StackedDialog sheetId={sheetId} />
    </SheetFrame>
  );
}

function StackedDialog({ sheetId }: { sheetId: string }): ReactElement | null {
  const sheet = useSheetStore(({ sheetsById }) => sheetsById.get(sheetId));
  const isMenuOpen = useOverlayStore((state) => state.isMenuOpen);
  const isTopmost = useTopSheetId() === sheetId && !isMenuOpen;
  return sheet ? <SheetDialog {...sheet} isTopmost={isTopmost} /> : null;
}
