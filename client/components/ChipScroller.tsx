import { type ReactElement, type Ref, use } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { ScrollView as GestureScrollView } from "react-native-gesture-handler";

import { spacing } from "@/theme";

import { IsInSheetContext } from "./sheetContext";

/** One scrolling row of chips. It extends over its parent's gutter to the screen's edges. */
export function ChipScroller(
  props: ScrollViewProps & { ref?: Ref<ScrollView> },
): ReactElement {
  // On Android a sheet's pan gesture takes horizontal drags from a plain ScrollView.
  const Scroller = use(IsInSheetContext) ? GestureScrollView : ScrollView;
  return (
    <Scroller
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
