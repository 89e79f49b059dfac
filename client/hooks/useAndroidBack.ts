import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Sends Android's Back to `onBack` while mounted. The component mounted last receives it. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
