import { usePrefetchQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { startIndexing } from "@/lib/supply-library/searchIndex";

import { useCanMountOffscreen } from "./useMountStages";
import { recentItemsQuery } from "./useRecentItems";

/** Loads the recent items and builds the search index before the supply picker needs them. */
export function useSupplyPickerPreload(): void {
  usePrefetchQuery(recentItemsQuery);
  const canStart = useCanMountOffscreen();
  useEffect(() => (canStart ? startIndexing() : undefined), [canStart]);
}
