import {
  createFakeKeyValueStore,
  type FakeKeyValueStore,
} from "@test/fakes/fakeKeyValueStore";

export const STORAGE_FAULT_KINDS = ["kill", "failRead", "failWrite"] as const;

export interface StorageFault {
  /** A kill happens before a write, and fails every later operation. The others fail one key. */
  kind: (typeof STORAGE_FAULT_KINDS)[number];
  /** The number of reads, or of writes, that succeed first. */
  successCount: number;
}

/** One process's access to the `values` that outlive it. */
export class FaultyStore {
  readonly keyValueStore: FakeKeyValueStore;
  isKilled = false;
  private fault?: StorageFault & { key?: string };

  constructor(values: Map<string, string>) {
    this.keyValueStore = createFakeKeyValueStore(values);
    this.keyValueStore.onRead = (key) => this.injectFault(key, ["failRead"]);
    this.keyValueStore.onWrite = (key) =>
      this.injectFault(key, ["failWrite", "kill"]);
  }

  setFault(fault?: StorageFault): void {
    this.fault = fault && { ...fault };
  }

  private injectFault(key: string, kinds: StorageFault["kind"][]): void {
    const { fault } = this;
    if (this.isKilled) throw new Error("The process was killed");
    if (!fault || !kinds.includes(fault.kind)) return;

    if (fault.successCount === 0) fault.key = key;
    fault.successCount -= 1;
    if (key !== fault.key) return;
    this.isKilled = fault.kind === "kill";
    throw new Error(`Injected ${fault.kind} at key ${key}`);
  }
}
