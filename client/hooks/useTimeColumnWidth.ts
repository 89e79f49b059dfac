import { useWindowDimensions } from "react-native";

import { useServices } from "./useServices";

/** The width of "10:30 AM" in `bodyStrong`. */
const TWELVE_HOUR_TIME_WIDTH = 78;

/** Returns the minimum width that aligns a column of times. 24-hour times have equal widths and need none. */
export function useTimeColumnWidth(): number | undefined {
  const { fontScale } = useWindowDimensions();
  const { uses24HourClock } = useServices().getLocaleSettings();
  return uses24HourClock ? undefined : TWELVE_HOUR_TIME_WIDTH * fontScale;
}
