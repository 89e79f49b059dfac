import { useIsFocused } from "@react-navigation/native";
import { useDebounce } from "use-debounce";

const DELAY_MS = 200;
const MAX_DELAY_MS = 1000;

/** Returns `value`. On an unfocused screen it lags behind, so that the focused screen paints first. */
export function useDeferredWhileCovered<Value>(value: Value): Value {
  const [delayedValue] = useDebounce(value, DELAY_MS, {
    maxWait: MAX_DELAY_MS,
  });
  return useIsFocused() ? value : delayedValue;
}
