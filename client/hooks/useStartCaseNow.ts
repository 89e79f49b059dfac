import { useNavigation } from "@react-navigation/native";

import type { Card } from "@/lib/cards/cardSchema";
import { formatRoomAndTime } from "@/lib/cases/caseLabels";
import { findActiveCaseOfCard } from "@/lib/cases/upcomingCases";
import { startCaseNow } from "@/stores/caseActions";
import { showDialog } from "@/stores/overlayStore";
import { useRecordStore } from "@/stores/recordStore";

import { useAsyncAction } from "./useAsyncAction";
import { useDateFormat } from "./useDateFormat";

/**
 * Returns an action that creates a case for `card` at the current time and opens it.
 * If the card has an active case today, the action offers that case first.
 */
export function useStartCaseNow(card: Card): {
  runAction: () => void;
  isRunning: boolean;
} {
  const navigation = useNavigation();
  const dateFormat = useDateFormat();

  /** Resolves to null if the user cancels. */
  async function resolveCaseId(): Promise<string | null> {
    const { cases } = useRecordStore.getState();
    const activeCase = findActiveCaseOfCard(
      cases.values(),
      card.id,
      new Date(),
    );
    if (!activeCase) return startCaseNow(card);

    const choice = await showDialog({
      title: "Already on today’s schedule",
      message: `This card has a case: ${formatRoomAndTime(activeCase, dateFormat)}.`,
      choices: [
        { label: "Open that case", value: "open", variant: "primary" },
        { label: "Start another", value: "create", variant: "secondary" },
      ],
    });
    if (choice === null) return null;
    return choice === "open" ? activeCase.id : startCaseNow(card);
  }

  return useAsyncAction(async () => {
    // The second tap of a double tap can arrive before the native transition blocks touches.
    if (!navigation.isFocused()) return;
    const caseId = await resolveCaseId();
    if (caseId) navigation.navigate("CaseDetail", { caseId });
  });
}
