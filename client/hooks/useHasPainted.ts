import { startTransition, useEffect, useState } from "react";

/** Turns true after the first frame, so that content below the fold does not delay it. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setHasPainted(true)),
    );
    return () => cancelAnimationFrame(frameId);
  }, []);

  return hasPainted;
}
