import { fetchFeedPage } from "@/api/sync";
import type { PullResponse } from "@/api/types";
import type { Checkpoint } from "@/storage/checkpointStorage";

import { splitIntoWrites } from "./cardWrites";
import { filterFeedPage, storeFeedPage } from "./feedPage";
import type { ReplicationContext } from "./types";

/** Reads the change feed from a checkpoint, for one cycle. Discard it after a failure. */
export class FeedReader {
  private readonly context: ReplicationContext;
  private cursor: string | null;
  private lastSyncedAt: string | null;
  private hasMore = true;
  private pageCount = 0;
  private receivedCount = 0;
  /** The cases and milestones that are not stored yet. */
  private readonly casePages: PullResponse[] = [];

  constructor(context: ReplicationContext, checkpoint: Checkpoint) {
    this.context = context;
    this.cursor = checkpoint.cursor;
    this.lastSyncedAt = checkpoint.lastSyncedAt;
  }

  /** Returns the cursor for the next request, which can be ahead of the stored one. */
  getCursor(): string | null {
    return this.cursor;
  }

  /** Call it after each response. Without `page`, a push has left entries to pull. */
  advanceCursor(page: PullResponse | undefined): void {
    this.cursor = page?.cursor ?? this.cursor;
    this.hasMore = page?.hasMore ?? true;
  }

  /** Requests each page while it stores the previous one. */
  async pullRemainingPages(signal: AbortSignal): Promise<void> {
    if (!this.hasMore) return;
    let page = await this.fetchPage(signal);
    while (page.hasMore) {
      const tasks = [
        this.fetchPage(signal),
        this.storePage(page, { canDeferCases: true }),
      ] as const;
      // If one task fails, the other must not run on into the next cycle.
      await Promise.allSettled(tasks);
      [page] = await Promise.all(tasks);
    }
    await this.storePage(page);
  }

  /**
   * Stores cards as they arrive. A page of cases rewrites most of their shared keys, so a long pull
   * stores them only each time that the page count has doubled, which keeps a first sync linear.
   */
  async storePage(
    page: PullResponse,
    { canDeferCases = false } = {},
  ): Promise<void> {
    const { repository, checkpoints, getListeners, getNow } = this.context;
    const { user, memberships, cursor } = page;
    await getListeners().onAccountPulled?.({ user, memberships });

    const now = getNow();
    if (!page.hasMore) this.lastSyncedAt = now.toISOString();
    this.pageCount += 1;
    this.receivedCount += page.records.length;
    const { casePages, lastSyncedAt, pageCount, receivedCount } = this;

    await this.storeCards(filterFeedPage(page, "cards"), now);
    casePages.push(filterFeedPage(page, "cases"));
    if (!canDeferCases || casePages.length >= pageCount / 2) {
      await repository.writeBatch((batch) => {
        for (const casePage of casePages.splice(0))
          storeFeedPage(batch, casePage, now);
      });
      await checkpoints.setCheckpoint(
        { cursor, lastSyncedAt },
        repository.hasFailedKeys(),
      );
    }
    getListeners().onStatusChanged?.({ receivedCount, lastSyncedAt });
  }

  private async storeCards(page: PullResponse, now: Date): Promise<void> {
    const parts = [
      ...splitIntoWrites(page.records).map((records) => ({
        records,
        removals: [],
      })),
      { records: [], removals: page.removals },
    ];
    for (const part of parts) {
      await this.context.repository.writeBatch((batch) =>
        storeFeedPage(batch, part, now),
      );
    }
  }

  private async fetchPage(signal: AbortSignal): Promise<PullResponse> {
    const page = await fetchFeedPage(this.context.http, this.cursor, signal);
    this.advanceCursor(page);
    return page;
  }
}
