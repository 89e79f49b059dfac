import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { downloadTemplate } from "@/api/templates";
import { requestConfirmation } from "@/stores/overlayStore";
import { storeServerRecord } from "@/stores/recordStore";
import { getApiClient } from "@/stores/sessionStore";

import { useAsyncAction } from "./useAsyncAction";
import { usePaidAction } from "./usePaidAction";
import { useServices } from "./useServices";
import { useTemplateInvalidation } from "./useTemplates";

interface TemplateDownload {
  isRunning: boolean;
  isComplete: boolean;
  startDownload: () => void;
  openCard: () => void;
}

export function useDownloadTemplate(templateId: string): TemplateDownload {
  const navigation = useNavigation();
  const { createId, haptics } = useServices();
  const runPaidAction = usePaidAction();
  const invalidateTemplates = useTemplateInvalidation();
  // One id for every attempt, so that a retry after a lost response makes no second card.
  const [cardId] = useState(createId);
  const [isComplete, setIsComplete] = useState(false);

  function openCard(): void {
    navigation.navigate("CardDetail", { cardId });
  }

  async function saveCopy(): Promise<void> {
    await storeServerRecord(
      await downloadTemplate(getApiClient(), templateId, cardId),
    );
    setIsComplete(true);
    invalidateTemplates();
    haptics.playSuccess();
    if (await showDoseReminder()) openCard();
  }

  const { runAction, isRunning } = useAsyncAction(() =>
    runPaidAction("download-template", saveCopy),
  );
  return { isRunning, isComplete, startDownload: runAction, openCard };
}

/** Resolves to whether the user wants to open the new card. */
function showDoseReminder(): Promise<boolean> {
  return requestConfirmation({
    title: "Saved. Check the doses.",
    message:
      "This private copy is someone else’s setup. Confirm every medication, dose and item with your surgeon before you use it.",
    confirmLabel: "Open card",
    cancelLabel: "Later",
  });
}
