import { useNavigation } from "@react-navigation/native";

import type { Card } from "@/lib/cards/cardSchema";
import { startCaseNow } from "@/stores/caseActions";

import { useAsyncAction } from "./useAsyncAction";

/** Returns an action that creates a case for `card` at the current time and opens it. */
export function useStartCaseNow(card: Card): {
  runAction: () => void;
  isRunning: boolean;
} {
  const navigation = useNavigation();
  return useAsyncAction(async () => {
    // The second tap of a double tap can arrive before the native transition blocks touches.
    if (!navigation.isFocused()) return;
    navigation.navigate("CaseDetail", { caseId: await startCaseNow(card) });
  });
}
