import { AuthenticatedClient } from "@/api/authenticatedClient";
import { createChangeSocket } from "@/api/changeSocket";
import type { Account } from "@/api/types";
import type { Services } from "@/services/types";
import { readTokens } from "@/storage/sessionStorage";
import { SyncEngine } from "@/sync/syncEngine";
import { SyncScheduler } from "@/sync/syncScheduler";
import type { SyncListeners } from "@/sync/types";

import { applyEntryUpdates } from "./recordMaps";
import { useRecordStore } from "./recordStore";
import type { AccountRuntime } from "./runtime";
import {
  applyAnsweredChange,
  applyEngineStatus,
  useSyncStore,
} from "./syncStore";

interface SessionListeners {
  onAccountPulled: (account: Account) => Promise<void>;
  onSessionExpired: () => Promise<void>;
}

const storeListeners: SyncListeners = {
  onEntriesUpdated: (updates) =>
    useRecordStore.setState((state) => applyEntryUpdates(state, updates)),
  onCollectionLoaded: (collection) =>
    useRecordStore.setState(
      collection === "cards"
        ? { hasLoadedCards: true }
        : { hasLoadedCases: true },
    ),
  onStatusChanged: applyEngineStatus,
  onChangeAnswered: applyAnsweredChange,
};

/** Loads the records of `userId` into the stores and keeps them in sync until it is closed. */
export function startAccountRuntime(
  services: Services,
  userId: string,
  { onAccountPulled, onSessionExpired }: SessionListeners,
): AccountRuntime {
  const { apiUrl, httpAdapter } = services;
  const client = new AuthenticatedClient({
    apiUrl,
    httpAdapter,
    readTokens: () => readTokens(services, userId),
    onSessionExpired,
  });
  const engine = new SyncEngine({
    userId,
    store: services.keyValueStore,
    http: client.http,
    createId: services.createId,
    getNow: () => new Date(),
    listeners: { ...storeListeners, onAccountPulled },
  });
  const scheduler = new SyncScheduler({
    engine,
    // A WebSocket cannot pass through a custom HTTP transport.
    socket: httpAdapter ? null : createChangeSocket(apiUrl, client),
    onStatusChanged: (status) => useSyncStore.setState(status),
  });
  const stopScheduler = startScheduler(services, scheduler);

  function closeAccount(): Promise<void> {
    stopScheduler();
    return engine.close();
  }
  return {
    userId,
    http: client.http,
    engine,
    scheduler,
    valueIndex: { names: new Set(), isComplete: false },
    closeAccount,
  };
}

function startScheduler(
  services: Services,
  scheduler: SyncScheduler,
): () => void {
  scheduler.start();
  const subscriptions = [
    services.connectivity.subscribe((isOnline) =>
      scheduler.setIsOnline(isOnline),
    ),
    services.appState.subscribe((isForeground) =>
      scheduler.setIsForeground(isForeground),
    ),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    scheduler.stop();
  };
}
