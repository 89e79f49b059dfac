import { useEffect, useState } from "react";

/**
 * Turns true after the first frame in which `isReady` is true. A screen mounts its lower
 * part then, so that its transition starts as soon as its top has rendered.
 */
export function useHasPainted(isReady = true): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    if (!isReady) return undefined;
    const frameId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, [isReady]);

  return hasPainted;
}
