import { writeTokens } from "@/storage/sessionStorage";
import { createDeferred } from "@test/createDeferred";
import { buildCard, TEST_USER_ID } from "@test/factories/cards";
import { buildCase, buildMilestone } from "@test/factories/cases";
import { buildUser } from "@test/factories/users";
import { buildCreateWrite } from "@test/factories/writes";
import { FAKE_SIGN_IN_CODE } from "@test/fakes/fakeApi";
import { buildErrorResponse } from "@test/fakes/fakeHttpAdapter";
import {
  createSignedInServices,
  restartStores,
  startStores,
} from "@test/startStores";

import { useRecordStore, writeRecords } from "../recordStore";
import {
  deleteAccount,
  signOut,
  updateProfile,
  useSessionStore,
  verifySignInCode,
} from "../sessionStore";
import { syncNow, useSyncStore } from "../syncStore";
import { writeUserValue } from "../userValues";

const OTHER_USER = buildUser({
  id: "00000000-0000-4000-8000-000000000002",
  email: "kim@example.com",
});

async function signInAs(api, user) {
  api.isOffline = false;
  api.user = user;
  await verifySignInCode(user.email, FAKE_SIGN_IN_CODE);
  await syncNow();
}

async function createCardOffline(api) {
  const card = buildCard();
  api.isOffline = true;
  await writeRecords([buildCreateWrite("card", card)]);
  await syncNow();
  return card;
}

function listCardIds() {
  return [...useRecordStore.getState().cards.keys()];
}

describe("restoring the session", () => {
  it("opens the account and its records offline", async () => {
    const card = buildCard();
    const { api, services } = await createSignedInServices({ cards: [card] });
    api.isOffline = true;

    await restartStores(services);
    await syncNow();

    expect(useSessionStore.getState()).toMatchObject({
      status: "signedIn",
      user: api.user,
    });
    expect(listCardIds()).toEqual([card.id]);
  });

  it("starts signed out when only the keychain survived a reinstall", async () => {
    const { services } = await createSignedInServices();
    services.keyValueStore.values.clear();

    await restartStores(services);

    expect(useSessionStore.getState().status).toBe("signedOut");
  });

  it("stays signed in while the keychain is locked", async () => {
    const { services } = await createSignedInServices();
    services.secureStore.onRead = () => Promise.reject(new Error("Locked"));

    await restartStores(services);
    await syncNow();

    expect(useSessionStore.getState().status).toBe("signedIn");
  });

  it("sends no request with the tokens of another user", async () => {
    const { api, services } = await createSignedInServices();
    await writeTokens(services, {
      userId: OTHER_USER.id,
      accessToken: "a",
      refreshToken: "r",
    });

    await restartStores(services);
    await syncNow();

    expect(api.requests).toEqual([]);
    expect(useSessionStore.getState().status).toBe("expired");
  });

  it("keeps an updated profile", async () => {
    const { api, services } = await startStores();
    await updateProfile({ displayName: "Sam O." });
    api.isOffline = true;

    await restartStores(services);

    expect(useSessionStore.getState().user.displayName).toBe("Sam O.");
  });
});

describe("an expired session", () => {
  it("keeps all local records", async () => {
    const card = buildCard();
    const { api } = await startStores({ cards: [card] });
    api.setRoute("GET /sync/pull", buildErrorResponse(401, "unauthorized"));
    api.setRoute("POST /auth/refresh", buildErrorResponse(401, "unauthorized"));

    await syncNow();

    expect(useSessionStore.getState().status).toBe("expired");
    expect(listCardIds()).toEqual([card.id]);
  });

  it("accepts edits, and uploads them after the next sign-in", async () => {
    const { api, services } = await createSignedInServices();
    services.secureStore.values.clear();
    await restartStores(services);
    const card = await createCardOffline(api);

    await signInAs(api, buildUser());

    expect(api.feed.getRecord(card.id)).toBeDefined();
  });
});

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
