import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchLabels, type MedicationLabel } from "@/api/labels";
import { LIMITS } from "@/lib/limits";
import { getApiClient } from "@/stores/sessionStore";

/** Searches the server's labels. An empty `query` sends no request. */
export function useMedicationLabels(
  query: string,
): UseQueryResult<MedicationLabel[]> {
  return useQuery({
    queryKey: ["labels", query] as const,
    // A medication's name can be longer than the longest query that the server accepts.
    queryFn: ({ signal }) =>
      fetchLabels(
        getApiClient(),
        query.slice(0, LIMITS.shortTextLength),
        signal,
      ),
    enabled: query !== "",
    // Results stay while their query is extended, but never under the name of another drug.
    placeholderData: (previousLabels, previousQuery) =>
      previousQuery && query.startsWith(previousQuery.queryKey[1])
        ? previousLabels
        : undefined,
    staleTime: Infinity,
  });
}
