import { useEffect } from "react";

import { startIndexing } from "@/lib/supply-library/searchIndex";

import { useCanMountOffscreen } from "./useMountStages";

/** Builds the supply library's search index before the picker's first search. */
export function useSupplyIndexPreload(): void {
  const canStart = useCanMountOffscreen();
  useEffect(() => (canStart ? startIndexing() : undefined), [canStart]);
}
