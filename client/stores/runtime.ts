import type { AxiosInstance } from "axios";

import type { Services } from "@/services/types";
import type { SyncEngine } from "@/sync/syncEngine";
import type { SyncScheduler } from "@/sync/syncScheduler";

/** The objects that exist while an account is open on this device. */
export interface AccountRuntime {
  userId: string;
  http: AxiosInstance;
  engine: SyncEngine;
  scheduler: SyncScheduler;
  /** The names of the user values that may exist. */
  valueIndex: { names: Set<string>; isComplete: boolean };
  /** Resolves once nothing of this account writes to storage any more. */
  closeAccount(): Promise<void>;
}

let currentServices: Services | null = null;
let currentAccountRuntime: AccountRuntime | null = null;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices)
    throw new Error("getServices was called before startApp");
  return currentServices;
}

export function setAccountRuntime(runtime: AccountRuntime | null): void {
  currentAccountRuntime = runtime;
}

export function findAccountRuntime(): AccountRuntime | null {
  return currentAccountRuntime;
}

export function getAccountRuntime(): AccountRuntime {
  if (!currentAccountRuntime) throw new Error("No account is signed in");
  return currentAccountRuntime;
}
