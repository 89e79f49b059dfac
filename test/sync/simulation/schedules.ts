import * as fc from "fast-check";

import { NETWORK_FAULTS } from "../faultyNetwork";
import { STORAGE_FAULT_KINDS } from "../faultyStore";

const DEVICE_COUNT = 3;

const EDIT_WEIGHTS = {
  createCard: 2,
  addCardStep: 6,
  openEditor: 3,
  saveEditor: 6,
  toggleCardDeletion: 2,
  toggleCardSharing: 2,
  toggleCardValidity: 1,
  verifyCard: 1,
  createCase: 1,
  pickItem: 3,
  toggleCaseCompletion: 1,
  deleteCase: 1,
  logMilestone: 2,
  editMilestone: 1,
};

const EVENT_WEIGHTS = {
  joinTeam: 3,
  leaveTeam: 1,
  removeMember: 1,
  toggleMemberRole: 3,
  togglePlan: 2,
  purgeDeletedRecords: 2,
  forgeChange: 1,
};

function chooseByWeight<Name extends string>(
  weights: Record<Name, number>,
): fc.Arbitrary<Name> {
  const names = Object.keys(weights) as Name[];
  return fc.oneof(
    ...names.map((name) => ({
      arbitrary: fc.constant(name),
      weight: weights[name],
    })),
  );
}

/** Generates undefined in `absentWeight` out of `absentWeight + 1` draws. */
function makeRare<Value>(arbitrary: fc.Arbitrary<Value>, absentWeight: number) {
  return fc.oneof(
    { arbitrary: fc.constant(undefined), weight: absentWeight },
    arbitrary,
  );
}

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

const edit = fc.record({
  name: chooseByWeight(EDIT_WEIGHTS),
  targetIndex: fc.nat(3),
});

const storageFault = fc.record({
  kind: fc.constantFrom(...STORAGE_FAULT_KINDS),
  successCount: fc.nat(7),
});

const request = fc.record({
  fault: makeRare(fc.constantFrom(...NETWORK_FAULTS), 1),
  concurrentEdit: makeRare(edit, 2),
});

const editStep = fc.record({
  kind: fc.constant("edit"),
  deviceIndex,
  edits: fc.array(edit, { minLength: 1, maxLength: 3 }),
  storageFault: makeRare(storageFault, 3),
});

const syncStep = fc.record({
  kind: fc.constant("sync"),
  deviceIndex,
  requests: fc.array(request, { maxLength: 3 }),
  storageFault: makeRare(storageFault, 2),
});

const deviceStep = fc.record({
  kind: chooseByWeight({
    restart: 3,
    signOut: 1,
    expireSession: 1,
    deliverDelayedRequests: 2,
  }),
  deviceIndex,
  storageFault: makeRare(storageFault, 1),
});

const eventStep = fc.record({
  kind: fc.constant("event"),
  deviceIndex,
  name: chooseByWeight(EVENT_WEIGHTS),
});

export const scheduleArbitrary = fc.record({
  /** The first device is the team owner's and the second the member's. */
  thirdDeviceUser: fc.constantFrom("owner", "member"),
  clockOffsetDays: fc.array(fc.constantFrom(0, -1, 1), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  /** A simulated queue is short, so only small batches make a push overlap with storage. */
  maxChangesPerPush: fc.constantFrom(undefined, 2, 1),
  steps: fc.array(
    fc.oneof(
      { arbitrary: editStep, weight: 9 },
      { arbitrary: syncStep, weight: 7 },
      { arbitrary: deviceStep, weight: 2 },
      { arbitrary: eventStep, weight: 2 },
    ),
    { maxLength: 60, size: "max" },
  ),
});

type GeneratedValue<Source> =
  Source extends fc.Arbitrary<infer Value> ? Value : never;

export type Schedule = GeneratedValue<typeof scheduleArbitrary>;
export type Step = Schedule["steps"][number];
export type Edit = GeneratedValue<typeof edit>;
export type EventName = keyof typeof EVENT_WEIGHTS;
