import isDeepEqual from "fast-deep-equal";
import { create } from "zustand";

import type { AnsweredChange } from "@/sync/pushBatch";
import type { SchedulerStatus } from "@/sync/syncScheduler";
import type { EngineStatus } from "@/sync/types";

import { findAccountRuntime } from "./runtime";

interface SyncState extends EngineStatus, SchedulerStatus {
  isOnline: boolean;
  hasCompletedFirstSync: boolean;
  /** Cards whose edit got a 403 since the plan or the memberships last changed. */
  readOnlyCardIds: ReadonlySet<string>;
  /** The card whose sharing the server refused with a 402, until `dismissUnpaidShare`. */
  unpaidShareCardId: string | null;
}

export const useSyncStore = create<SyncState>(() => ({
  isOnline: true,
  isSyncing: false,
  hasCompletedFirstSync: false,
  receivedCount: 0,
  lastSyncedAt: null,
  hasFailed: false,
  lastError: null,
  pendingCount: 0,
  rejections: [],
  readOnlyCardIds: new Set(),
  unpaidShareCardId: null,
  unreadableCount: 0,
}));

/** Resolves after a whole sync. It never rejects: a failure sets `hasFailed` and `lastError`. */
export async function syncNow(): Promise<void> {
  await findAccountRuntime()?.scheduler.requestSync();
}

export function dismissUnpaidShare(): void {
  useSyncStore.setState({ unpaidShareCardId: null });
}

export function applyEngineStatus(status: Partial<EngineStatus>): void {
  useSyncStore.setState((state) => {
    const { rejections, lastSyncedAt } = { ...state, ...status };
    return {
      ...status,
      hasCompletedFirstSync: lastSyncedAt !== null,
      rejections: isDeepEqual(rejections, state.rejections)
        ? state.rejections
        : rejections,
    };
  });
}

export function applyAnsweredChange({ change, result }: AnsweredChange): void {
  if (change.type !== "card") return;
  if (result.status === 402)
    useSyncStore.setState({ unpaidShareCardId: change.id });
  // An editor who may not delete or unshare a card can still edit it.
  if (result.status === 403 && result.error?.code !== "metadata_forbidden") {
    useSyncStore.setState(({ readOnlyCardIds }) => ({
      readOnlyCardIds: new Set(readOnlyCardIds).add(change.id),
    }));
  }
}
