import type { KeyValueStore } from "@/services/types";
import {
  type Checkpoint,
  readCheckpoint,
  writeCheckpoint,
} from "@/storage/checkpointStorage";

/**
 * Keeps the stored cursor from covering records that were not stored. While a key is unreadable,
 * the checkpoint advances in memory only, and it rewinds once every key is readable.
 */
export class CheckpointTracker {
  private readonly store: KeyValueStore;
  private readonly userId: string;
  private transientCheckpoint: Checkpoint | null = null;

  constructor(store: KeyValueStore, userId: string) {
    this.store = store;
    this.userId = userId;
  }

  async getCheckpoint(): Promise<Checkpoint> {
    return this.transientCheckpoint ?? readCheckpoint(this.store, this.userId);
  }

  /** Call it after storing the records, so that a kill in between only repeats work. */
  async setCheckpoint(
    checkpoint: Checkpoint,
    hasSkippedKeys: boolean,
  ): Promise<void> {
    if (hasSkippedKeys || this.transientCheckpoint)
      this.transientCheckpoint = checkpoint;
    else await writeCheckpoint(this.store, this.userId, checkpoint);
  }

  rewindToStoredCheckpoint(): void {
    this.transientCheckpoint = null;
  }
}
