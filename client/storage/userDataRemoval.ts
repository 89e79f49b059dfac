import type { KeyValueStore } from "@/services/types";

import { removeCheckpoint } from "./checkpointStorage";
import { wrapStorageError } from "./errors";
import { getUserKeyPrefix } from "./keys";
import { hasUnsyncedChange } from "./recordEntry";
import { RecordRepository } from "./recordRepository";

/** Removes what the server can deliver again. Unsynced changes and drafts stay. */
export async function removeSyncedData(
  store: KeyValueStore,
  userId: string,
): Promise<void> {
  // First, so that a kill cannot leave a cursor that covers missing records.
  await removeCheckpoint(store, userId);
  const repository = new RecordRepository(store, userId);
  await repository.writeBatch((batch) => {
    for (const entry of repository.listEntries()) {
      if (!hasUnsyncedChange(entry)) batch.removeEntry(entry);
    }
  });
}

export async function removeAllUserData(
  store: KeyValueStore,
  userId: string,
): Promise<void> {
  const allKeys = await wrapStorageError("read", store.getAllKeys());
  const userKeys = allKeys.filter((key) =>
    key.startsWith(getUserKeyPrefix(userId)),
  );
  if (userKeys.length > 0)
    await wrapStorageError("write", store.multiRemove(userKeys));
}
