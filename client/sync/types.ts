import type { AxiosInstance } from "axios";

import type { Account } from "@/api/types";
import type { KeyValueStore } from "@/services/types";
import type { Collection } from "@/storage/keys";
import type { EntryUpdate, RecordType } from "@/storage/recordEntry";
import type { RecordRepository } from "@/storage/recordRepository";

import type { CheckpointTracker } from "./checkpointTracker";
import type { AnsweredChange } from "./pushBatch";

/** A change that the server refused as invalid. It stays on the device until it is edited. */
export interface Rejection {
  type: RecordType;
  id: string;
  /** Such as "data.items.3.note". Empty if the server named no field. */
  invalidPaths: readonly string[];
}

export interface EngineStatus {
  /** The number of records with a change to send, not counting `rejections`. */
  pendingCount: number;
  rejections: readonly Rejection[];
  /** The number of stored values that could not be read. */
  unreadableCount: number;
  /** The number of records that the latest pull has delivered so far. */
  receivedCount: number;
  lastSyncedAt: string | null;
}

/** No listener is called after the engine has been closed. */
export interface SyncListeners {
  onEntriesUpdated?(updates: readonly EntryUpdate[]): void;
  onCollectionLoaded?(collection: Collection): void;
  onStatusChanged?(status: Partial<EngineStatus>): void;
  onChangeAnswered?(answer: AnsweredChange): void;
  onAccountPulled?(account: Account): Promise<void>;
}

export interface SyncEngineOptions {
  userId: string;
  store: KeyValueStore;
  http: AxiosInstance;
  createId: () => string;
  getNow: () => Date;
  /** Defaults to the server's limit. */
  maxChangesPerPush?: number;
  listeners?: SyncListeners;
}

export interface ReplicationContext extends Omit<
  SyncEngineOptions,
  "store" | "listeners"
> {
  repository: RecordRepository;
  checkpoints: CheckpointTracker;
  getListeners: () => SyncListeners;
}
