import { replaceEqualDeep } from "@tanstack/react-query";
import { useState } from "react";

/** Returns a deep equal of `value` whose unchanged parts keep their identity, so that their rows skip a render. */
export function useStructuralSharing<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const sharedValue = replaceEqualDeep(previousValue, value);
  if (sharedValue !== previousValue) setPreviousValue(sharedValue);
  return sharedValue;
}
