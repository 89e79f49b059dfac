import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";

import { prependRecentId } from "@/lib/supply-library/pickerSections";
import { runAndReportError } from "@/stores/overlayStore";
import { readUserValue, writeUserValue } from "@/stores/userValues";

const VALUE_NAME = "recentLibraryItemIds";

const recentItemsQuery = queryOptions({
  queryKey: [VALUE_NAME],
  queryFn: async () =>
    (await readUserValue(VALUE_NAME, z.array(z.string()))) ?? [],
  staleTime: Infinity,
  gcTime: Infinity,
});

/** Returns the ids of the library items that the user added last, or null while they load. */
export function useRecentItemIds(): readonly string[] | null {
  const { data = [], isPending } = useQuery(recentItemsQuery);
  return isPending ? null : data;
}

export function useRecordRecentItem(): (id: string) => void {
  const queryClient = useQueryClient();
  return (id) => {
    // After a failed read there is no data, and the stored list must not be overwritten.
    const ids = queryClient.setQueryData(
      recentItemsQuery.queryKey,
      (current) => current && prependRecentId(current, id),
    );
    if (ids) runAndReportError(() => writeUserValue(VALUE_NAME, ids));
  };
}
