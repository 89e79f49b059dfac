import { randomUUID } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";

import type { CardEditBase } from "@/sync/localWrites";
import { buildCard } from "@test/factories/cards";
import { buildCase } from "@test/factories/cases";
import {
  type AccountRecords,
  pullRecords,
  pushRecords,
} from "@test/server/records";

import { createTeamWithEditor } from "../scenarios";
import { TestDevice } from "../testDevice";
import type { AccessModel } from "./accessModel";
import type { Schedule } from "./schedules";
import { TrafficLog } from "./trafficLog";

export interface SimulationState {
  access: AccessModel;
  inviteCode: string;
  devices: TestDevice[];
  traffic: TrafficLog;
  /** Record ids in order of appearance, so that a replayed schedule picks the same targets. */
  knownIds: Set<string>;
  openEditors: Map<TestDevice, CardEditBase>;
  /** Each edit adds a unique marker to its record, and no later edit removes it. */
  confirmedMarkers: { marker: string; caseId?: string }[];
  cardWrites: { cardId: string; device: TestDevice }[];
  /** Cards that left a device while its editor was open, which makes saving a conflict. */
  withdrawnCardIds: Set<string>;
  purgedRecords: Omit<AccountRecords, "milestones">;
}

/** All cases share one storage key, so that their writes can interfere. */
export function createCaseId(): string {
  return `00${randomUUID().slice(2)}`;
}

/** Creates a team of two paid users, each with a shared card and a case, on three synced devices. */
export async function createSimulationState(
  apiUrl: string,
  schedule: Schedule,
): Promise<SimulationState> {
  const { teamId, inviteCode, owner, member } =
    await createTeamWithEditor(apiUrl);
  for (const account of [owner, member]) {
    await pushRecords(account, {
      cards: [buildCard({ teamId })],
      cases: [buildCase({ id: createCaseId() })],
    });
  }

  const access: AccessModel = {
    teamId,
    owner,
    member,
    memberRole: "editor",
    expiredAccounts: new Set(),
  };
  const traffic = new TrafficLog(access);
  const devices = [owner, member, access[schedule.thirdDeviceUser]].map(
    (account) => new TestDevice(account, schedule.maxChangesPerPush),
  );
  for (const [index, device] of devices.entries()) {
    device.clockOffsetMs = schedule.clockOffsetDays[index] * millisecondsInDay;
    device.network.onServerResponse = (response) =>
      traffic.recordResponse(device, response);
    await device.runSync();
  }
  return {
    access,
    inviteCode,
    devices,
    traffic,
    knownIds: new Set(),
    openEditors: new Map(),
    confirmedMarkers: [],
    cardWrites: [],
    withdrawnCardIds: new Set(),
    purgedRecords: { cards: [], cases: [] },
  };
}

/** Returns both users' records, each as its owner sees it. */
export async function readServerRecords({
  owner,
  member,
}: AccessModel): Promise<AccountRecords> {
  const records: AccountRecords = { cards: [], cases: [], milestones: [] };
  for (const account of [owner, member]) {
    const { cards, cases, milestones } = await pullRecords(account);
    records.cards.push(
      ...cards.filter((card) => card.ownerId === account.user.id),
    );
    records.cases.push(...cases);
    records.milestones.push(...milestones);
  }
  return records;
}
