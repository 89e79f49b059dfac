import type { ReactElement, Ref } from "react";
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
} from "react-native";

import { sizes, spacing } from "@/theme";

/** One scrolling row of chips. On a phone it extends over its parent's gutter to the screen's edges. */
export function ChipScroller(
  props: ScrollViewProps & { ref?: Ref<ScrollView> },
): ReactElement {
  const isPhoneWidth = useWindowDimensions().width <= sizes.maxContentWidth;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, isPhoneWidth && styles.phoneScroller]}
      contentContainerStyle={[
        styles.content,
        isPhoneWidth && styles.phoneContent,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: "center", gap: spacing.sm },
  phoneScroller: { marginHorizontal: -spacing.lg },
  phoneContent: { paddingHorizontal: spacing.lg },
});
