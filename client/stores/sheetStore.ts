import type { ReactNode } from "react";
import { create } from "zustand";

import { TRANSITION_DURATION_MS } from "@/theme/metrics";

export interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  closeLabel?: string;
  /** Mounts the sheet below the screen, so that it slides in at once when this turns false. */
  isHidden?: boolean;
  /**
   * The sheet fills the screen, and `children` bring their own gutter and
   * scrollable. Otherwise it fits its content and scrolls when that is too tall.
   */
  isFullHeight?: boolean;
  /** Disables the swipe and the backdrop, which would discard a form's input by accident. */
  isForm?: boolean;
  children: ReactNode;
}

export interface MountedSheet extends SheetProps {
  /** Its `Sheet` has unmounted, and it is sliding out. */
  isClosing?: boolean;
}

interface SheetState {
  /** In the order of mounting: the topmost sheet is last. */
  sheetsById: ReadonlyMap<string, MountedSheet>;
}

export const useSheetStore = create<SheetState>(() => ({
  sheetsById: new Map(),
}));

export function setSheet(sheetId: string, props: MountedSheet): void {
  useSheetStore.setState(({ sheetsById }) => ({
    sheetsById: new Map(sheetsById).set(sheetId, props),
  }));
}

/** Slides the sheet out, then unmounts its content. */
export function removeSheet(sheetId: string): void {
  const props = useSheetStore.getState().sheetsById.get(sheetId);
  if (!props) return;
  const closingProps = { ...props, isHidden: true, isClosing: true };
  setSheet(sheetId, closingProps);
  setTimeout(() => {
    const sheetsById = new Map(useSheetStore.getState().sheetsById);
    // React can run the effects of a mounted `Sheet` again, as in Fast Refresh.
    if (sheetsById.get(sheetId) !== closingProps) return;
    sheetsById.delete(sheetId);
    useSheetStore.setState({ sheetsById });
  }, TRANSITION_DURATION_MS);
}

export function clearSheets(): void {
  useSheetStore.setState({ sheetsById: new Map() });
}

export function useTopSheetId(): string | undefined {
  return useSheetStore(
    ({ sheetsById }) =>
      [...sheetsById].findLast(([, sheet]) => !sheet.isHidden)?.[0],
  );
}

/** Closes the visible sheets, except forms. */
export function closeSheets(): void {
  for (const sheet of useSheetStore.getState().sheetsById.values()) {
    if (!sheet.isHidden && !sheet.isForm) sheet.onClose();
  }
}
