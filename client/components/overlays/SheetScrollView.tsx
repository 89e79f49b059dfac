import { type ReactElement, type ReactNode, useRef } from "react";
import { ScrollView, TextInput, View } from "react-native";

// Leaves room for the input's label above it and its error below it.
const INPUT_MARGIN = 32;

/** A sheet's scrolling body. It keeps the focused input in view when the keyboard shrinks the sheet. */
export function SheetScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(Infinity);

  function scrollToFocusedInput(): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(
          Math.min(scrollOffsetRef.current, top - INPUT_MARGIN),
          top + height + INPUT_MARGIN - viewportHeightRef.current,
        );
        scrollViewRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      // Content that fits leaves a drag to the sheet.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} onFocus={scrollToFocusedInput}>
        {children}
      </View>
    </ScrollView>
  );
}
