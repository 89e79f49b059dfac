import type { AppStateMonitor } from "@/services/types";

interface FakeAppState extends AppStateMonitor {
  setIsForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsForeground: (isForeground) =>
      listeners.forEach((listener) => listener(isForeground)),
  };
}
