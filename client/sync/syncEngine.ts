import type { PulledRecord } from "@/api/types";
import type { CardContent } from "@/lib/cards/cardSchema";
import { readCheckpoint } from "@/storage/checkpointStorage";
import { getCollection } from "@/storage/keys";
import type { RecordEntry } from "@/storage/recordEntry";
import { RecordRepository } from "@/storage/recordRepository";
import { TaskQueue } from "@/storage/taskQueue";

import { CheckpointTracker } from "./checkpointTracker";
import { buildPulledEntry } from "./feedPage";
import {
  applyCardEdit,
  applyRecordWrite,
  type CardEditBase,
  type RecordWrite,
} from "./localWrites";
import { Replicator } from "./replicator";
import type { SyncEngineOptions, SyncListeners } from "./types";

/** One account's local records and their replication. It has no timers: see `SyncScheduler`. */
export class SyncEngine {
  private readonly options: SyncEngineOptions;
  private readonly repository: RecordRepository;
  private readonly replicator: Replicator;
  private readonly cycles = new TaskQueue();
  private listeners: SyncListeners;
  private abortController = new AbortController();
  private isHydrated = false;

  constructor(options: SyncEngineOptions) {
    this.options = options;
    this.listeners = options.listeners ?? {};
    this.repository = new RecordRepository(
      options.store,
      options.userId,
      (updates) => {
        this.listeners.onEntriesUpdated?.(updates);
        this.publishQueueStatus();
      },
    );
    this.replicator = new Replicator({
      ...options,
      repository: this.repository,
      checkpoints: new CheckpointTracker(options.store, options.userId),
      getListeners: () => this.listeners,
    });
  }

  /** Loads the cards, then the cases and milestones. */
  async hydrate(): Promise<void> {
    if (this.isHydrated) return;
    await Promise.all([this.loadLastSyncTime(), this.loadCollections()]);
    this.isHydrated = true;
  }

  listEntries(): RecordEntry[] {
    return this.repository.listEntries();
  }

  /** Resolves once `writes` are stored and queued. */
  writeRecords(writes: readonly RecordWrite[]): Promise<void> {
    const { userId, getNow } = this.options;
    const collections = new Set(writes.map(({ type }) => getCollection(type)));
    return this.repository.writeBatch(
      (batch) => {
        const context = { userId, now: getNow() };
        for (const write of writes) applyRecordWrite(batch, write, context);
      },
      [...collections],
    );
  }

  getCardEditBase(cardId: string): CardEditBase | null {
    const entry = this.repository.getEntry("card", cardId);
    return entry
      ? { card: entry.record, receivedAt: entry.receivedAt ?? null }
      : null;
  }

  saveCardEdit(base: CardEditBase, content: CardContent): Promise<void> {
    return this.repository.writeBatch(
      (batch) => applyCardEdit(batch, base, content, this.options.getNow()),
      ["cards"],
    );
  }

  /** Stores a record that another route returned, unless a pull has delivered it already. */
  storeServerRecord(record: PulledRecord): Promise<void> {
    return this.repository.writeBatch((batch) => {
      if (!batch.getEntry(record.type, record.id))
        batch.putEntry(buildPulledEntry(record));
    });
  }

  /** Pushes the queue and pulls the feed to its end, after any cycle that is already running. */
  runCycle(): Promise<void> {
    return this.cycles.enqueue(async () => {
      await this.hydrate();
      await this.repository.retryFailedKeys();
      this.publishQueueStatus();
      await this.replicator.replicate(this.abortController.signal);
    });
  }

  /** Fails the running cycle without waiting for its request to time out. */
  abortRequests(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  /** Resolves once this engine can no longer write to storage. */
  async close(): Promise<void> {
    this.listeners = {};
    this.abortController.abort();
    await Promise.all([this.repository.close(), this.cycles.waitUntilIdle()]);
  }

  private async loadLastSyncTime(): Promise<void> {
    const { lastSyncedAt } = await readCheckpoint(
      this.options.store,
      this.options.userId,
    );
    this.listeners.onStatusChanged?.({ lastSyncedAt });
  }

  private async loadCollections(): Promise<void> {
    for (const collection of ["cards", "cases"] as const) {
      await this.repository.loadCollection(collection);
      this.listeners.onCollectionLoaded?.(collection);
    }
  }

  private publishQueueStatus(): void {
    const entries = this.repository.listUnsyncedEntries();
    const rejections = entries.flatMap(({ type, record, invalidPaths }) =>
      invalidPaths === undefined ? [] : [{ type, id: record.id, invalidPaths }],
    );
    this.listeners.onStatusChanged?.({
      pendingCount: entries.length - rejections.length,
      rejections,
      unreadableCount: this.repository.getUnreadableCount(),
    });
  }
}
