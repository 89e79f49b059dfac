import { createDeferred } from "@test/createDeferred";
import { buildCard, TEST_USER_ID } from "@test/factories/cards";
import { buildCase, buildMilestone } from "@test/factories/cases";
import { buildUser } from "@test/factories/users";
import { buildCreateWrite } from "@test/factories/writes";
import {
  createCardOffline,
  listCardIds,
  OTHER_USER,
  signInAs,
} from "@test/sessionActions";
import { startStores } from "@test/startStores";

import { useRecordStore, writeRecords } from "../recordStore";
import { deleteAccount, signOut, useSessionStore } from "../sessionStore";
import { syncNow, useSyncStore } from "../syncStore";
import { writeUserValue } from "../userValues";

describe("signing out", () => {
  it("removes synced data and tokens, and revokes the session", async () => {
    const { api, services } = await startStores({
      cards: [buildCard()],
      cases: [buildCase()],
    });
    const logout = createDeferred();
    api.setRoute("POST /auth/logout", () => {
      logout.resolve();
      return { status: 204 };
    });

    await signOut();
    await logout.promise;

    expect([
      ...services.keyValueStore.values.keys(),
      ...services.secureStore.values.keys(),
    ]).toEqual([]);
    expect(useSessionStore.getState().status).toBe("signedOut");
    expect(listCardIds()).toEqual([]);
  });

  it("removes cached values and keeps drafts", async () => {
    const { services } = await startStores();
    await writeUserValue("cache/teammates", ["Kim"]);
    await writeUserValue("draft", { notes: "Draft" });

    await signOut();

    expect([...services.keyValueStore.values.keys()]).toEqual([
      `${TEST_USER_ID}/v1/values/draft`,
    ]);
  });

  it("deletes exported and imported files", async () => {
    const { services } = await startStores();

    await signOut();

    expect(services.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  it("keeps an unsynced milestone for the account's return", async () => {
    const syncedCase = buildCase();
    const milestone = buildMilestone({ caseId: syncedCase.id });
    const { api } = await startStores({ cases: [syncedCase] });
    api.isOffline = true;
    await writeRecords([buildCreateWrite("milestone", milestone)]);

    await signOut();
    await signInAs(api, buildUser());

    expect(api.feed.getRecord(milestone.id)).toBeDefined();
    expect(useRecordStore.getState().cases.has(syncedCase.id)).toBe(true);
  });

  it("stays signed in with every record when storage fails half-way", async () => {
    const cards = [buildCard(), buildCard()];
    const { services } = await startStores({ cards });
    services.keyValueStore.onWrite = (key) => {
      if (key.endsWith(cards[1].id)) throw new Error("I/O error");
    };

    await expect(signOut()).rejects.toThrow();
    await syncNow();

    expect(useSessionStore.getState().status).toBe("signedIn");
    expect(listCardIds()).toHaveLength(2);
  });
});

describe("a second account", () => {
  it("neither sees nor uploads the first account's unsynced card", async () => {
    const { api } = await startStores();
    const card = await createCardOffline(api);
    await signOut();

    await signInAs(api, OTHER_USER);

    expect(listCardIds()).toEqual([]);
    expect(useSyncStore.getState().pendingCount).toBe(0);
    expect(api.feed.getRecord(card.id)).toBeUndefined();
  });

  it("receives nothing from a pull that was in flight during the switch", async () => {
    const { api, services } = await startStores();
    const card = buildCard();
    const emptyPage = {
      ...api.feed.readPage(),
      user: OTHER_USER,
      memberships: [],
    };
    api.feed.putRecords({ cards: [card] });
    const latePage = {
      ...api.feed.readPage(),
      user: api.user,
      memberships: [],
    };
    const [pullStart, pullEnd] = [createDeferred(), createDeferred()];
    api.setRoute("GET /sync/pull", async () => {
      api.setRoute("GET /sync/pull", { data: emptyPage });
      pullStart.resolve();
      await pullEnd.promise;
      return { data: latePage };
    });
    const firstAccountSync = syncNow();
    await pullStart.promise;

    await signOut();
    await signInAs(api, OTHER_USER);
    pullEnd.resolve();
    await firstAccountSync;

    expect(listCardIds()).toEqual([]);
    expect(useSessionStore.getState().user).toEqual(OTHER_USER);
    expect(JSON.stringify([...services.keyValueStore.values])).not.toContain(
      TEST_USER_ID,
    );
  });
});

describe("deleting the account", () => {
  it("also removes unsynced changes and drafts", async () => {
    const { api, services } = await startStores();
    await createCardOffline(api);
    await writeUserValue("draft", { notes: "Draft" });
    api.isOffline = false;

    await deleteAccount();

    expect([...services.keyValueStore.values.keys()]).toEqual([]);
  });

  it("removes nothing when the server cannot be reached", async () => {
    const { api } = await startStores();
    const card = await createCardOffline(api);

    await expect(deleteAccount()).rejects.toMatchObject({
      code: "network_error",
    });

    expect(listCardIds()).toEqual([card.id]);
  });
});
