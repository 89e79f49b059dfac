import {
  getPlanSummary,
  type PlanStatus,
  type PlanSummary,
} from "@/lib/account/plans";
import { useSessionStore } from "@/stores/sessionStore";

import { useDateFormat } from "./useDateFormat";
import { useNow } from "./useNow";

const FREE_PLAN: PlanStatus = { plan: "free", planExpiresAt: null };

export function usePlanSummary(): PlanSummary {
  const user = useSessionStore((state) => state.user);
  return getPlanSummary(
    user ?? FREE_PLAN,
    useNow(),
    useDateFormat().formatDate,
  );
}
