import { createChangeSocket } from "@/api/changeSocket";
import { buildCard } from "@test/factories/cards";
import { buildCreateWrite } from "@test/factories/writes";
import { lockCardRow, waitForBlockedTransaction } from "@test/server/database";
import { setUpDevServer } from "@test/server/setUpDevServer";
import { createDevicePair, listCardNotes } from "@test/sync/scenarios";
import { syncDevices } from "@test/sync/testDevice";

const server = setUpDevServer();

describe("network faults", () => {
  it("retries a push whose response was lost without a conflict", async () => {
    const { phone, tablet, cardId } = await createDevicePair(server.url);
    await phone.updateCard(cardId, { notes: "Phone" });
    await expect(phone.runSync({ fault: "dropResponse" })).rejects.toThrow();
    await tablet.runSync();
    await tablet.updateCard(cardId, { notes: "Phone, then tablet" });

    await syncDevices(tablet, phone);

    expect(listCardNotes(phone)).toEqual({
      originals: ["Phone, then tablet"],
      copies: [],
    });
  });

  it("ignores a request that arrives after its retry and a later edit", async () => {
    const { phone, cardId } = await createDevicePair(server.url);
    await phone.updateCard(cardId, { notes: "First" });
    await expect(phone.runSync({ fault: "delayRequest" })).rejects.toThrow();
    await phone.updateCard(cardId, { notes: "Second" });
    await phone.runSync();

    await phone.network.deliverDelayedRequests();
    await phone.runSync();

    expect(listCardNotes(phone)).toEqual({ originals: ["Second"], copies: [] });
  });

  it("applies an edit made during a new card's first push", async () => {
    const { phone, tablet } = await createDevicePair(server.url);
    const cardId = await phone.createCard({ notes: "New" });

    await phone.runSync({
      beforeResponse: () => phone.updateCard(cardId, { notes: "Edited" }),
    });
    await tablet.runSync();

    expect(listCardNotes(tablet)).toEqual({
      originals: ["Edited", "Original"],
      copies: [],
    });
  });

  it("delivers a push that commits after a later push has been pulled", async () => {
    const { phone, tablet, cardId } = await createDevicePair(server.url);
    await phone.updateCard(cardId, { notes: "A" });
    const unlockRow = await lockCardRow(server.databaseUrl, cardId);
    const blockedSync = phone.runSync();
    await waitForBlockedTransaction(server.databaseUrl);
    await tablet.createCard({ notes: "B" });
    await tablet.runSync();
    const notesBeforeCommit = listCardNotes(tablet).originals;

    unlockRow();
    await blockedSync;
    await tablet.runSync();

    expect(notesBeforeCommit).toEqual(["B", "Original"]);
    expect(listCardNotes(tablet).originals).toEqual(["A", "B"]);
  });
});

describe("sessions", () => {
  it("stays signed in when the refresh response is lost", async () => {
    const { phone, cardId } = await createDevicePair(server.url);
    await phone.updateCard(cardId, { notes: "Edited" });
    await expect(
      phone.runSync({ fault: "invalidateToken" }, { fault: "dropResponse" }),
    ).rejects.toMatchObject({
      code: "network_error",
    });

    await phone.runSync({ fault: "invalidateToken" });

    expect(phone.isSessionExpired).toBe(false);
    expect(phone.status.pendingCount).toBe(0);
  });

  it("keeps a queued edit when the server has ended the session", async () => {
    const { account, phone, cardId } = await createDevicePair(server.url);
    await account.api.post("/auth/logout", undefined, {
      headers: { Authorization: `Bearer ${account.refreshToken}` },
    });
    await phone.updateCard(cardId, { notes: "Edited" });

    await expect(phone.runSync()).rejects.toMatchObject({ status: 401 });

    expect(phone.isSessionExpired).toBe(true);
    expect(phone.status.pendingCount).toBe(1);
  });
});

describe("rejected changes", () => {
  it("keeps an invalid change with its reason and syncs the others", async () => {
    const { phone, tablet, cardId } = await createDevicePair(server.url);
    await phone.updateCard(cardId, { notes: "Lone surrogate \ud800" });
    await phone.createCard({ notes: "Valid" });

    await syncDevices(phone, tablet);

    expect(phone.status.rejections).toEqual([
      { type: "card", id: cardId, invalidPaths: ["data.notes"] },
    ]);
    expect(listCardNotes(tablet).originals).toEqual(["Original", "Valid"]);
  });

  it("sends the rejected fields with the next change", async () => {
    const { phone, tablet, cardId } = await createDevicePair(server.url);
    const verifiedAt = "2027-01-04T08:00:00.000Z";
    await phone.updateCard(cardId, { music: "\u0000", verifiedAt });
    await phone.runSync();

    await phone.updateCard(cardId, { music: "Jazz" });
    await syncDevices(phone, tablet);

    expect(tablet.listRecords("card")).toMatchObject([
      { music: "Jazz", verifiedAt },
    ]);
  });
});

it("pushes and pulls more records than one request holds", async () => {
  const { phone, tablet } = await createDevicePair(server.url);
  await phone.engine.writeRecords(
    Array.from({ length: 1100 }, () => buildCreateWrite("card", buildCard())),
  );

  await syncDevices(phone, tablet);

  expect(tablet.listRecords("card")).toHaveLength(1101);
});

it("notifies a connected device of another device's push", async () => {
  const { account, phone, tablet, cardId } = await createDevicePair(server.url);
  const socket = createChangeSocket(server.url, {
    http: account.api,
    getAccessToken: () => account.accessToken,
  });
  const waitForEvent = () =>
    new Promise<void>((resolve) => socket.addListener(resolve));
  socket.connect();
  await waitForEvent();
  await phone.updateCard(cardId, { notes: "Edited" });

  await Promise.all([
    waitForEvent().then(() => tablet.runSync()),
    phone.runSync(),
  ]);
  socket.disconnect();

  expect(listCardNotes(tablet).originals).toEqual(["Edited"]);
});
