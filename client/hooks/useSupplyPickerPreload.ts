import { usePrefetchQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { startIndexing } from "@/lib/supply-library/searchIndex";

import { useHasPainted } from "./useHasPainted";
import { recentItemsQuery } from "./useRecentItems";

/** Loads the recent items and builds the search index before the supply picker needs them. */
export function useSupplyPickerPreload(): void {
  usePrefetchQuery(recentItemsQuery);
  const hasPainted = useHasPainted();
  useEffect(() => (hasPainted ? startIndexing() : undefined), [hasPainted]);
}
