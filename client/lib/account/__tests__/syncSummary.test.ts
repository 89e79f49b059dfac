import { getSyncSummary, type SyncStatus } from "../syncSummary";

const now = new Date("2027-03-04T08:05:00Z");
const syncedStatus: SyncStatus = {
  isSessionExpired: false,
  isOnline: true,
  hasFailed: false,
  lastSyncedAt: "2027-03-04T08:00:00Z",
  pendingCount: 0,
  rejectedCount: 0,
  unreadableCount: 0,
};

it.each([
  [{}, "Up to date", "Synced 5 minutes ago"],
  [{ lastSyncedAt: "2027-03-04T08:05:20Z" }, "Up to date", "Synced just now"],
  [{ lastSyncedAt: null }, "Syncing", "Getting your cards and cases"],
  [{ pendingCount: 1 }, "Syncing", "1 change is saved on this phone"],
  [{ hasFailed: true }, "Waiting to sync", "Everything is saved on this phone"],
  [
    { isOnline: false, hasFailed: true, pendingCount: 3 },
    "Working offline",
    "3 changes are saved on this phone",
  ],
  [
    { isOnline: false, rejectedCount: 2 },
    "Not synced",
    "2 changes need your attention",
  ],
  [
    { unreadableCount: 1 },
    "Storage problem",
    "Some saved data couldn’t be read",
  ],
  [
    { isSessionExpired: true, hasFailed: true },
    "Sign in to sync",
    "Everything is saved on this phone",
  ],
])("summarizes %j as %s", (overrides, title, detail) => {
  expect(getSyncSummary({ ...syncedStatus, ...overrides }, now)).toMatchObject({
    title,
    detail,
  });
});
