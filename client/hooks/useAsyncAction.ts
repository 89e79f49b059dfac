import { useState } from "react";

import { useExclusiveAction } from "./useExclusiveAction";

interface AsyncAction<Parameters extends unknown[]> {
  runAction: (...parameters: Parameters) => void;
  isRunning: boolean;
}

/** A `useExclusiveAction` for a button that shows its progress. It re-renders the caller twice a run. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Parameters> {
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useExclusiveAction((...parameters: Parameters) => {
    setIsRunning(true);
    return action(...parameters).finally(() => setIsRunning(false));
  }, onError);

  return { runAction, isRunning };
}
