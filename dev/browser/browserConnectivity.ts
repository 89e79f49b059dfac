import type { Connectivity } from "@/services/types";

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    for (const eventType of ["online", "offline"]) {
      window.addEventListener(eventType, reportState, {
        signal: subscription.signal,
      });
    }
    reportState();
    return () => subscription.abort();
  },
};
