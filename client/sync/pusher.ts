import { ApiError, hasErrorStatus } from "@/api/errors";
import {
  pushChanges,
  type PushResponse,
  type SerializedChange,
} from "@/api/sync";
import type { PullResponse } from "@/api/types";

import { splitIntoWrites } from "./cardWrites";
import type { FeedReader } from "./feedReader";
import {
  type AnsweredChange,
  matchResults,
  MAX_CHANGES_PER_PUSH,
  preparePush,
  storePushResults,
} from "./pushBatch";
import type { ReplicationContext } from "./types";

/** Statuses with which the server or a proxy refuses a whole push because of its body. */
const INVALID_BODY_STATUSES = [400, 413, 422];

interface AnsweredBatch {
  /** Empty if the batch was refused and has to be sent again in smaller ones. */
  answers: AnsweredChange[];
  page?: PullResponse;
}

/** Sends the queued changes in batches, one request at a time. */
export class Pusher {
  private readonly context: ReplicationContext;
  private readonly maxChangesPerPush: number;
  private maxChangeCount: number;
  private hasLastRequestFailed = false;

  constructor(context: ReplicationContext) {
    this.context = context;
    this.maxChangesPerPush = context.maxChangesPerPush ?? MAX_CHANGES_PER_PUSH;
    this.maxChangeCount = this.maxChangesPerPush;
  }

  /** During each request, stores the previous response and prepares the next batch. */
  async pushQueue(feed: FeedReader, signal: AbortSignal): Promise<void> {
    let changes = await this.prepareBatch([]);
    let answeredBatch: AnsweredBatch | null = null;
    while (changes.length > 0 || answeredBatch) {
      const [requestResult, storageResult]: [
        PromiseSettledResult<AnsweredBatch | null>,
        PromiseSettledResult<SerializedChange[]>,
      ] = await Promise.allSettled([
        changes.length > 0 ? this.sendBatch(changes, feed, signal) : null,
        this.storeAndPrepare(answeredBatch, changes, feed),
      ]);
      if (requestResult.status === "rejected") throw requestResult.reason;
      answeredBatch = requestResult.value;
      if (storageResult.status === "rejected") {
        // The page is dropped, because its cursor may cover a page that was not stored.
        if (answeredBatch) await this.storeAnswers(answeredBatch.answers);
        throw storageResult.reason;
      }
      changes = storageResult.value;
    }
  }

  private async storeAndPrepare(
    answeredBatch: AnsweredBatch | null,
    changesInFlight: readonly SerializedChange[],
    feed: FeedReader,
  ): Promise<SerializedChange[]> {
    // Answers come first, because a page skips the records that have an unanswered change.
    if (answeredBatch) await this.storeAnswers(answeredBatch.answers);
    if (answeredBatch?.page) await feed.storePage(answeredBatch.page);
    return this.prepareBatch(changesInFlight);
  }

  private async storeAnswers(
    answers: readonly AnsweredChange[],
  ): Promise<void> {
    const { repository, getListeners } = this.context;
    const groups = [
      ...splitIntoWrites(
        answers.filter(({ change }) => change.type === "card"),
      ),
      answers.filter(({ change }) => change.type !== "card"),
    ];
    for (const group of groups) {
      await repository.writeBatch((batch) => storePushResults(batch, group));
      for (const answer of group) getListeners().onChangeAnswered?.(answer);
    }
  }

  /** Resolves once the returned changes are stored as sent. */
  private prepareBatch(
    changesInFlight: readonly SerializedChange[],
  ): Promise<SerializedChange[]> {
    const { repository, createId } = this.context;
    const mutationIds = new Set(
      changesInFlight.map(({ change }) => change.mutationId),
    );
    return repository.writeBatch((batch) => {
      const entries = repository
        .listUnsyncedEntries()
        .filter(
          ({ sentChange }) =>
            !sentChange || !mutationIds.has(sentChange.mutationId),
        );
      return preparePush(batch, entries, this.maxChangeCount, createId);
    });
  }

  private async sendBatch(
    changes: readonly SerializedChange[],
    feed: FeedReader,
    signal: AbortSignal,
  ): Promise<AnsweredBatch> {
    const response = await this.sendRequest(changes, feed.getCursor(), signal);
    feed.advanceCursor(response?.page);
    if (!response) return { answers: [] };
    const answers = matchResults(
      changes.map(({ change }) => change),
      response.results,
    );
    return { answers, page: response.page };
  }

  /**
   * Halves the batch size after a timeout or a refused body, so that neither a slow link nor one
   * bad change blocks the queue. Resolves to null if smaller batches should be sent at once.
   */
  private async sendRequest(
    changes: readonly SerializedChange[],
    cursor: string | null,
    signal: AbortSignal,
  ): Promise<PushResponse | null> {
    // A page that is slow or fails to download must not hold up the results again.
    const includePage =
      !this.hasLastRequestFailed &&
      this.maxChangeCount === this.maxChangesPerPush;
    const request = { changes, cursor, includePage };
    try {
      const response = await pushChanges(this.context.http, request, signal);
      this.hasLastRequestFailed = false;
      this.maxChangeCount = Math.min(
        this.maxChangeCount * 2,
        this.maxChangesPerPush,
      );
      return response;
    } catch (error) {
      this.hasLastRequestFailed = true;
      if (!(error instanceof ApiError)) throw error;
      const isBodyRefused = hasErrorStatus(error, ...INVALID_BODY_STATUSES);
      if (isBodyRefused || error.code === "timeout")
        this.maxChangeCount = Math.ceil(changes.length / 2);
      if (!isBodyRefused) throw error;
      if (changes.length > 1) return null;
      const results = changes.map(({ change }) => ({
        mutationId: change.mutationId,
        status: 422,
        error,
      }));
      return { results };
    }
  }
}
