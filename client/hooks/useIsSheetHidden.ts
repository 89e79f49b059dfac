import { createContext, use } from "react";

export const IsSheetHiddenContext = createContext(false);

/** Returns true inside a sheet that waits below the screen or is sliding out. */
export function useIsSheetHidden(): boolean {
  return use(IsSheetHiddenContext);
}
