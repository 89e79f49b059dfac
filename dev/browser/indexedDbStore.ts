import type { KeyValueStore } from "@/services/types";

const DATABASE_NAME = "scrubset";
const OBJECT_STORE_NAME = "values";

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** AsyncStorage's browser backend is `localStorage`, whose quota is too small for a large account. */
export function createIndexedDbStore(): KeyValueStore {
  const database = openDatabase();

  async function runTransaction<Result>(
    mode: IDBTransactionMode,
    sendRequests: (objectStore: IDBObjectStore) => Result,
  ): Promise<Result> {
    const transaction = (await database).transaction(OBJECT_STORE_NAME, mode);
    const result = sendRequests(transaction.objectStore(OBJECT_STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(result);
      transaction.onabort = () => reject(transaction.error);
      transaction.commit();
    });
  }

  const store: KeyValueStore = {
    async getItem(key) {
      const [entry] = await store.multiGet([key]);
      return entry?.[1] ?? null;
    },
    setItem: (key, value) => store.multiSet([[key, value]]),
    removeItem: (key) => store.multiRemove([key]),
    async getAllKeys() {
      const request = await runTransaction("readonly", (objectStore) =>
        objectStore.getAllKeys(),
      );
      return request.result.map(String);
    },
    async multiGet(keys) {
      const requests = await runTransaction("readonly", (objectStore) =>
        keys.map((key) => [key, objectStore.get(key)] as const),
      );
      return requests.map(([key, request]) => [key, request.result ?? null]);
    },
    multiSet: (entries) =>
      runTransaction("readwrite", (objectStore) =>
        entries.forEach(([key, value]) => objectStore.put(value, key)),
      ),
    multiRemove: (keys) =>
      runTransaction("readwrite", (objectStore) =>
        keys.forEach((key) => objectStore.delete(key)),
      ),
  };
  return store;
}
