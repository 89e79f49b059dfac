import type { KeyValueStore } from "@/services/types";

const DATABASE_NAME = "scrubset";
const OBJECT_STORE_NAME = "values";

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () =>
    request.result.createObjectStore(OBJECT_STORE_NAME);
  return waitForResult(request);
}

/** AsyncStorage's browser backend is `localStorage`, whose quota is too small for a large account. */
export function createIndexedDbStore(): KeyValueStore {
  const database = openDatabase();

  async function openObjectStore(
    mode: IDBTransactionMode,
  ): Promise<IDBObjectStore> {
    const transaction = (await database).transaction(OBJECT_STORE_NAME, mode);
    return transaction.objectStore(OBJECT_STORE_NAME);
  }

  async function commitWrites(
    sendRequests: (objectStore: IDBObjectStore) => void,
  ): Promise<void> {
    const objectStore = await openObjectStore("readwrite");
    const { transaction } = objectStore;
    sendRequests(objectStore);
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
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
      const objectStore = await openObjectStore("readonly");
      return (await waitForResult(objectStore.getAllKeys())).map(String);
    },
    async multiGet(keys) {
      const objectStore = await openObjectStore("readonly");
      // Chromium can complete a committed transaction before it has delivered a large value.
      const values = await Promise.all(
        keys.map((key) => waitForResult(objectStore.get(key))),
      );
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) =>
      commitWrites((objectStore) =>
        entries.forEach(([key, value]) => objectStore.put(value, key)),
      ),
    multiRemove: (keys) =>
      commitWrites((objectStore) =>
        keys.forEach((key) => objectStore.delete(key)),
      ),
  };
  return store;
}
