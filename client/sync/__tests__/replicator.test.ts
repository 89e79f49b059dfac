import { createHttpClient } from "@/api/httpClient";
import { buildCard } from "@test/factories/cards";
import { buildCase } from "@test/factories/cases";
import { createFakeApi } from "@test/fakes/fakeApi";
import { NETWORK_FAILURE } from "@test/fakes/fakeHttpAdapter";
import { createFakeKeyValueStore } from "@test/fakes/fakeKeyValueStore";

import { SyncEngine } from "../syncEngine";

const CASE_COUNT = 64;

function buildCasesOfOneKey() {
  return Array.from({ length: CASE_COUNT }, (_, index) =>
    buildCase({ id: `00-${index}` }),
  );
}

/** Serves one record a page, and fails every page after the first `link.pageLimit`. */
function createEngineWithFeed(records) {
  const api = createFakeApi(records);
  const feedRecords = api.feed.readPage().records;
  const link = { pageLimit: Infinity };
  api.setRoute("GET /sync/pull", ({ params }) => {
    const index = Number(params.since);
    if (index >= link.pageLimit) return NETWORK_FAILURE;
    const data = {
      records: [feedRecords[index]],
      removals: [],
      cursor: String(index + 1),
      hasMore: index + 1 < feedRecords.length,
    };
    return { data };
  });
  const store = createFakeKeyValueStore();
  const engine = new SyncEngine({
    userId: api.user.id,
    store,
    http: createHttpClient({ httpAdapter: api.httpAdapter }),
    getNow: () => new Date(),
  });
  return { engine, store, link, api };
}

it("rewrites a shared key a logarithmic number of times in a long pull", async () => {
  const { engine, store } = createEngineWithFeed({
    cases: buildCasesOfOneKey(),
  });
  const writtenKeys = [];
  store.onWrite = (key) => void writtenKeys.push(key);

  await engine.runCycle();

  expect(writtenKeys.filter((key) => key.includes("/cases/"))).toHaveLength(
    Math.log2(CASE_COUNT) + 1,
  );
});

it("pulls buffered cases again after an interruption", async () => {
  const { engine, link } = createEngineWithFeed({
    cases: buildCasesOfOneKey(),
  });
  link.pageLimit = 7;
  await expect(engine.runCycle()).rejects.toThrow("Network Error");

  link.pageLimit = Infinity;
  await engine.runCycle();

  expect(engine.listEntries()).toHaveLength(CASE_COUNT);
});

it("keeps the cards of every page that arrived before a failed request", async () => {
  const cards = Array.from({ length: 8 }, () => buildCard());
  const { engine, link } = createEngineWithFeed({ cards });
  link.pageLimit = 7;

  await expect(engine.runCycle()).rejects.toThrow("Network Error");

  expect(engine.listEntries()).toHaveLength(7);
});

it("stores every card of a page that takes several writes", async () => {
  const cards = Array.from({ length: 201 }, () => buildCard());
  const { engine, api } = createEngineWithFeed({ cards });
  api.setRoute("GET /sync/pull", () => ({ data: api.feed.readPage() }));

  await engine.runCycle();

  expect(engine.listEntries()).toHaveLength(cards.length);
});

it("pulls a page again if its write failed while the next page arrived", async () => {
  const cards = [buildCard(), buildCard()];
  const { engine, store, api } = createEngineWithFeed({ cards });
  store.onWrite = jest.fn().mockRejectedValueOnce(new Error("Disk full"));
  await expect(engine.runCycle()).rejects.toThrow("Storage write failed");
  expect(api.requests).toHaveLength(2);

  await engine.runCycle();

  expect(engine.listEntries()).toHaveLength(2);
});
