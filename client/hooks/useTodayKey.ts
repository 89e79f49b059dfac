import { toDayKey } from "@/lib/cases/calendarDays";

import { useNow } from "./useNow";

/** Returns the key of the local day, which changes at midnight. */
export function useTodayKey(): string {
  return toDayKey(useNow());
}
