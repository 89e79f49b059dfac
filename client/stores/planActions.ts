import { fetchUser } from "@/api/account";
import { hasPaidPlan, type PlanStatus } from "@/lib/account/plans";
import type { PurchaseResult } from "@/services/types";

import { getServices } from "./runtime";
import { getApiClient, refreshAccount, useSessionStore } from "./sessionStore";

export type RestoreResult = "restored" | "not-found";

export function fetchServerPlan(): Promise<PlanStatus> {
  return fetchUser(getApiClient());
}

export function isCurrentPlanPaid(): boolean {
  const { user } = useSessionStore.getState();
  return user !== null && hasPaidPlan(user, new Date());
}

/** Picks up a plan that changed since the last sync. */
export async function refreshPlan(): Promise<PlanStatus> {
  const status = await getServices().billing.getPlan();
  await refreshAccountIfStale(status);
  return status;
}

export async function purchasePremium(): Promise<PurchaseResult> {
  const result = await getServices().billing.purchase("premium");
  if (result === "purchased") await refreshAccount();
  return result;
}

export async function restorePurchases(): Promise<RestoreResult> {
  await refreshAccountIfStale(await getServices().billing.restore());
  return isCurrentPlanPaid() ? "restored" : "not-found";
}

// The stored plan always comes from the server, never from `Billing`.
async function refreshAccountIfStale({
  plan,
  planExpiresAt,
}: PlanStatus): Promise<void> {
  const { user } = useSessionStore.getState();
  if (user?.plan !== plan || user.planExpiresAt !== planExpiresAt)
    await refreshAccount();
}
