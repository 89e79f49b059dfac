import type { Services } from "@/services/types";

import { findAccountRuntime, setAccountRuntime, setServices } from "./runtime";
import {
  resetAccountStores,
  restoreSession,
  useSessionStore,
} from "./sessionStore";
import { useSyncStore } from "./syncStore";

/** Resets the stores, restores the session and starts syncing. Returns the function that stops it. */
export function startApp(services: Services): () => void {
  setServices(services);
  setAccountRuntime(null);
  useSessionStore.setState(useSessionStore.getInitialState());
  resetAccountStores();

  const unsubscribe = services.connectivity.subscribe((isOnline) =>
    useSyncStore.setState({ isOnline }),
  );
  const startup = new AbortController();
  void restoreSession(startup.signal);

  return () => {
    startup.abort();
    unsubscribe();
    void findAccountRuntime()?.closeAccount();
  };
}
