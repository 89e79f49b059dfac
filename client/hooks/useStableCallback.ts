import { useCallback, useInsertionEffect, useRef } from "react";

/** Returns an event handler of constant identity that calls the latest `callback`, so that a list row can skip a render. */
export function useStableCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
