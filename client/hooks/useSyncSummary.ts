import { useShallow } from "zustand/react/shallow";

import { getSyncSummary, type SyncSummary } from "@/lib/account/syncSummary";
import { useSessionStore } from "@/stores/sessionStore";
import { useSyncStore } from "@/stores/syncStore";

import { useNow } from "./useNow";

export function useSyncSummary(): SyncSummary {
  const now = useNow();
  const isSessionExpired = useSessionStore(
    (state) => state.status === "expired",
  );
  return useSyncStore(
    useShallow((state) =>
      getSyncSummary(
        { ...state, isSessionExpired, rejectedCount: state.rejections.length },
        now,
      ),
    ),
  );
}
