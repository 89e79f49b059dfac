import type { PaidPlanId, PlanStatus } from "@/lib/account/plans";
import type { Billing, PurchaseResult } from "@/services/types";

interface FakeBilling extends Billing {
  planStatus: PlanStatus;
  /** Decides how a purchase ends. Throw from it to fail the purchase. */
  onPurchase: (planId: PaidPlanId) => PurchaseResult | Promise<PurchaseResult>;
}

export function createFakeBilling(
  plan: PlanStatus["plan"] = "free",
): FakeBilling {
  const billing: FakeBilling = {
    planStatus: { plan, planExpiresAt: null },
    onPurchase: () => "purchased",
    getPlan: async () => billing.planStatus,
    async purchase(planId) {
      const result = await billing.onPurchase(planId);
      if (result === "purchased")
        billing.planStatus = { plan: planId, planExpiresAt: null };
      return result;
    },
    restore: async () => billing.planStatus,
  };
  return billing;
}
