import { type ReactElement, useEffect, useRef } from "react";
import {
  Dimensions,
  type LayoutRectangle,
  type ScrollView,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useCanMountOffscreen } from "@/hooks/useMountStages";
import { useStableCallback } from "@/hooks/useStableCallback";
import { spacing } from "@/theme";

import { Chip, type ChipOption } from "./Chip";
import { ChipScroller } from "./ChipScroller";

const FIRST_FRAME_CHIP_COUNT = 4;

interface ChipBarProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice in one scrolling row: filters and jump bars. The selection stays in view. */
export function ChipBar<Value>({
  label,
  options,
  value,
  onChange,
}: ChipBarProps<Value>): ReactElement {
  const scrollerRef = useRef<ScrollView>(null);
  const scrollerWidthRef = useRef(0);
  const chipLayoutsRef = useRef(new Map<Value, LayoutRectangle>());
  const isMotionReduced = useReducedMotion();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const mountedOptions = useCanMountOffscreen()
    ? options
    : options.slice(0, Math.max(selectedIndex, 0) + FIRST_FRAME_CHIP_COUNT);

  useEffect(() => {
    const layout = chipLayoutsRef.current.get(value);
    if (!layout) return;
    const x = layout.x + (layout.width - scrollerWidthRef.current) / 2;
    scrollerRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [value, isMotionReduced]);

  const selectValue = useStableCallback(onChange);
  const storeChipLayout = useStableCallback(
    (chipValue: Value, layout: LayoutRectangle) => {
      const isFirstLayout = !chipLayoutsRef.current.has(chipValue);
      chipLayoutsRef.current.set(chipValue, layout);
      // The effect runs before the first layout, so it cannot reveal the initial selection.
      if (
        isFirstLayout &&
        chipValue === value &&
        layout.x + layout.width > Dimensions.get("window").width
      ) {
        scrollerRef.current?.scrollTo({
          x: layout.x - spacing.xxl,
          animated: false,
        });
      }
    },
  );

  return (
    <ChipScroller
      ref={scrollerRef}
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => {
        scrollerWidthRef.current = nativeEvent.layout.width;
      }}
    >
      {mountedOptions.map((option) => (
        <OptionChip
          key={String(option.value)}
          label={option.label}
          value={option.value}
          isSelected={option.value === value}
          onSelect={selectValue}
          onLayout={storeChipLayout}
        />
      ))}
    </ChipScroller>
  );
}

interface OptionChipProps<Value> extends ChipOption<Value> {
  isSelected: boolean;
  onSelect: (value: Value) => void;
  onLayout: (value: Value, layout: LayoutRectangle) => void;
}

/** A component of its own, so that a selection re-renders only the two chips that change. */
function OptionChip<Value>({
  label,
  value,
  isSelected,
  onSelect,
  onLayout,
}: OptionChipProps<Value>): ReactElement {
  return (
    <Chip
      label={label}
      isSelected={isSelected}
      onPress={() => onSelect(value)}
      onLayout={({ nativeEvent }) => onLayout(value, nativeEvent.layout)}
    />
  );
}
