import type { AxiosResponse } from "axios";

import type { PullResponse, PushChange, PushResult } from "@/api/types";
import { matchResults } from "@/sync/pushBatch";
import { isContentField } from "@/sync/recordFields";

import type { TestDevice } from "../testDevice";
import {
  type AccessModel,
  canEditTeamCards,
  canViewRecord,
} from "./accessModel";

/** Records what the server answered, for the invariants to check. */
export class TrafficLog {
  /** The server's first answer to each `mutationId`. */
  readonly firstAnswers = new Map<
    string,
    { change: PushChange; result: PushResult }
  >();
  readonly accessViolations: string[] = [];
  /** The removals that the server has sent during the current step. */
  readonly removedIds = new Set<string>();
  private readonly access: AccessModel;
  private readonly ownerIdsByRecordId = new Map<string, string>();

  constructor(access: AccessModel) {
    this.access = access;
  }

  recordResponse(
    device: TestDevice,
    { config, data }: AxiosResponse<string>,
  ): void {
    if (config.url === "/sync/pull") this.recordPull(device, JSON.parse(data));
    if (config.url === "/sync/push") {
      const { results, page } = JSON.parse(data);
      this.recordPush(device, JSON.parse(config.data).changes, results);
      if (page) this.recordPull(device, page);
    }
  }

  private recordPull({ account }: TestDevice, page: PullResponse): void {
    for (const { id } of page.removals) this.removedIds.add(id);
    for (const { id, ownerId, data } of page.records) {
      this.ownerIdsByRecordId.set(id, ownerId);
      if (!canViewRecord(this.access, account, { ...data, ownerId })) {
        this.accessViolations.push(
          `User ${account.user.id} pulled record ${id}`,
        );
      }
    }
  }

  private recordPush(
    { account }: TestDevice,
    changes: PushChange[],
    results: PushResult[],
  ): void {
    for (const { change, result } of matchResults(changes, results)) {
      if (this.firstAnswers.has(change.mutationId)) continue;
      this.firstAnswers.set(change.mutationId, { change, result });

      const ownerId = this.ownerIdsByRecordId.get(change.id) ?? account.user.id;
      const isAllowed =
        ownerId === account.user.id || canEditTeamCards(this.access, account);
      const isAppliedEdit =
        result.status === 200 && change.changedFields.some(isContentField);
      if (isAppliedEdit && !isAllowed) {
        this.accessViolations.push(
          `User ${account.user.id} edited record ${change.id}`,
        );
      }
    }
  }
}
