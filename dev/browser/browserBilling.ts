import type { Billing } from "@/services/types";

import { devBilling } from "../devBilling";
import { readPreviewSetting } from "./previewSettings";

/** `devBilling`, unless the `purchaseResult` setting forces another result. */
export const browserBilling: Billing = {
  ...devBilling,
  async purchase(planId) {
    const result = readPreviewSetting("purchaseResult");
    if (result === "failed") throw new Error("purchaseResult is set to failed");
    if (result === "cancelled" || result === "unavailable") return result;
    return devBilling.purchase(planId);
  },
};
