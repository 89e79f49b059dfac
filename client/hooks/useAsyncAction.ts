import { useRef, useState } from "react";

import { showErrorToast } from "@/stores/overlayStore";

import { useStableCallback } from "./useStableCallback";

interface AsyncAction<Parameters extends unknown[]> {
  runAction: (...parameters: Parameters) => void;
  isRunning: boolean;
}

/** Wraps `action` for a button: a tap is ignored while it runs, and a failure goes to `onError`. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): AsyncAction<Parameters> {
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useStableCallback((...parameters: Parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...parameters)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      })
      .catch(onError);
  });

  return { runAction, isRunning };
}
