import { hasErrorStatus } from "@/api/errors";
import type { Checkpoint } from "@/storage/checkpointStorage";

import { requeueAfterRestore } from "./changeQueue";
import { FeedReader } from "./feedReader";
import { requeueUnexplainedRejections } from "./pushBatch";
import { Pusher } from "./pusher";
import type { ReplicationContext } from "./types";

/** Exchanges changes between a loaded repository and the server. Calls must not overlap. */
export class Replicator {
  private readonly context: ReplicationContext;
  private readonly pusher: Pusher;
  private hasRequeuedRejections = false;

  constructor(context: ReplicationContext) {
    this.context = context;
    this.pusher = new Pusher(context);
  }

  async replicate(signal: AbortSignal): Promise<void> {
    const { repository, checkpoints } = this.context;
    if (!this.hasRequeuedRejections) {
      await repository.writeBatch((batch) =>
        requeueUnexplainedRejections(batch, repository.listUnsyncedEntries()),
      );
      this.hasRequeuedRejections = true;
    }
    if (!repository.hasFailedKeys()) checkpoints.rewindToStoredCheckpoint();
    const checkpoint = await checkpoints.getCheckpoint();
    try {
      await this.exchangeChanges(checkpoint, signal);
    } catch (error) {
      if (!hasErrorStatus(error, 410)) throw error;
      const clearedCheckpoint = { ...checkpoint, cursor: null };
      await this.requeueAllRecords(clearedCheckpoint);
      await this.exchangeChanges(clearedCheckpoint, signal);
    }
  }

  private async exchangeChanges(
    checkpoint: Checkpoint,
    signal: AbortSignal,
  ): Promise<void> {
    const feed = new FeedReader(this.context, checkpoint);
    // Without a cursor, the server could not tell this device that it was restored after a push.
    if (checkpoint.cursor === null) await feed.pullRemainingPages(signal);
    await this.pusher.pushQueue(feed, signal);
    await feed.pullRemainingPages(signal);
  }

  private async requeueAllRecords(checkpoint: Checkpoint): Promise<void> {
    const { repository, checkpoints, userId } = this.context;
    await repository.writeBatch((batch) => {
      for (const entry of repository.listEntries().filter(batch.canWrite))
        batch.putEntry(requeueAfterRestore(entry, userId));
    });
    await checkpoints.setCheckpoint(checkpoint, repository.hasFailedKeys());
  }
}
