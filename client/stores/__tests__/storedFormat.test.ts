/** Every release must read the fixture as it is. A new format needs a migration and a new fixture. */
import { createSignedInServices, restartStores } from "@test/startStores";

import { useRecordStore } from "../recordStore";
import { useSessionStore } from "../sessionStore";
import { syncNow, useSyncStore } from "../syncStore";
import fixture from "./fixtures/storageV1.json";

async function startWithFixture({ isOffline }) {
  const { api, services } = await createSignedInServices();
  for (const [storeName, values] of Object.entries(fixture)) {
    services[storeName].values.clear();
    for (const [key, value] of Object.entries(values))
      services[storeName].values.set(key, JSON.stringify(value));
  }
  api.isOffline = isOffline;
  await restartStores(services);
  await syncNow();
  return api;
}

it("reads the session of format 1", async () => {
  await startWithFixture({ isOffline: true });

  expect(useSessionStore.getState()).toMatchObject({
    status: "signedIn",
    user: { email: "sam@example.com", plan: "premium" },
    memberships: [{ teamName: "Main OR", role: "editor" }],
  });
});

it("reads the records of format 1", async () => {
  await startWithFixture({ isOffline: true });

  const { cards, cases, milestonesByCaseId } = useRecordStore.getState();
  expect([...cards.values()]).toMatchObject([
    { notes: "Queued", items: [{ dose: "0.25%" }] },
  ]);
  expect([...cases.values()]).toMatchObject([{ orName: "OR 3" }]);
  expect([...milestonesByCaseId.values()]).toMatchObject([
    [{ type: "custom" }],
  ]);
});

it("reads the sync status of format 1", async () => {
  await startWithFixture({ isOffline: true });

  expect(useSyncStore.getState()).toMatchObject({
    lastSyncedAt: "2027-01-04T08:00:00.000Z",
    pendingCount: 1,
    rejections: [{ type: "milestone" }],
    unreadableCount: 0,
  });
});

it("sends the unanswered change of format 1 unaltered, then the queued one", async () => {
  const api = await startWithFixture({ isOffline: false });

  const sentChange = {
    mutationId: "a1000000-0000-4000-8000-000000000000",
    baseVersion: 3,
    data: { notes: "Sent" },
  };
  const queuedChange = {
    changedFields: ["notes", "items", "steps"],
    data: { notes: "Queued" },
  };
  expect(api.requests.slice(0, 2)).toMatchObject([
    {
      bearerToken: "stored-access-token",
      body: { cursor: "41", changes: [sentChange] },
    },
    { body: { changes: [queuedChange] } },
  ]);
});
