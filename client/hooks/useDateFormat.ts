import { type DateFormat, getDateFormat } from "@/lib/dateFormat";

import { useServices } from "./useServices";

/** Returns formatters for the phone's locale and 12/24-hour setting. */
export function useDateFormat(): DateFormat {
  return getDateFormat(useServices().getLocaleSettings());
}
