import { formatAge } from "../formatAge";
import { formatCount } from "../formatCount";

export interface SyncStatus {
  isSessionExpired: boolean;
  isOnline: boolean;
  hasFailed: boolean;
  lastSyncedAt: string | null;
  pendingCount: number;
  rejectedCount: number;
  unreadableCount: number;
}

export interface SyncSummary {
  state: "expired" | "attention" | "offline" | "failed" | "syncing" | "synced";
  title: string;
  detail: string;
}

function formatPendingChanges(pendingCount: number): string {
  if (pendingCount === 0) return "Everything is saved on this phone";
  return `${formatCount(pendingCount, "change is", "changes are")} saved on this phone`;
}

/** Describes the most important part of `status`. A routine pull does not change the result. */
export function getSyncSummary(status: SyncStatus, now: Date): SyncSummary {
  const detail = formatPendingChanges(status.pendingCount);
  if (status.isSessionExpired)
    return { state: "expired", title: "Sign in to sync", detail };
  if (status.rejectedCount > 0) {
    const subject = formatCount(
      status.rejectedCount,
      "change needs",
      "changes need",
    );
    return {
      state: "attention",
      title: "Not synced",
      detail: `${subject} your attention`,
    };
  }
  if (status.unreadableCount > 0) {
    return {
      state: "attention",
      title: "Storage problem",
      detail: "Some saved data couldn’t be read",
    };
  }
  if (!status.isOnline)
    return { state: "offline", title: "Working offline", detail };
  if (status.hasFailed)
    return { state: "failed", title: "Waiting to sync", detail };
  if (status.lastSyncedAt === null) {
    return {
      state: "syncing",
      title: "Syncing",
      detail: "Getting your cards and cases",
    };
  }
  if (status.pendingCount > 0)
    return { state: "syncing", title: "Syncing", detail };
  return {
    state: "synced",
    title: "Up to date",
    detail: `Synced ${formatAge(status.lastSyncedAt, now)}`,
  };
}
