import { createServerBilling } from "@/services/serverBilling";
import type { Billing } from "@/services/types";
import { fetchServerPlan } from "@/stores/planActions";
import { getApiClient } from "@/stores/sessionStore";

/** Completes every purchase, through a route that only the dev server has. */
export const devBilling: Billing = {
  ...createServerBilling(fetchServerPlan),
  async purchase(planId) {
    await getApiClient().post("/dev/purchases", { plan: planId });
    return "purchased";
  },
};
