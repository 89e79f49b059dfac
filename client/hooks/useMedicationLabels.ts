import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { fetchLabels, type MedicationLabel } from "@/api/labels";
import { LIMITS } from "@/lib/limits";
import { getApiClient } from "@/stores/sessionStore";

/** Searches the server's labels. An empty `query` sends no request. */
export function useMedicationLabels(
  query: string,
): UseQueryResult<MedicationLabel[]> {
  return useQuery({
    queryKey: ["labels", query],
    // A medication's name can be longer than the longest query that the server accepts.
    queryFn: ({ signal }) =>
      fetchLabels(
        getApiClient(),
        query.slice(0, LIMITS.shortTextLength),
        signal,
      ),
    enabled: query !== "",
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
