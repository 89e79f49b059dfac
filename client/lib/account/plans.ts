export type PaidPlanId = "premium" | "enterprise";

export interface PlanStatus {
  plan: "free" | PaidPlanId;
  planExpiresAt: string | null;
}

/** A premium or enterprise plan without `planExpiresAt` never expires. */
export function hasPaidPlan(
  { plan, planExpiresAt }: PlanStatus,
  now: Date,
): boolean {
  return (
    plan !== "free" && (planExpiresAt === null || new Date(planExpiresAt) > now)
  );
}

export const PLAN_LABELS: Record<PlanStatus["plan"], string> = {
  free: "Free",
  premium: "Premium",
  enterprise: "Enterprise",
};

export type PaidFeature =
  "share-card" | "teams" | "download-template" | "publish-template";

export interface PlanSummary {
  state: "free" | "active" | "expired";
  title: string;
  detail: string;
}

export function getPlanSummary(
  status: PlanStatus,
  now: Date,
  formatDate: (date: string) => string,
): PlanSummary {
  const { plan, planExpiresAt } = status;
  if (plan === "free") {
    return {
      state: "free",
      title: "Free plan",
      detail: "Unlimited cards and cases",
    };
  }
  const title = PLAN_LABELS[plan];
  if (planExpiresAt === null)
    return { state: "active", title, detail: "No end date" };
  const date = formatDate(planExpiresAt);
  return hasPaidPlan(status, now)
    ? { state: "active", title, detail: `Until ${date}` }
    : {
        state: "expired",
        title: `${title} has ended`,
        detail: `Ended ${date}. Nothing was deleted.`,
      };
}
