import { create } from "zustand";

interface OverlayLayoutState {
  /** The tab bar or bottom bars of the focused screen and of its sheets. */
  barHeightsById: ReadonlyMap<string, number>;
  /** Zero without a toast. */
  toastHeight: number;
}

/** The measurements that stack the toast over a bar, and the add button over the toast. */
export const useOverlayLayoutStore = create<OverlayLayoutState>()(() => ({
  barHeightsById: new Map(),
  toastHeight: 0,
}));

export function setBarHeight(barId: string, height: number): void {
  useOverlayLayoutStore.setState(({ barHeightsById }) => ({
    barHeightsById: new Map(barHeightsById).set(barId, height),
  }));
}

export function removeBarHeight(barId: string): void {
  useOverlayLayoutStore.setState(({ barHeightsById }) => ({
    barHeightsById: new Map([...barHeightsById].filter(([id]) => id !== barId)),
  }));
}

export function setToastHeight(toastHeight: number): void {
  useOverlayLayoutStore.setState({ toastHeight });
}
