import { useSyncExternalStore } from "react";

import { isCurrentPlanPaid } from "@/stores/planActions";
import { useSessionStore } from "@/stores/sessionStore";

const EXPIRY_CHECK_INTERVAL_MS = 30_000;

function subscribeToPlan(listener: () => void): () => void {
  const unsubscribe = useSessionStore.subscribe(listener);
  const timer = setInterval(listener, EXPIRY_CHECK_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/** Re-renders only when the answer changes, which includes a plan that expires offline. */
export function useHasPaidPlan(): boolean {
  return useSyncExternalStore(subscribeToPlan, isCurrentPlanPaid);
}
