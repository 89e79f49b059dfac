import { useEffect, useState } from "react";

import { useAppStateChange } from "./useAppStateChange";

/** Returns the current time, renewed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  useAppStateChange((isForeground) => {
    if (isForeground) setNow(new Date());
  });

  return now;
}
