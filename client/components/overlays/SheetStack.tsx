import { type ReactElement, useEffect } from "react";

import { clearSheets, useSheetStore, useTopSheetId } from "@/stores/sheetStore";

import { SheetView } from "./SheetView";

/** Renders every mounted `Sheet`. */
export function SheetStack(): ReactElement[] {
  const sheetsById = useSheetStore((state) => state.sheetsById);
  const topSheetId = useTopSheetId();
  useEffect(() => clearSheets, []);
  return Array.from(sheetsById, ([sheetId, props]) => (
    <SheetView key={sheetId} isTopmost={sheetId === topSheetId} {...props} />
  ));
}
