import { useNavigation } from "@react-navigation/native";

import { type TemplateSummary, withdrawTemplate } from "@/api/templates";
import { requestConfirmation, showToast } from "@/stores/overlayStore";
import { getApiClient } from "@/stores/sessionStore";

import { useAsyncAction } from "./useAsyncAction";
import { useTemplateInvalidation } from "./useTemplates";

interface TemplateWithdrawal {
  isRunning: boolean;
  /** Asks, withdraws the template and leaves its screen. */
  confirmWithdrawal: () => Promise<void>;
}

export function useWithdrawTemplate(
  template: TemplateSummary,
): TemplateWithdrawal {
  const navigation = useNavigation();
  const invalidateTemplates = useTemplateInvalidation();

  const { runAction, isRunning } = useAsyncAction(async () => {
    await withdrawTemplate(getApiClient(), template.id);
    if (navigation.isFocused()) navigation.goBack();
    invalidateTemplates();
    showToast({ message: "Template withdrawn" });
  });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Withdraw this template?",
      message: `“${template.title}” and its download count leave the library. Your card stays, and so do copies that people already downloaded.`,
      confirmLabel: "Withdraw",
      isDestructive: true,
    });
    if (isConfirmed) runAction();
  }

  return { isRunning, confirmWithdrawal };
}
