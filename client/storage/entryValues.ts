import type { KeyValueStore } from "@/services/types";

import { removeCheckpoint } from "./checkpointStorage";
import { wrapStorageError } from "./errors";
import { buildUserKey, getUserKeyPrefix } from "./keys";
import type { RecordEntry } from "./recordEntry";
import { parseEntries, serializeValue } from "./serialization";

export type ReadResult =
  | { key: string; status: "read" | "quarantined"; entries: RecordEntry[] }
  | { key: string; status: "failed" };

/** Never rejects: a key that cannot be read is reported as "failed" and leaves the others usable. */
export async function readEntryValues(
  store: KeyValueStore,
  userId: string,
  keys: readonly string[],
): Promise<ReadResult[]> {
  const values = await store.multiGet(keys).catch(() => null);
  if (values) {
    return Promise.all(
      values.map(([key, text]) => decodeValue(store, userId, key, text)),
    );
  }
  if (keys.length === 1) return keys.map((key) => ({ key, status: "failed" }));

  // One unreadable value fails a whole `multiGet`.
  const results = await Promise.all(
    keys.map((key) => readEntryValues(store, userId, [key])),
  );
  return results.flat();
}

/** Not atomic across keys. A key without entries is removed. */
export async function writeEntryValues(
  store: KeyValueStore,
  entriesByKey: ReadonlyMap<string, ReadonlySet<RecordEntry>>,
): Promise<void> {
  const values: [string, string][] = [];
  const emptyKeys: string[] = [];
  for (const [key, entries] of entriesByKey) {
    if (entries.size > 0) values.push([key, serializeValue([...entries])]);
    else emptyKeys.push(key);
  }
  if (values.length > 0)
    await wrapStorageError("write", store.multiSet(values));
  if (emptyKeys.length > 0)
    await wrapStorageError("write", store.multiRemove(emptyKeys));
}

/**
 * A corrupt value never recovers, and would block its key for good. It is moved aside intact,
 * and the cursor is removed so that the next pull delivers the key's records again.
 */
async function decodeValue(
  store: KeyValueStore,
  userId: string,
  key: string,
  text: string | null,
): Promise<ReadResult> {
  const entries = text === null ? [] : parseEntries(text);
  if (entries) return { key, status: "read", entries };
  try {
    const name = key.slice(getUserKeyPrefix(userId).length);
    await store.setItem(buildUserKey(userId, "quarantine", name), text ?? "");
    await removeCheckpoint(store, userId);
    await store.removeItem(key);
    return { key, status: "quarantined", entries: [] };
  } catch {
    return { key, status: "failed" };
  }
}
