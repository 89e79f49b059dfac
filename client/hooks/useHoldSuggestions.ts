import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";

import type { Card } from "@/lib/cards/cardSchema";
import {
  findHoldSuggestions,
  type HoldSuggestion,
} from "@/lib/pick-lists/holdSuggestions";
import { runAndReportError } from "@/stores/overlayStore";
import { readUserValue, writeUserValue } from "@/stores/userValues";

import { useScreenRecords } from "./useScreenRecords";

const dismissalTimesSchema = z.record(z.string(), z.number());

interface HoldSuggestions {
  suggestions: HoldSuggestion[];
  /** Hides the suggestion on this device until later reviews support it again. */
  dismissSuggestion: (itemId: string) => void;
}

export function useHoldSuggestions(card: Card): HoldSuggestions {
  const queryClient = useQueryClient();
  const cases = useScreenRecords((state) => state.cases);
  const valueName = `holdDismissals.${card.id}`;
  const dismissalQuery = queryOptions({
    queryKey: [valueName],
    queryFn: async () =>
      (await readUserValue(valueName, dismissalTimesSchema)) ?? {},
    staleTime: Infinity,
  });
  const { data: dismissalTimes } = useQuery(dismissalQuery);

  function dismissSuggestion(itemId: string): void {
    const times = { ...dismissalTimes, [itemId]: Date.now() };
    queryClient.setQueryData(dismissalQuery.queryKey, times);
    runAndReportError(() => writeUserValue(valueName, times));
  }

  return {
    suggestions: dismissalTimes
      ? findHoldSuggestions(card, cases.values(), dismissalTimes)
      : [],
    dismissSuggestion,
  };
}
