import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";

/** Returns `value`. On an unfocused screen it lags behind, so that the focused screen paints first. */
export function useDeferredWhileCovered<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
