import type { KeyValueStore } from "@/services/types";

import { EntryIndex } from "./entryIndex";
import { readEntryValues, writeEntryValues } from "./entryValues";
import { StorageError, wrapStorageError } from "./errors";
import { buildUserKey, type Collection, getEntryKey } from "./keys";
import type { EntryUpdate, RecordEntry, RecordType } from "./recordEntry";
import { TaskQueue } from "./taskQueue";
import { WriteBatch } from "./writeBatch";

/** About 2 MB a read, so that a save or a frame can run between two reads. */
const KEYS_PER_READ: Record<Collection, number> = { cards: 250, cases: 16 };

/** One account's records. Writes are serialized, and memory changes only after storage has. */
export class RecordRepository {
  private readonly store: KeyValueStore;
  private readonly userId: string;
  private readonly onUpdate?: (updates: readonly EntryUpdate[]) => void;
  private readonly index: EntryIndex;
  private readonly tasks = new TaskQueue();
  private readonly loads = new Map<Collection, Promise<void>>();
  private readonly failedKeys = new Set<string>();
  private quarantinedCount = 0;
  private unpublishedUpdates: EntryUpdate[] = [];
  private isClosed = false;

  constructor(
    store: KeyValueStore,
    userId: string,
    onUpdate?: (updates: readonly EntryUpdate[]) => void,
  ) {
    this.store = store;
    this.userId = userId;
    this.onUpdate = onUpdate;
    this.index = new EntryIndex(userId);
  }

  /** Reads `collection` once. After a failure, the next call tries again. */
  async loadCollection(collection: Collection): Promise<void> {
    const load = this.loads.get(collection) ?? this.readCollection(collection);
    this.loads.set(collection, load);
    try {
      await load;
    } catch (error) {
      this.loads.delete(collection);
      throw error;
    }
  }

  getEntry<Type extends RecordType>(
    type: Type,
    id: string,
  ): RecordEntry<Type> | undefined {
    return this.index.getEntry(type, id);
  }

  listEntries(): RecordEntry[] {
    return this.index.listEntries();
  }

  listUnsyncedEntries(): RecordEntry[] {
    return [...this.index.unsyncedEntries];
  }

  /** Returns whether some key is write-protected because its last read failed. */
  hasFailedKeys(): boolean {
    return this.failedKeys.size > 0;
  }

  getUnreadableCount(): number {
    return this.failedKeys.size + this.quarantinedCount;
  }

  retryFailedKeys(): Promise<void> {
    return this.enqueueTask(() => this.reloadKeys([...this.failedKeys]));
  }

  /** Loads `collections`, then stores what `fillBatch` adds to the batch, writing each key once. */
  async writeBatch<Result>(
    fillBatch: (batch: WriteBatch) => Result,
    collections: readonly Collection[] = ["cards", "cases"],
  ): Promise<Result> {
    await Promise.all(
      collections.map((collection) => this.loadCollection(collection)),
    );
    return this.enqueueTask(async () => {
      const batch = new WriteBatch(
        this.index,
        (entry) => !this.failedKeys.has(getEntryKey(this.userId, entry)),
      );
      const result = fillBatch(batch);
      await this.commitUpdates(batch.listUpdates());
      return result;
    });
  }

  /** Refuses new operations, and resolves once the accepted ones have finished. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.tasks.waitUntilIdle();
  }

  private async enqueueTask<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    if (this.isClosed)
      throw new StorageError("write", "The repository is closed");
    return this.tasks.enqueue(task);
  }

  private async readCollection(collection: Collection): Promise<void> {
    const prefix = buildUserKey(this.userId, collection);
    const allKeys = await wrapStorageError("read", this.store.getAllKeys());
    const keys = allKeys.filter((key) => key.startsWith(prefix));
    while (keys.length > 0) {
      const chunk = keys.splice(0, KEYS_PER_READ[collection]);
      await this.enqueueTask(() => this.readKeys(chunk));
    }
    this.publishUpdates();
  }

  private async readKeys(keys: readonly string[]): Promise<void> {
    for (const result of await readEntryValues(this.store, this.userId, keys)) {
      if (result.status === "failed") {
        this.failedKeys.add(result.key);
        continue;
      }
      if (result.status === "quarantined") this.quarantinedCount += 1;
      this.failedKeys.delete(result.key);
      for (const previous of this.index.listEntriesOfKey(result.key))
        this.applyUpdate({ previous });
      for (const next of result.entries) this.applyUpdate({ next });
    }
  }

  private async reloadKeys(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.readKeys(keys);
    this.publishUpdates();
  }

  private async commitUpdates(updates: readonly EntryUpdate[]): Promise<void> {
    const entriesByKey = this.index.previewUpdates(updates);
    try {
      await writeEntryValues(this.store, entriesByKey);
    } catch (error) {
      // Some of the keys may have been written before the failure.
      await this.reloadKeys([...entriesByKey.keys()]);
      throw error;
    }
    for (const update of updates) this.applyUpdate(update);
    this.publishUpdates();
  }

  private applyUpdate(update: EntryUpdate): void {
    this.index.applyUpdate(update);
    this.unpublishedUpdates.push(update);
  }

  private publishUpdates(): void {
    const updates = this.unpublishedUpdates;
    this.unpublishedUpdates = [];
    if (updates.length > 0 && !this.isClosed) this.onUpdate?.(updates);
  }
}
