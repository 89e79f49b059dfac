import { useId, useLayoutEffect } from "react";

import { removeSheet, setSheet, type SheetProps } from "@/stores/sheetStore";

/**
 * A bottom sheet. `OverlayHost` renders it above the navigator, one commit after its owner:
 * keep an input's state inside a child component.
 */
export function Sheet(props: SheetProps): null {
  const sheetId = useId();
  useLayoutEffect(() => setSheet(sheetId, props), [sheetId, props]);
  useLayoutEffect(() => () => removeSheet(sheetId), [sheetId]);
  return null;
}
