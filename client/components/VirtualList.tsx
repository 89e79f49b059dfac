import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

import { useHasPainted } from "@/hooks/useMountStages";

/** The height of the rows that are rendered beyond each edge of the viewport. */
const DRAW_DISTANCE = 250;
// By default the first screenful mounts two rows at a time, with a layout pass after each pair.
const INITIAL_BATCH = { initialDrawBatchSize: 12 };
// Anchoring to a row would scroll the header away when a filter changes the rows.
const NO_SCROLL_ANCHORING = { disabled: true };
const HEADER_ONLY_PROPS = {
  data: [],
  ListEmptyComponent: null,
  ListFooterComponent: null,
};

/**
 * A `FlashList` with the settings that every list shares. Never change `data` in a transition or
 * through `useDeferredValue`: FlashList stores it during render, and crashes if React discards
 * that render.
 */
export function VirtualList<Row>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactElement {
  // The header alone fills the first frame, so that the screen's transition starts sooner.
  const isHeaderOnly = !useHasPainted() && props.ListHeaderComponent;
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      overrideProps={INITIAL_BATCH}
      {...props}
      {...(isHeaderOnly && HEADER_ONLY_PROPS)}
    />
  );
}
