import type { KeyValueStore } from "@/services/types";

/** Android's cursor window: a larger value is written but cannot be read back. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

export interface FakeKeyValueStore extends KeyValueStore {
  readonly values: Map<string, string>;
  /** Runs before each key is read. Throw from it to fail the read. */
  onRead: (key: string) => void | Promise<void>;
  /** Runs before each key is written or removed. Throw from it to fail the write. */
  onWrite: (key: string) => void | Promise<void>;
}

/** As on iOS, `multiSet` and `multiRemove` keep the keys that they changed before a failure. */
export function createFakeKeyValueStore(
  values = new Map<string, string>(),
): FakeKeyValueStore {
  const store: FakeKeyValueStore = {
    values,
    onRead: () => undefined,
    onWrite: () => undefined,
    async getItem(key) {
      await store.onRead(key);
      const value = values.get(key) ?? null;
      if (
        value !== null &&
        Buffer.byteLength(value) > MAX_READABLE_VALUE_BYTES
      ) {
        throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
      }
      return value;
    },
    async setItem(key, value) {
      await store.onWrite(key);
      values.set(key, value);
    },
    async removeItem(key) {
      await store.onWrite(key);
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: (keys) =>
      Promise.all(
        keys.map(async (key) => [key, await store.getItem(key)] as const),
      ),
    async multiSet(entries) {
      for (const [key, value] of entries) await store.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await store.removeItem(key);
    },
  };
  return store;
}
