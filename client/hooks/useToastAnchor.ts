import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useId, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";

import { removeBarHeight, setBarHeight } from "@/stores/overlayLayoutStore";

import { useIsSheetHidden } from "./useIsSheetHidden";

/** Returns the `onLayout` of a bar at the bottom edge. Toasts appear above the bar while its screen is focused. */
export function useToastAnchor(): (event: LayoutChangeEvent) => void {
  const navigation = useNavigation();
  const isHidden = useIsSheetHidden();
  const barId = useId();
  const heightRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      if (isHidden) return undefined;
      setBarHeight(barId, heightRef.current);
      return () => removeBarHeight(barId);
    }, [barId, isHidden]),
  );

  return function handleLayout({ nativeEvent }) {
    heightRef.current = nativeEvent.layout.height;
    if (!isHidden && navigation.isFocused())
      setBarHeight(barId, heightRef.current);
  };
}
