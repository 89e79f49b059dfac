import { useState } from "react";

import {
  BILLING_MESSAGES,
  type BillingMessage,
} from "@/components/account/billingMessages";
import { getErrorMessage } from "@/stores/errorMessages";
import { purchasePremium, restorePurchases } from "@/stores/planActions";

import { useAsyncAction } from "./useAsyncAction";

type BillingAction = ReturnType<typeof useAsyncAction<[]>>;

interface BillingActions {
  purchase: BillingAction;
  restore: BillingAction;
  /** Describes how the latest action ended. */
  resultMessage: BillingMessage | null;
}

export function useBillingActions(): BillingActions {
  const [resultMessage, setResultMessage] = useState<BillingMessage | null>(
    null,
  );

  async function runAndShowResult(
    action: typeof purchasePremium | typeof restorePurchases,
  ): Promise<void> {
    setResultMessage(null);
    const result = await action();
    setResultMessage(BILLING_MESSAGES[result]);
  }

  function showFailure(title: string, error: unknown): void {
    setResultMessage({
      tone: "danger",
      title,
      message: getErrorMessage(error),
    });
  }

  const purchase = useAsyncAction(
    () => runAndShowResult(purchasePremium),
    (error) => showFailure("The upgrade didn’t finish", error),
  );
  const restore = useAsyncAction(
    () => runAndShowResult(restorePurchases),
    (error) => showFailure("Couldn’t restore purchases", error),
  );
  return { purchase, restore, resultMessage };
}
