import { useEffect, useEffectEvent } from "react";

import { useServices } from "./useServices";

/** Calls `onChange` when the app moves to the foreground or the background. */
export function useAppStateChange(
  onChange: (isForeground: boolean) => void,
): void {
  const { appState } = useServices();
  const handleChange = useEffectEvent(onChange);

  useEffect(
    () => appState.subscribe((isForeground) => handleChange(isForeground)),
    [appState],
  );
}
