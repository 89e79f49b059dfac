import type { KeyValueStore } from "@/services/types";

import { removeCheckpoint } from "./checkpointStorage";
import { wrapStorageError } from "./errors";
import { buildUserKey, getUserKeyPrefix } from "./keys";
import { hasUnsyncedChange } from "./recordEntry";
import { RecordRepository } from "./recordRepository";

/** Removes what the server can deliver again. Unsynced changes and drafts stay. */
export async function removeSyncedData(
  store: KeyValueStore,
  userId: string,
): Promise<void> {
  // First, so that a kill cannot leave a cursor that covers missing records.
  await removeCheckpoint(store, userId);
  await removeKeysWithPrefix(store, buildUserKey(userId, "values", "cache/"));
  const repository = new RecordRepository(store, userId);
  await repository.writeBatch((batch) => {
    for (const entry of repository.listEntries()) {
      if (!hasUnsyncedChange(entry)) batch.removeEntry(entry);
    }
  });
}

export function removeAllUserData(
  store: KeyValueStore,
  userId: string,
): Promise<void> {
  return removeKeysWithPrefix(store, getUserKeyPrefix(userId));
}

async function removeKeysWithPrefix(
  store: KeyValueStore,
  prefix: string,
): Promise<void> {
  const allKeys = await wrapStorageError("read", store.getAllKeys());
  const keys = allKeys.filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await wrapStorageError("write", store.multiRemove(keys));
}
