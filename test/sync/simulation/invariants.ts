/** The numbers refer to the invariants in docs/sync.md. */
import assert from "node:assert";

import type { RecordEnvelope } from "@/lib/records";
import { hasUnsyncedChange } from "@/storage/recordEntry";
import type { AccountRecords } from "@test/server/records";

import { canViewRecord } from "./accessModel";
import { INVALID_TEXT } from "./edits";
import type { SimulationState } from "./simulationState";

/** Invariants 1 and 2. A purge destroys a case with all its edits, and a card with those it held. */
export function assertNoWriteIsLost(
  { confirmedMarkers, purgedRecords }: SimulationState,
  records: AccountRecords,
): void {
  const serverText = JSON.stringify([records, purgedRecords.cards]);
  for (const { marker, caseId } of confirmedMarkers) {
    if (purgedRecords.cases.some(({ id }) => id === caseId)) continue;
    assert(
      serverText.includes(marker),
      `Invariants 1 and 2: the write of ${marker} was lost`,
    );
  }
}

export function assertCopiesAreJustified(
  state: SimulationState,
  records: AccountRecords,
): void {
  const originalIds = [...records.cards, ...state.purgedRecords.cards].flatMap(
    (card) => card.conflictOfId ?? [],
  );
  for (const cardId of new Set(originalIds)) {
    const copyCount = originalIds.filter((id) => id === cardId).length;
    const refusals = [...state.traffic.firstAnswers.values()]
      .filter(
        ({ change, result }) =>
          change.id === cardId && [403, 409].includes(result.status),
      )
      .map(({ result }) => result);
    assert(
      copyCount <= refusals.length,
      `Invariant 3: ${refusals.length} refused changes made ${copyCount} copies of ${cardId}`,
    );

    const writers = new Set(
      state.cardWrites
        .filter((write) => write.cardId === cardId)
        .map(({ device }) => device),
    );
    const hasLostAccess =
      state.withdrawnCardIds.has(cardId) ||
      refusals.some(
        ({ status, error }) =>
          status === 403 || error?.code === "record_purged",
      );
    assert(
      writers.size > 1 || hasLostAccess,
      `Invariant 3: one device alone made a copy of ${cardId} after ${JSON.stringify(refusals)}`,
    );
  }
}

/** Invariant 4, and the "visibly waiting" of invariant 2. */
export function assertOnlyInvalidChangesWait({
  devices,
}: SimulationState): void {
  for (const device of devices) {
    const invalidIds = device
      .listRecords("card")
      .filter(({ music }) => music === INVALID_TEXT)
      .map(({ id }) => id);
    const waitingIds = device.engine
      .listEntries()
      .filter(hasUnsyncedChange)
      .map(({ record }) => record.id);
    const reportedIds = device.status.rejections?.map(({ id }) => id);

    expect(new Set(waitingIds)).toEqual(new Set(invalidIds));
    expect(new Set(reportedIds)).toEqual(new Set(invalidIds));
  }
}

function indexById(
  records: readonly RecordEnvelope[],
): Record<string, RecordEnvelope> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Invariant 5. */
export function assertDevicesConverged(
  { access, devices }: SimulationState,
  records: AccountRecords,
): void {
  const allRecords = [
    ...records.cards,
    ...records.cases,
    ...records.milestones,
  ];
  for (const { account, engine } of devices) {
    const expected = allRecords.filter((record) =>
      canViewRecord(access, account, record),
    );

    expect(indexById(engine.listEntries().map(({ record }) => record))).toEqual(
      indexById(expected),
    );
  }
}

export function assertRemovalsWereExplicit(
  { traffic }: SimulationState,
  removedIds: readonly string[],
): void {
  for (const id of removedIds) {
    assert(
      traffic.removedIds.has(id),
      `Invariant 6: record ${id} left a device without a removal`,
    );
  }
}

/** Invariant 7, together with the `forgeChange` event. */
export function assertAccessWasEnforced({ traffic }: SimulationState): void {
  expect(traffic.accessViolations).toEqual([]);
}
