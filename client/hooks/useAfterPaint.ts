import { useEffect, useState } from "react";

/** Returns `value` as of the last painted frame. Unlike `useDeferredValue`, it is safe for a `VirtualList`. */
export function useAfterPaint<Value>(
  value: Value,
  initialValue = value,
): Value {
  const [paintedValue, setPaintedValue] = useState(initialValue);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPaintedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);

  return paintedValue;
}
