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
