import {
  addEventListener,
  configure,
  refresh,
} from "@react-native-community/netinfo";

import type { AppStateMonitor, Connectivity } from "./types";

export function createDeviceConnectivity(
  appState: AppStateMonitor,
): Connectivity {
  // By default NetInfo probes a Google address.
  configure({ reachabilityShouldRun: () => false });
  // iOS delivers no network events in the background, which leaves NetInfo's state stale.
  appState.subscribe((isForeground) => {
    if (isForeground) void refresh();
  });

  return {
    // An unknown state (null) counts as online, so that sync still tries.
    subscribe: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
