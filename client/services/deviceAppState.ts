import { AppState } from "react-native";

import type { AppStateMonitor } from "./types";

export const deviceAppState: AppStateMonitor = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== "background";
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS reports "inactive" during a permission dialog.
      const isForeground = state !== "background";
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
