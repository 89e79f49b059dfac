import { ApiError } from "@/api/errors";
import { StorageError } from "@/storage/errors";
import { parseEntries } from "@/storage/serialization";

import type { TestDevice } from "../testDevice";
import { applyEdit } from "./edits";
import {
  assertAccessWasEnforced,
  assertCopiesAreJustified,
  assertDevicesConverged,
  assertNoWriteIsLost,
  assertOnlyInvalidChangesWait,
  assertRemovalsWereExplicit,
} from "./invariants";
import type { Schedule, Step } from "./schedules";
import { SERVER_EVENTS } from "./serverEvents";
import {
  createSimulationState,
  readServerRecords,
  type SimulationState,
} from "./simulationState";

type DeviceStep = Exclude<Step, { kind: "event" }>;

/** Runs `schedule` on new accounts, lets the devices settle, and throws if an invariant is broken. */
export async function runSchedule(
  apiUrl: string,
  schedule: Schedule,
): Promise<void> {
  const state = await createSimulationState(apiUrl, schedule);
  for (const step of schedule.steps) {
    const device = state.devices[step.deviceIndex];
    if (step.kind === "event")
      await SERVER_EVENTS[step.name](state, device.account);
    else await runDeviceStep(state, device, step);
  }
  await settleDevices(state);

  const records = await readServerRecords(state.access);
  assertNoWriteIsLost(state, records);
  assertCopiesAreJustified(state, records);
  assertAccessWasEnforced(state);
  assertDevicesConverged(state, records);

  // Storage must have converged too, not only memory.
  for (const device of state.devices) {
    device.restart();
    await device.engine.hydrate();
  }
  assertDevicesConverged(state, records);
}

async function runDeviceStep(
  state: SimulationState,
  device: TestDevice,
  step: DeviceStep,
): Promise<void> {
  const previousIds = listStoredIds(device);
  state.traffic.removedIds.clear();

  if (step.kind === "restart") device.restart();
  device.store.setFault(step.storageFault);
  await tolerateInjectedFault(performStep(state, device, step));
  device.store.setFault();
  if (device.store.isKilled || step.kind === "signOut") device.restart();

  const currentIds = listStoredIds(device);
  const removedIds = previousIds.filter((id) => !currentIds.includes(id));
  if (step.kind !== "signOut") assertRemovalsWereExplicit(state, removedIds);
  const openCardId = state.openEditors.get(device)?.card.id;
  if (openCardId && removedIds.includes(openCardId))
    state.withdrawnCardIds.add(openCardId);
}

async function performStep(
  state: SimulationState,
  device: TestDevice,
  step: DeviceStep,
): Promise<void> {
  await device.engine.hydrate();
  switch (step.kind) {
    case "edit":
      for (const edit of step.edits) await applyEdit(state, device, edit);
      return;
    case "sync":
      return device.runSync(
        ...step.requests.map(({ fault, concurrentEdit }) => ({
          fault,
          beforeResponse:
            concurrentEdit &&
            (() =>
              tolerateInjectedFault(applyEdit(state, device, concurrentEdit))),
        })),
      );
    case "restart":
      return device.runSync();
    case "expireSession":
      return device.runSync(
        { fault: "invalidateToken" },
        { fault: "invalidateToken" },
      );
    case "signOut":
      return device.signOut();
    case "deliverDelayedRequests":
      return device.network.deliverDelayedRequests();
  }
}

/** Any other error, such as a 500 or a bug in the engine, fails the schedule. */
async function tolerateInjectedFault(operation: Promise<void>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    const isNetworkFault =
      error instanceof ApiError &&
      (error.status === null || error.status === 401);
    if (!isNetworkFault && !(error instanceof StorageError)) throw error;
  }
}

/** Syncs without faults, then corrects the rejected cards as their users would, and syncs again. */
async function settleDevices(state: SimulationState): Promise<void> {
  const { devices } = state;
  for (const device of devices) {
    if (device.isSessionExpired) device.restart();
    await device.runSync();
  }
  assertOnlyInvalidChangesWait(state);

  for (const device of devices) {
    await device.network.deliverDelayedRequests();
    for (const { id } of device.status.rejections ?? [])
      await device.updateCard(id, { music: null });
    if (device.status.pendingCount) await device.runSync();
  }
  for (const device of devices) await device.runSync();
}

function listStoredIds({ storedValues }: TestDevice): string[] {
  const entries = [...storedValues.values()].flatMap(
    (text) => parseEntries(text) ?? [],
  );
  return entries.map(({ record }) => record.id);
}
