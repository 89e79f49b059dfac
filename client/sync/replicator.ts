import { ApiError, hasErrorStatus } from "@/api/errors";
import { fetchFeedPage, pushChanges, type SerializedChange } from "@/api/sync";
import type { PullResponse, PushResult } from "@/api/types";
import type { Checkpoint } from "@/storage/checkpointStorage";
import type { RecordRepository } from "@/storage/recordRepository";
import type { WriteBatch } from "@/storage/writeBatch";

import { requeueAfterRestore } from "./changeQueue";
import { CheckpointTracker } from "./checkpointTracker";
import { filterFeedPage, splitFeedPage, storeFeedPage } from "./feedPage";
import {
  matchResults,
  MAX_CHANGES_PER_PUSH,
  preparePush,
  requeueUnexplainedRejections,
  storePushResults,
} from "./pushBatch";
import type { SyncEngineOptions, SyncListeners } from "./types";

/** Statuses with which the server or a proxy refuses a whole push because of its body. */
const INVALID_BODY_STATUSES = [400, 413, 422];

/** About 1 MB a write, so that a save, a frame or the next request can start between two writes. */
const CARDS_PER_WRITE = 100;

interface PullProgress {
  checkpoint: Checkpoint;
  pageCount: number;
  receivedCount: number;
  /** The cases and milestones that are not stored yet. */
  casePages: PullResponse[];
}

/** Exchanges changes between a loaded repository and the server. Calls must not overlap. */
export class Replicator {
  private readonly options: SyncEngineOptions;
  private readonly repository: RecordRepository;
  private readonly getListeners: () => SyncListeners;
  private readonly checkpoints: CheckpointTracker;
  private maxChangeCount = MAX_CHANGES_PER_PUSH;
  private hasRequeuedRejections = false;

  constructor(
    options: SyncEngineOptions,
    repository: RecordRepository,
    getListeners: () => SyncListeners,
  ) {
    this.options = options;
    this.repository = repository;
    this.getListeners = getListeners;
    this.checkpoints = new CheckpointTracker(options.store, options.userId);
  }

  async replicate(signal: AbortSignal): Promise<void> {
    if (!this.hasRequeuedRejections) {
      await this.repository.writeBatch((batch) =>
        requeueUnexplainedRejections(
          batch,
          this.repository.listUnsyncedEntries(),
        ),
      );
      this.hasRequeuedRejections = true;
    }
    if (!this.repository.hasFailedKeys())
      this.checkpoints.rewindToStoredCheckpoint();
    const checkpoint = await this.checkpoints.getCheckpoint();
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
    if (checkpoint.cursor !== null) {
      await this.pushQueue(checkpoint, signal);
      await this.pullFeed(checkpoint, signal);
      return;
    }
    // Without a cursor, the server could not tell this device that it was restored after a push.
    const firstCheckpoint = await this.pullFeed(checkpoint, signal);
    const pushedCount = await this.pushQueue(firstCheckpoint, signal);
    if (pushedCount > 0) await this.pullFeed(firstCheckpoint, signal);
  }

  /** Resolves to the number of answered changes. */
  private async pushQueue(
    { cursor }: Checkpoint,
    signal: AbortSignal,
  ): Promise<number> {
    const { repository } = this;
    let pushedCount = 0;
    for (;;) {
      const changes = await repository.writeBatch((batch) =>
        preparePush(
          batch,
          repository.listUnsyncedEntries(),
          this.maxChangeCount,
          this.options.createId,
        ),
      );
      if (changes.length === 0) break;
      const results = await this.sendChanges(changes, cursor, signal);
      if (!results) continue;

      const answers = matchResults(
        changes.map(({ change }) => change),
        results,
      );
      await repository.writeBatch((batch) => storePushResults(batch, answers));
      for (const answer of answers)
        this.getListeners().onChangeAnswered?.(answer);
      pushedCount += answers.length;
    }
    return pushedCount;
  }

  /**
   * Halves the batch size after a timeout or a refused body, so that neither a slow link nor one
   * bad change blocks the queue. Resolves to null if a smaller batch should be sent at once.
   */
  private async sendChanges(
    changes: SerializedChange[],
    cursor: string | null,
    signal: AbortSignal,
  ): Promise<PushResult[] | null> {
    try {
      const results = await pushChanges(
        this.options.http,
        changes,
        cursor,
        signal,
      );
      this.maxChangeCount = Math.min(
        this.maxChangeCount * 2,
        MAX_CHANGES_PER_PUSH,
      );
      return results;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const isBodyRefused = hasErrorStatus(error, ...INVALID_BODY_STATUSES);
      if (isBodyRefused || error.code === "timeout")
        this.maxChangeCount = Math.ceil(changes.length / 2);
      if (!isBodyRefused) throw error;
      if (changes.length > 1) return null;
      return changes.map(({ change }) => ({
        mutationId: change.mutationId,
        status: 422,
        error,
      }));
    }
  }

  /** Requests each page while it stores the previous one. */
  private async pullFeed(
    start: Checkpoint,
    signal: AbortSignal,
  ): Promise<Checkpoint> {
    const progress: PullProgress = {
      checkpoint: start,
      pageCount: 0,
      receivedCount: 0,
      casePages: [],
    };
    let page = await this.fetchPage(start.cursor, signal);
    while (page.hasMore) {
      const tasks = [
        this.fetchPage(page.cursor, signal),
        this.storePage(page, progress),
      ] as const;
      // If one task fails, the other must not run on into the next cycle.
      await Promise.allSettled(tasks);
      [page] = await Promise.all(tasks);
    }
    await this.storePage(page, progress);
    return progress.checkpoint;
  }

  /**
   * Stores cards as they arrive. A page of cases rewrites most of their shared keys, so they are
   * stored only each time that the page count has doubled, which keeps a first sync linear.
   */
  private async storePage(
    page: PullResponse,
    progress: PullProgress,
  ): Promise<void> {
    const now = this.options.getNow();
    const lastSyncedAt = page.hasMore
      ? progress.checkpoint.lastSyncedAt
      : now.toISOString();
    progress.checkpoint = { cursor: page.cursor, lastSyncedAt };
    progress.pageCount += 1;
    progress.receivedCount += page.records.length;
    const { checkpoint, pageCount, receivedCount, casePages } = progress;

    const cardPage = filterFeedPage(page, "cards");
    for (const chunk of splitFeedPage(cardPage, CARDS_PER_WRITE)) {
      await this.repository.writeBatch((batch) =>
        storeFeedPage(batch, chunk, now),
      );
    }
    casePages.push(filterFeedPage(page, "cases"));
    if (!page.hasMore || casePages.length >= pageCount / 2) {
      await this.writeWithCheckpoint((batch) => {
        for (const casePage of casePages.splice(0))
          storeFeedPage(batch, casePage, now);
      }, checkpoint);
    }
    this.getListeners().onStatusChanged?.({ receivedCount, lastSyncedAt });
  }

  private async fetchPage(
    cursor: string | null,
    signal: AbortSignal,
  ): Promise<PullResponse> {
    const page = await fetchFeedPage(this.options.http, cursor, signal);
    const { user, memberships } = page;
    await this.getListeners().onAccountPulled?.({ user, memberships });
    return page;
  }

  private requeueAllRecords(checkpoint: Checkpoint): Promise<void> {
    return this.writeWithCheckpoint((batch) => {
      for (const entry of this.repository
        .listEntries()
        .filter(batch.canWrite)) {
        batch.putEntry(requeueAfterRestore(entry, this.options.userId));
      }
    }, checkpoint);
  }

  /** Writes `checkpoint` after the records, so that a kill in between only repeats work. */
  private async writeWithCheckpoint(
    fillBatch: (batch: WriteBatch) => void,
    checkpoint: Checkpoint,
  ): Promise<void> {
    await this.repository.writeBatch(fillBatch);
    await this.checkpoints.setCheckpoint(
      checkpoint,
      this.repository.hasFailedKeys(),
    );
  }
}
