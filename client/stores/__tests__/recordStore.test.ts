import { createDeferred } from "@test/createDeferred";
import { buildCard } from "@test/factories/cards";
import { buildCase, buildMilestone } from "@test/factories/cases";
import { buildCreateWrite } from "@test/factories/writes";
import {
  createSignedInServices,
  restartStores,
  startStores,
  waitForState,
} from "@test/startStores";

import {
  cardEditBaseSchema,
  getCardEditBase,
  useRecordStore,
  writeRecords,
} from "../recordStore";
import { syncNow, useSyncStore } from "../syncStore";

const card = buildCard();
const scheduledCase = buildCase();

async function startWithCasesLoading(records) {
  const { services } = await createSignedInServices(records);
  const casesRead = createDeferred();
  services.keyValueStore.onRead = (key) =>
    key.includes("/cases/") ? casesRead.promise : undefined;
  await restartStores(services);
  await waitForState(useRecordStore, ({ hasLoadedCards }) => hasLoadedCards);
  return { finishLoading: casesRead.resolve };
}

it("publishes the cards before the cases have loaded", async () => {
  await startWithCasesLoading({ cards: [card], cases: [scheduledCase] });

  const { cards, hasLoadedCases } = useRecordStore.getState();

  expect([...cards.values()]).toEqual([card]);
  expect(hasLoadedCases).toBe(false);
});

it("applies a write made before hydration ends to the stored records", async () => {
  const caseId = scheduledCase.id;
  const { finishLoading } = await startWithCasesLoading({
    cases: [scheduledCase],
    milestones: [buildMilestone({ caseId })],
  });

  const write = writeRecords([
    buildCreateWrite("milestone", buildMilestone({ caseId })),
    { type: "case", id: caseId, update: () => ({ status: "in_progress" }) },
  ]);
  finishLoading();
  await write;

  const { cases, milestonesByCaseId } = useRecordStore.getState();
  expect(cases.get(caseId).status).toBe("in_progress");
  expect(milestonesByCaseId.get(caseId)).toHaveLength(2);
});

it("gives each of several rapid updates the result of the previous one", async () => {
  await startStores({ cases: [scheduledCase] });
  const write = {
    type: "case",
    id: scheduledCase.id,
    update: ({ durationMin }) => ({ durationMin: durationMin + 5 }),
  };

  await Promise.all([writeRecords([write, write]), writeRecords([write])]);

  expect(
    useRecordStore.getState().cases.get(scheduledCase.id).durationMin,
  ).toBe(scheduledCase.durationMin + 15);
});

it("keeps the identity of everything that a synced write does not touch", async () => {
  const otherCard = buildCard();
  await startStores({ cards: [card, otherCard], cases: [scheduledCase] });
  const before = useRecordStore.getState();

  await writeRecords([
    { type: "card", id: card.id, update: () => ({ notes: "Edited" }) },
  ]);
  await syncNow();

  const after = useRecordStore.getState();
  expect(after.cards.get(otherCard.id)).toBe(before.cards.get(otherCard.id));
  expect(after.cases).toBe(before.cases);
  expect(after.milestonesByCaseId).toBe(before.milestonesByCaseId);
});

it("queues nothing for an update that changes no value", async () => {
  const { api } = await startStores({ cards: [card] });
  api.isOffline = true;

  await writeRecords([
    { type: "card", id: card.id, update: () => ({ items: [] }) },
  ]);

  expect(useSyncStore.getState().pendingCount).toBe(0);
});

it("does not attribute an unsynced edit to the card's previous author", async () => {
  const { api } = await startStores({
    cards: [{ ...card, updatedByName: "Sam Lee" }],
  });
  api.isOffline = true;

  await writeRecords([
    { type: "card", id: card.id, update: () => ({ music: "Opera" }) },
  ]);

  expect(useRecordStore.getState().cards.get(card.id).updatedByName).toBeNull();
});

it("stores none of the writes when one names an unknown record", async () => {
  await startStores();

  const write = writeRecords([
    buildCreateWrite("card", card),
    { type: "case", id: "unknown", update: () => ({}) },
  ]);

  await expect(write).rejects.toThrow("No case has the id unknown");
  expect(useRecordStore.getState().cards.size).toBe(0);
});

it("drops a milestone that the server removed", async () => {
  const milestone = buildMilestone();
  const { api } = await startStores({ milestones: [milestone] });

  api.feed.removeRecord("milestone", milestone.id);
  await syncNow();

  expect(useRecordStore.getState().milestonesByCaseId.size).toBe(0);
});

it("returns an edit base that survives being stored in a draft", async () => {
  await startStores({ cards: [card] });

  const base = getCardEditBase(card.id);

  expect(cardEditBaseSchema.parse(JSON.parse(JSON.stringify(base)))).toEqual(
    base,
  );
});
