import { useRef, useState } from "react";
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from "react-native";

/** The key of whatever scrolls away above the jump bar. */
export const HEADER_KEY = "header";

// A section becomes active slightly before its title reaches the jump bar.
const ACTIVATION_MARGIN = 24;

type Scrollable = Pick<ScrollView, "scrollTo">;

export interface SectionJump {
  activeKey: string;
  jumpToSection: (key: string) => void;
  registerScrollView: (scrollView: Scrollable | null) => void;
  recordHeight: (key: string, event: LayoutChangeEvent) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Links a jump bar to a scroll view whose sections follow each other without gaps. */
export function useSectionJump(sectionKeys: readonly string[]): SectionJump {
  const scrollViewRef = useRef<Scrollable>(null);
  const heightsRef = useRef(new Map<string, number>());
  // A jump can precede the layout of its section.
  const pendingKeyRef = useRef<string>(null);
  const [activeIndex, setActiveIndex] = useState(0);

  function getOffset(index: number): number {
    return [HEADER_KEY, ...sectionKeys.slice(0, index)].reduce(
      (offset, key) => offset + (heightsRef.current.get(key) ?? 0),
      0,
    );
  }

  function scrollToPendingSection(): void {
    const index = sectionKeys.indexOf(pendingKeyRef.current ?? "");
    const isLaidOut = sectionKeys.every((key) => heightsRef.current.has(key));
    if (index === -1 || !isLaidOut) return;
    pendingKeyRef.current = null;
    scrollViewRef.current?.scrollTo({ y: getOffset(index), animated: false });
  }

  return {
    activeKey: sectionKeys[activeIndex] ?? "",
    jumpToSection(key) {
      setActiveIndex(sectionKeys.indexOf(key));
      pendingKeyRef.current = key;
      scrollToPendingSection();
    },
    registerScrollView(scrollView) {
      scrollViewRef.current = scrollView;
    },
    recordHeight(key, { nativeEvent }) {
      heightsRef.current.set(key, nativeEvent.layout.height);
      scrollToPendingSection();
    },
    handleScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      const reachedKeys = sectionKeys.filter(
        (_, index) => getOffset(index) <= contentOffset.y + ACTIVATION_MARGIN,
      );
      const topIndex = Math.max(reachedKeys.length - 1, 0);
      // The last sections may be too short to reach the top; a jump to one keeps it active.
      const isAtEnd =
        contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      setActiveIndex((index) =>
        isAtEnd ? Math.max(index, topIndex) : topIndex,
      );
    },
  };
}
