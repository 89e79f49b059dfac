import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Sends Android's Back to `onBack` while `isEnabled`. The handler enabled last receives it. */
export function useAndroidBack(
  onBack: () => void,
  { isEnabled = true } = {},
): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
