import { createDeferred } from "@test/createDeferred";
import { buildCard, TEST_USER_ID } from "@test/factories/cards";
import { buildCase, buildMilestone } from "@test/factories/cases";
import { createFakeKeyValueStore } from "@test/fakes/fakeKeyValueStore";

import { getEntryKey } from "../keys";
import { RecordRepository } from "../recordRepository";

const cardEntry = { type: "card", record: buildCard() };
const otherCardEntry = { type: "card", record: buildCard() };
const caseEntry = { type: "case", record: buildCase() };
const milestoneEntry = {
  type: "milestone",
  record: buildMilestone({ caseId: caseEntry.record.id }),
};
const cardKey = getEntryKey(TEST_USER_ID, cardEntry);

function putEntries(repository, entries, collections?) {
  return repository.writeBatch(
    (batch) => entries.forEach((entry) => batch.putEntry(entry)),
    collections,
  );
}

/** Returns a repository that has not yet read the stored `entries`. */
async function createRepository(...entries) {
  const store = createFakeKeyValueStore();
  await putEntries(new RecordRepository(store, TEST_USER_ID), entries);
  return { store, repository: new RecordRepository(store, TEST_USER_ID) };
}

async function readStoredEntries(store, userId = TEST_USER_ID) {
  const repository = new RecordRepository(store, userId);
  return repository.writeBatch(() => repository.listEntries());
}

function createKeyFailure(failingKey) {
  return (key) => {
    if (key === failingKey) throw new Error("I/O error");
  };
}

it("writes one key for a milestone and its case", async () => {
  const { store, repository } = await createRepository(cardEntry);
  store.onWrite = jest.fn();

  await putEntries(repository, [caseEntry, milestoneEntry]);

  expect(store.onWrite).toHaveBeenCalledTimes(1);
});

it("keeps a key's stored records when a write arrives before hydration", async () => {
  const { store, repository } = await createRepository(caseEntry);

  await putEntries(repository, [milestoneEntry]);

  expect(await readStoredEntries(store)).toEqual([caseEntry, milestoneEntry]);
});

it("keeps both of two concurrent writes to one key", async () => {
  const { store, repository } = await createRepository();

  await Promise.all([
    putEntries(repository, [caseEntry]),
    putEntries(repository, [milestoneEntry]),
  ]);

  expect(await readStoredEntries(store)).toEqual([caseEntry, milestoneEntry]);
});

it("saves a card without reading the cases", async () => {
  const { store, repository } = await createRepository(caseEntry);
  store.onRead = jest.fn();

  await putEntries(repository, [cardEntry], ["cards"]);

  expect(store.onRead).not.toHaveBeenCalled();
});

it("reads nothing of another user", async () => {
  const { store } = await createRepository(cardEntry, caseEntry);

  expect(await readStoredEntries(store, "other-user")).toEqual([]);
});

it("matches storage after a write that failed between two keys", async () => {
  const { store, repository } = await createRepository();
  store.onWrite = createKeyFailure(cardKey);

  await expect(
    putEntries(repository, [otherCardEntry, cardEntry]),
  ).rejects.toMatchObject({ operation: "write" });

  expect(repository.listEntries()).toEqual([otherCardEntry]);
});

it("refuses to overwrite a key whose read failed", async () => {
  const { store, repository } = await createRepository(cardEntry);
  const storedValue = store.values.get(cardKey);
  store.onRead = createKeyFailure(cardKey);

  const write = putEntries(repository, [
    { ...cardEntry, queuedFields: ["notes"] },
  ]);

  await expect(write).rejects.toMatchObject({ operation: "read" });
  expect(store.values.get(cardKey)).toBe(storedValue);
});

it("loads a collection at the second attempt when listing the keys failed", async () => {
  const { store, repository } = await createRepository(cardEntry);
  jest.spyOn(store, "getAllKeys").mockRejectedValueOnce(new Error("I/O error"));
  await expect(repository.loadCollection("cards")).rejects.toMatchObject({
    operation: "read",
  });

  await repository.loadCollection("cards");

  expect(repository.listEntries()).toEqual([cardEntry]);
});

it.each(['[{"type":"card","rec', "null", "[null]", '[{"type":"card"}]'])(
  "preserves the corrupt value %s under a quarantine key",
  async (text) => {
    const { store, repository } = await createRepository();
    store.values.set(cardKey, text);

    await putEntries(repository, [cardEntry]);

    expect(
      store.values.get(
        `${TEST_USER_ID}/v1/quarantine/cards/${cardEntry.record.id}`,
      ),
    ).toBe(text);
    expect(repository.getUnreadableCount()).toBe(1);
  },
);

it("refuses a value whose UTF-8 size Android could not read back", async () => {
  const { store, repository } = await createRepository();
  const record = buildCard({ notes: "針".repeat(700_000) });

  await expect(
    putEntries(repository, [{ type: "card", record }]),
  ).rejects.toThrow("exceeds");

  expect(store.values.size).toBe(0);
});

it("finishes an accepted write before it closes", async () => {
  const { store, repository } = await createRepository();
  const [writeStart, writeEnd] = [createDeferred(), createDeferred()];
  store.onWrite = () => {
    writeStart.resolve();
    return writeEnd.promise;
  };
  void putEntries(repository, [cardEntry]);
  await writeStart.promise;

  setImmediate(writeEnd.resolve);
  await repository.close();

  expect(store.values.has(cardKey)).toBe(true);
});
