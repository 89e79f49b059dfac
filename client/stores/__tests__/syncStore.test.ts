import { AxiosError } from "axios";

import { buildCard } from "@test/factories/cards";
import { buildCreateWrite } from "@test/factories/writes";
import { FAKE_SIGN_IN_CODE } from "@test/fakes/fakeApi";
import {
  buildErrorResponse,
  NETWORK_FAILURE,
} from "@test/fakes/fakeHttpAdapter";
import { restartStores, startStores, waitForState } from "@test/startStores";

import { useRecordStore, writeRecords } from "../recordStore";
import { signOut, verifySignInCode } from "../sessionStore";
import { syncNow, useSyncStore } from "../syncStore";

const card = buildCard();

async function pushRefusedEdit(status, code) {
  const { api } = await startStores({ cards: [card] });
  api.setRoute("POST /sync/push", ({ body }) => ({
    status,
    data: {
      results: [
        {
          mutationId: body.changes[0].mutationId,
          status,
          error: { code, message: code },
        },
      ],
    },
  }));
  await writeRecords([
    { type: "card", id: card.id, update: () => ({ notes: "Edited" }) },
  ]);
  await syncNow();
  return { api };
}

/** Accepts the pushes for which `getRefusal` returns nothing. */
function filterPushes(api, getRefusal) {
  api.setRoute(
    "POST /sync/push",
    ({ body: { changes } }) =>
      getRefusal(changes) || {
        data: {
          results: changes.map((change) =>
            api.feed.applyChange(change, api.user.id),
          ),
        },
      },
  );
}

function createCards(cards) {
  return writeRecords(cards.map((record) => buildCreateWrite("card", record)));
}

it("marks a card read-only after a 403", async () => {
  await pushRefusedEdit(403, "read_only");

  expect(useSyncStore.getState().readOnlyCardIds).toEqual(new Set([card.id]));
});

it("lifts the read-only mark when the plan is renewed", async () => {
  const { api } = await pushRefusedEdit(403, "read_only");

  api.user = { ...api.user, plan: "premium" };
  await syncNow();

  expect(useSyncStore.getState().readOnlyCardIds.size).toBe(0);
});

it("leaves a card editable after a forbidden deletion", async () => {
  await pushRefusedEdit(403, "metadata_forbidden");

  expect(useSyncStore.getState().readOnlyCardIds.size).toBe(0);
});

it("reports a share that needs a paid plan", async () => {
  await pushRefusedEdit(402, "payment_required");

  expect(useSyncStore.getState().unpaidShareCardId).toBe(card.id);
});

it("isolates a change that makes the server refuse the whole request", async () => {
  const { api } = await startStores();
  filterPushes(
    api,
    (changes) =>
      changes.some(({ id }) => id === card.id) &&
      buildErrorResponse(413, "too_large"),
  );

  await createCards([buildCard(), card, buildCard(), buildCard()]);
  await syncNow();

  expect(useSyncStore.getState()).toMatchObject({
    pendingCount: 0,
    rejections: [{ id: card.id, invalidPaths: [] }],
  });
});

it("retries a change that a proxy refused at the next launch", async () => {
  const { api, services } = await startStores();
  filterPushes(api, () => ({ status: 400, data: "<h1>Bad Request</h1>" }));
  await createCards([card]);
  await syncNow();

  filterPushes(api, () => undefined);
  await restartStores(services);
  await syncNow();

  expect(api.feed.getRecord(card.id)).toBeDefined();
});

it("sends smaller batches after a timeout", async () => {
  const { api } = await startStores();
  filterPushes(api, (changes) => {
    if (changes.length > 2)
      throw new AxiosError("Timeout", AxiosError.ETIMEDOUT);
  });

  await createCards([buildCard(), buildCard(), buildCard(), buildCard()]);
  await syncNow();

  expect(useSyncStore.getState().pendingCount).toBe(0);
});

it("keeps changes queued when a captive portal answers", async () => {
  const { api } = await startStores();
  api.setRoute("POST /sync/push", { data: "<h1>Guest Wi-Fi</h1>" });

  await createCards([card]);
  await syncNow();

  expect(useSyncStore.getState()).toMatchObject({
    hasFailed: true,
    pendingCount: 1,
  });
});

it("keeps the records when a captive portal answers a pull", async () => {
  const { api } = await startStores({ cards: [card] });
  api.setRoute("GET /sync/pull", { data: "<h1>Guest Wi-Fi</h1>" });

  await syncNow();

  expect(useSyncStore.getState().lastError).toMatchObject({
    code: "invalid_response",
  });
  expect(useRecordStore.getState().cards.size).toBe(1);
});

it("uploads an offline edit as soon as the device reconnects", async () => {
  const { api, services } = await startStores();
  api.isOffline = true;
  services.connectivity.setIsOnline(false);
  await createCards([card]);
  await syncNow();

  api.isOffline = false;
  services.connectivity.setIsOnline(true);
  await waitForState(useSyncStore, ({ pendingCount }) => pendingCount === 0);

  expect(api.feed.getRecord(card.id)).toBeDefined();
});

describe("the first sync", () => {
  it("is incomplete until the last page has arrived", async () => {
    const { api } = await startStores({ cards: [card] });
    await signOut();
    const firstPage = {
      ...api.feed.readPage(),
      hasMore: true,
      user: api.user,
      memberships: [],
    };
    api.setRoute("GET /sync/pull", ({ params }) =>
      params.since ? NETWORK_FAILURE : { data: firstPage },
    );

    await verifySignInCode(api.user.email, FAKE_SIGN_IN_CODE);
    await syncNow();

    expect(useSyncStore.getState()).toMatchObject({
      hasCompletedFirstSync: false,
      receivedCount: 1,
    });
  });

  it("pulls before it pushes", async () => {
    const { api } = await startStores();
    api.isOffline = true;
    await createCards([card]);
    await signOut();
    api.isOffline = false;
    api.requests.length = 0;

    await verifySignInCode(api.user.email, FAKE_SIGN_IN_CODE);
    await syncNow();

    const routes = api.requests
      .map(({ route }) => route)
      .filter((route) => route.includes("/sync/"));
    expect(routes.slice(0, 2)).toEqual(["GET /sync/pull", "POST /sync/push"]);
  });
});
