import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useId, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";

import { removeBarHeight, setBarHeight } from "@/stores/overlayLayoutStore";

/** Returns the `onLayout` of a bar at the bottom edge. Toasts appear above the bar while its screen is focused. */
export function useToastAnchor(): (event: LayoutChangeEvent) => void {
  const navigation = useNavigation();
  const barId = useId();
  const heightRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      setBarHeight(barId, heightRef.current);
      return () => removeBarHeight(barId);
    }, [barId]),
  );

  return function handleLayout({ nativeEvent }) {
    heightRef.current = nativeEvent.layout.height;
    if (navigation.isFocused()) setBarHeight(barId, heightRef.current);
  };
}
