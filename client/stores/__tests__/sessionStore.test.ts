import { writeTokens } from "@/storage/sessionStorage";
import { buildCard } from "@test/factories/cards";
import { buildUser } from "@test/factories/users";
import { buildErrorResponse } from "@test/fakes/fakeHttpAdapter";
import {
  createCardOffline,
  listCardIds,
  OTHER_USER,
  signInAs,
} from "@test/sessionActions";
import {
  createSignedInServices,
  restartStores,
  startStores,
} from "@test/startStores";

import { updateProfile, useSessionStore } from "../sessionStore";
import { syncNow } from "../syncStore";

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
