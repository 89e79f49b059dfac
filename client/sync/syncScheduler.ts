import type { ChangeSocket } from "@/api/changeSocket";
import { hasErrorStatus } from "@/api/errors";
import { TaskQueue } from "@/storage/taskQueue";

import { getRetryDelayMs } from "./backoff";
import type { SyncEngine } from "./syncEngine";

const POLL_INTERVAL_MS = 20_000;

export interface SchedulerStatus {
  isSyncing: boolean;
  /** Whether the latest finished cycle failed. */
  hasFailed: boolean;
  /** The error of that cycle, or null. */
  lastError: unknown;
}

interface SyncSchedulerOptions {
  engine: Pick<SyncEngine, "runCycle" | "abortRequests">;
  /** Without a socket, the scheduler polls. */
  socket: ChangeSocket | null;
  onStatusChanged?(status: Partial<SchedulerStatus>): void;
}

/** Decides when the engine syncs: on request, on a socket event, by polling and after a failure. */
export class SyncScheduler {
  private readonly options: SyncSchedulerOptions;
  private readonly cycles = new TaskQueue();
  private nextCycle: Promise<void> | null = null;
  private pollTimer?: ReturnType<typeof setInterval>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isForeground = true;
  private isOnline = true;
  private isStopped = false;

  constructor(options: SyncSchedulerOptions) {
    this.options = options;
  }

  start(): void {
    const { socket } = this.options;
    socket?.addListener(() => void this.requestSync());
    this.pollTimer = setInterval(() => {
      if (this.isForeground && !socket?.isConnected()) void this.requestSync();
    }, POLL_INTERVAL_MS);
    void this.requestSync();
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    clearTimeout(this.retryTimer);
    this.options.socket?.disconnect();
  }

  /** Resolves after a cycle that starts after this call. Requests made meanwhile share that cycle. */
  requestSync(): Promise<void> {
    this.nextCycle ??= this.cycles.enqueue(() => {
      this.nextCycle = null;
      return this.runCycle();
    });
    return this.nextCycle;
  }

  /** Being offline does not pause syncing, because the system's report can be wrong. */
  setIsOnline(isOnline: boolean): void {
    const hasReconnected = isOnline && !this.isOnline;
    this.isOnline = isOnline;
    if (!hasReconnected) return;
    // A request that started on the lost connection would otherwise run until its timeout.
    this.options.engine.abortRequests();
    this.resumeSyncing();
  }

  setIsForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (isForeground) this.resumeSyncing();
  }

  private resumeSyncing(): void {
    // A dead socket looks connected until its ping times out. The cycle connects it again.
    this.options.socket?.disconnect();
    this.failureCount = 0;
    void this.requestSync();
  }

  private async runCycle(): Promise<void> {
    if (this.isStopped) return;
    clearTimeout(this.retryTimer);
    this.options.onStatusChanged?.({ isSyncing: true });
    await this.options.engine.runCycle().then(
      () => this.handleSuccess(),
      (error: unknown) => this.handleFailure(error),
    );
  }

  private handleSuccess(): void {
    if (this.isStopped) return;
    this.failureCount = 0;
    this.options.onStatusChanged?.({
      isSyncing: false,
      hasFailed: false,
      lastError: null,
    });
    // Socket.IO does not retry a refused token, and a successful cycle has left a valid one.
    this.options.socket?.connect();
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    this.options.onStatusChanged?.({
      isSyncing: false,
      hasFailed: true,
      lastError: error,
    });
    if (hasErrorStatus(error, 401)) {
      this.options.socket?.disconnect();
      return;
    }
    const delayMs = getRetryDelayMs(
      this.failureCount,
      this.isForeground,
      Math.random(),
    );
    this.retryTimer = setTimeout(() => void this.requestSync(), delayMs);
  }
}
