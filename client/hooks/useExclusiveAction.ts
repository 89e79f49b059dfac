import { useRef } from "react";

import { showErrorToast } from "@/stores/overlayStore";

import { useStableCallback } from "./useStableCallback";

/** Wraps `action` for a button: a tap is ignored while it runs, and a failure goes to `onError`. */
export function useExclusiveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): (...parameters: Parameters) => void {
  // State would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  return useStableCallback((...parameters: Parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    action(...parameters)
      .finally(() => {
        isRunningRef.current = false;
      })
      .catch(onError);
  });
}
