import { addEventListener, configure } from "@react-native-community/netinfo";

import type { Connectivity } from "./types";

export function createDeviceConnectivity(): Connectivity {
  // By default NetInfo probes a Google address.
  configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as online, so that sync still tries.
    subscribe: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
