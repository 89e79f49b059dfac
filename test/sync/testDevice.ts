import { randomUUID } from "node:crypto";

import { AuthenticatedClient } from "@/api/authenticatedClient";
import type { Card, CardData } from "@/lib/cards/cardSchema";
import type { CaseData } from "@/lib/cases/caseSchema";
import type { RecordByType, RecordType } from "@/storage/recordEntry";
import { removeSyncedData } from "@/storage/userDataRemoval";
import { SyncEngine } from "@/sync/syncEngine";
import type { EngineStatus } from "@/sync/types";
import { buildCard } from "@test/factories/cards";
import { buildCreateWrite } from "@test/factories/writes";
import { createNetworkError } from "@test/fakes/fakeHttpAdapter";
import type { TestAccount } from "@test/server/accounts";

import { FaultyNetwork, type RequestScript } from "./faultyNetwork";
import { FaultyStore } from "./faultyStore";

/** The app's real API client, storage and sync engine, on a faulty network and a faulty store. */
export class TestDevice {
  readonly account: TestAccount;
  readonly maxChangesPerPush?: number;
  readonly storedValues = new Map<string, string>();
  readonly network = new FaultyNetwork();
  clockOffsetMs = 0;
  isSessionExpired = false;
  status: Partial<EngineStatus> = {};
  store = new FaultyStore(this.storedValues);
  engine: SyncEngine;

  constructor(account: TestAccount, maxChangesPerPush?: number) {
    this.account = account;
    this.maxChangesPerPush = maxChangesPerPush;
    this.engine = this.createEngine();
  }

  /** Kills the process without warning and starts another, signed in and not yet hydrated. */
  restart(): void {
    this.store.isKilled = true;
    this.store = new FaultyStore(this.storedValues);
    this.status = {};
    this.isSessionExpired = false;
    this.engine = this.createEngine();
  }

  async signOut(): Promise<void> {
    await this.engine.close();
    await removeSyncedData(this.store.keyValueStore, this.account.user.id);
  }

  /** Runs one sync cycle, whose requests follow `scripts` in order. */
  runSync(...scripts: RequestScript[]): Promise<void> {
    this.network.scripts = scripts;
    return this.engine.runCycle();
  }

  listRecords<Type extends RecordType>(type: Type): RecordByType[Type][] {
    const entries = this.engine
      .listEntries()
      .filter((entry) => entry.type === type);
    return entries.map(({ record }) => record as RecordByType[Type]);
  }

  async createRecord<Type extends RecordType>(
    type: Type,
    record: RecordByType[Type],
  ): Promise<string> {
    await this.engine.writeRecords([buildCreateWrite(type, record)]);
    return record.id;
  }

  createCard(values: Partial<Card> = {}): Promise<string> {
    return this.createRecord("card", buildCard(values));
  }

  updateCard(id: string, values: Partial<CardData>): Promise<void> {
    return this.engine.writeRecords([
      { type: "card", id, update: () => values },
    ]);
  }

  updateCase(id: string, values: Partial<CaseData>): Promise<void> {
    return this.engine.writeRecords([
      { type: "case", id, update: () => values },
    ]);
  }

  private createEngine(): SyncEngine {
    const { account, store, status, network } = this;
    const { http } = new AuthenticatedClient({
      apiUrl: account.api.getUri(),
      httpAdapter: (request) =>
        store.isKilled
          ? Promise.reject(createNetworkError(request))
          : network.httpAdapter(request),
      readTokens: async () => (this.isSessionExpired ? null : account),
      onSessionExpired: () => {
        this.isSessionExpired = true;
      },
    });
    return new SyncEngine({
      userId: account.user.id,
      store: store.keyValueStore,
      http,
      createId: randomUUID,
      getNow: () => new Date(Date.now() + this.clockOffsetMs),
      maxChangesPerPush: this.maxChangesPerPush,
      listeners: { onStatusChanged: (update) => Object.assign(status, update) },
    });
  }
}

/** Returns a device that has completed its first sync. */
export async function createSyncedDevice(
  account: TestAccount,
): Promise<TestDevice> {
  const device = new TestDevice(account);
  await device.runSync();
  return device;
}

/** Syncs twice in turn, so that each device also pulls what the later ones pushed. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices.slice(0, -1)])
    await device.runSync();
}
