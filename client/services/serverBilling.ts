import type { PlanStatus } from "@/lib/account/plans";

import type { Billing } from "./types";

/** Billing without an app store: an operator grants plans on the server, and the app reads them. */
export function createServerBilling(
  fetchPlan: () => Promise<PlanStatus>,
): Billing {
  return {
    getPlan: fetchPlan,
    restore: fetchPlan,
    purchase: async () => "unavailable",
  };
}
