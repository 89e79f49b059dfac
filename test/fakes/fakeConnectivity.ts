import type { Connectivity } from "@/services/types";

interface FakeConnectivity extends Connectivity {
  setIsOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(
  isInitiallyOnline = true,
): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setIsOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
