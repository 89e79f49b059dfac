import { randomUUID } from "node:crypto";

import { AxiosError } from "axios";

import { createHttpClient } from "@/api/httpClient";
import { hasUnsyncedChange } from "@/storage/recordEntry";
import { buildCard } from "@test/factories/cards";
import { buildCreateWrite } from "@test/factories/writes";
import { createFakeApi } from "@test/fakes/fakeApi";
import {
  buildErrorResponse,
  NETWORK_FAILURE,
} from "@test/fakes/fakeHttpAdapter";
import { createFakeKeyValueStore } from "@test/fakes/fakeKeyValueStore";

import { SyncEngine } from "../syncEngine";

/** Queues `cardCount` new cards. `link.onPush` can delay a push, or return another response. */
async function createEngineWithQueue(cardCount) {
  const api = createFakeApi();
  const link = { onPush: jest.fn() };
  api.setRoute("POST /sync/push", async ({ body }) => {
    const response = await link.onPush(body);
    if (response) return response;
    const results = body.changes.map((change) =>
      api.feed.applyChange(change, api.user.id),
    );
    const page = body.includePage ? api.feed.readPage(body.cursor) : undefined;
    return { data: { results, page } };
  });
  const storedValues = new Map();
  const store = createFakeKeyValueStore(storedValues);
  const engine = new SyncEngine({
    userId: api.user.id,
    store,
    http: createHttpClient({ httpAdapter: api.httpAdapter }),
    createId: randomUUID,
    getNow: () => new Date(),
  });
  await engine.runCycle();
  api.requests.length = 0;
  const cards = Array.from({ length: cardCount }, () => buildCard());
  await engine.writeRecords(
    cards.map((card) => buildCreateWrite("card", card)),
  );
  return { engine, store, storedValues, api, link, cards };
}

function failWritesOfCard(store, { id }) {
  store.onWrite = (key) => {
    if (key.endsWith(id)) throw new Error("Disk full");
  };
}

function countUnsyncedEntries(engine) {
  return engine.listEntries().filter(hasUnsyncedChange).length;
}

function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

it("sends each change of a long queue once, and needs no pull", async () => {
  const { engine, api } = await createEngineWithQueue(250);

  await engine.runCycle();

  expect(api.requests.map(({ body }) => body?.changes.length)).toEqual([
    100, 100, 50,
  ]);
});

it("stores each change as sent before its request starts", async () => {
  const { engine, storedValues, link } = await createEngineWithQueue(250);
  const storedChanges = [];
  link.onPush = ({ changes }) => {
    const storedText = [...storedValues.values()].join();
    storedChanges.push(
      ...changes.filter(({ mutationId }) => storedText.includes(mutationId)),
    );
  };

  await engine.runCycle();

  expect(storedChanges).toHaveLength(250);
});

it("prepares the next batch during a request, without sending it", async () => {
  const { engine, api, link } = await createEngineWithQueue(250);
  let counts;
  link.onPush.mockImplementationOnce(async () => {
    await flushMicrotasks();
    const sentEntries = engine
      .listEntries()
      .filter(({ sentChange }) => sentChange);
    counts = {
      requestCount: api.requests.length,
      sentCount: sentEntries.length,
    };
  });

  await engine.runCycle();

  expect(counts).toEqual({ requestCount: 1, sentCount: 200 });
});

it("keeps a batch's results when the next request fails", async () => {
  const { engine, link } = await createEngineWithQueue(150);
  link.onPush.mockReturnValueOnce(undefined).mockReturnValue(NETWORK_FAILURE);

  await expect(engine.runCycle()).rejects.toThrow("Network Error");

  expect(countUnsyncedEntries(engine)).toBe(50);
});

it("keeps a batch's results when the next batch cannot be stored", async () => {
  const { engine, store, cards } = await createEngineWithQueue(150);
  failWritesOfCard(store, cards[149]);

  await expect(engine.runCycle()).rejects.toThrow("Storage write failed");

  expect(countUnsyncedEntries(engine)).toBe(50);
});

it("pulls a push's page again if its write failed during the next push", async () => {
  const { engine, store, api } = await createEngineWithQueue(150);
  const remoteCard = buildCard();
  api.feed.putRecords({ cards: [remoteCard] });
  failWritesOfCard(store, remoteCard);
  await expect(engine.runCycle()).rejects.toThrow("Storage write failed");

  store.onWrite = () => undefined;
  await engine.runCycle();

  expect(engine.listEntries()).toHaveLength(151);
});

it("pulls separately after a push has timed out", async () => {
  const { engine, api, link } = await createEngineWithQueue(1);
  link.onPush.mockRejectedValueOnce(
    new AxiosError("Timeout", AxiosError.ETIMEDOUT),
  );
  await expect(engine.runCycle()).rejects.toMatchObject({ code: "timeout" });

  await engine.runCycle();

  expect(api.requests).toMatchObject([
    { body: { includePage: true } },
    { body: { includePage: false } },
    { route: "GET /sync/pull" },
  ]);
});

it.each([
  ["the connection drops", NETWORK_FAILURE],
  ["the server fails", buildErrorResponse(500, "internal_server_error")],
])("gets its results although %s on every page", async (_name, failure) => {
  const { engine, api, link } = await createEngineWithQueue(1);
  link.onPush = ({ includePage }) => (includePage ? failure : undefined);
  api.setRoute("GET /sync/pull", failure);
  await expect(engine.runCycle()).rejects.toThrow();

  await expect(engine.runCycle()).rejects.toThrow();

  expect(countUnsyncedEntries(engine)).toBe(0);
});

it("isolates the changes whose body a proxy refuses, across several batches", async () => {
  const { engine, link, cards } = await createEngineWithQueue(250);
  const refusedIds = [cards[0].id, cards[120].id, cards[249].id];
  link.onPush = ({ changes }) =>
    changes.some(({ id }) => refusedIds.includes(id))
      ? { status: 413 }
      : undefined;

  await engine.runCycle();

  const unsyncedIds = engine
    .listEntries()
    .filter(hasUnsyncedChange)
    .map(({ record }) => record.id);
  expect(new Set(unsyncedIds)).toEqual(new Set(refusedIds));
});
