import type { Card } from "@/lib/cards/cardSchema";
import {
  type CardAccess,
  type CardPermissions,
  getCardPermissions,
} from "@/lib/teams/cardPermissions";
import { useSessionStore } from "@/stores/sessionStore";
import { useSyncStore } from "@/stores/syncStore";

import { useHasPaidPlan } from "./useHasPaidPlan";

export function useCardAccess(): CardAccess {
  const userId = useSessionStore((state) => state.user?.id);
  const memberships = useSessionStore((state) => state.memberships);
  const readOnlyCardIds = useSyncStore((state) => state.readOnlyCardIds);
  const hasPaidPlan = useHasPaidPlan();
  return { userId, hasPaidPlan, memberships, readOnlyCardIds };
}

export function useCardPermissions(card: Card): CardPermissions {
  return getCardPermissions(card, useCardAccess());
}
