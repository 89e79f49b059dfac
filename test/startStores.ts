import type { StoreApi } from "zustand";

import { startApp } from "@/stores/appLifecycle";
import { useSessionStore } from "@/stores/sessionStore";
import { syncNow } from "@/stores/syncStore";

import {
  createFakeApi,
  type FakeApiOptions,
  storeSignedInState,
} from "./fakes/fakeApi";
import { createFakeAppState } from "./fakes/fakeAppState";
import { createFakeConnectivity } from "./fakes/fakeConnectivity";
import { createFakeKeyValueStore } from "./fakes/fakeKeyValueStore";

let stopApp: (() => void) | undefined;

afterEach(() => stopApp?.());

export function waitForState<State>(
  store: StoreApi<State>,
  isExpected: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (isExpected(store.getState())) resolve();
    store.subscribe((state) => isExpected(state) && resolve());
  });
}

/** Returns the services that the stores use, for tests in Node that render nothing. */
export async function createSignedInServices(options?: FakeApiOptions) {
  const api = createFakeApi(options);
  const services = {
    apiUrl: "http://127.0.0.1",
    httpAdapter: api.httpAdapter,
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    connectivity: createFakeConnectivity(),
    appState: createFakeAppState(),
    createId: () => crypto.randomUUID(),
    deleteCachedFiles: jest.fn(),
  };
  await storeSignedInState(services, api);
  return { api, services };
}

/** Stops the running stores, if any, and resolves once the new ones have restored the session. */
export async function restartStores(services): Promise<void> {
  stopApp?.();
  stopApp = startApp(services);
  await waitForState(useSessionStore, ({ status }) => status !== "loading");
}

/** Starts the stores signed in, hydrated and synced. */
export async function startStores(options?: FakeApiOptions) {
  const { api, services } = await createSignedInServices(options);
  await restartStores(services);
  await syncNow();
  return { api, services };
}
