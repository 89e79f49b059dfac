import { randomUUID } from "node:crypto";

import type { Card } from "@/lib/cards/cardSchema";
import type { Case, Milestone } from "@/lib/cases/caseSchema";

import type { TestAccount } from "./accounts";

const MAX_CHANGES_PER_PUSH = 500;

export interface AccountRecords {
  cards: Card[];
  cases: Case[];
  milestones: Milestone[];
}

function buildCreateChange(type: string, record: Card | Case | Milestone) {
  const { id, ownerId, version, updatedAt, ...data } = record;
  return {
    mutationId: randomUUID(),
    type,
    id,
    baseVersion: 0,
    updatedAt,
    changedFields: Object.keys(data),
    data,
  };
}

/** Creates the records as `account`, ignoring their `ownerId` and `version`. */
export async function pushRecords(
  account: TestAccount,
  { cards = [], cases = [], milestones = [] }: Partial<AccountRecords>,
): Promise<void> {
  const pendingChanges = [
    ...cards.map((record) => buildCreateChange("card", record)),
    ...cases.map((record) => buildCreateChange("case", record)),
    ...milestones.map((record) => buildCreateChange("milestone", record)),
  ];
  while (pendingChanges.length > 0) {
    const { status, data } = await account.api.post(
      "/sync/push",
      { changes: pendingChanges.splice(0, MAX_CHANGES_PER_PUSH) },
      { validateStatus: null },
    );
    if (status !== 200) {
      throw new Error(`Push returned ${status}: ${JSON.stringify(data)}`);
    }
  }
}

/** Returns every record that `account` may see, including soft-deleted ones. */
export async function pullRecords(
  account: TestAccount,
): Promise<AccountRecords> {
  const records = [];
  let page = { records: [], cursor: "", hasMore: true };
  while (page.hasMore) {
    const params = { since: page.cursor };
    page = (await account.api.get("/sync/pull", { params })).data;
    records.push(...page.records);
  }
  const selectRecords = (recordType: string) =>
    records
      .filter(({ type }) => type === recordType)
      .map(({ type, data, ...envelope }) => ({ ...envelope, ...data }));
  return {
    cards: selectRecords("card"),
    cases: selectRecords("case"),
    milestones: selectRecords("milestone"),
  };
}
