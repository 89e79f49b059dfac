import { randomUUID } from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";

import { buildCase, buildMilestone } from "@test/factories/cases";
import { runSql } from "@test/server/database";
import { setUpDevServer } from "@test/server/setUpDevServer";
import { createDevicePair, listCardNotes } from "@test/sync/scenarios";
import { syncDevices } from "@test/sync/testDevice";

const server = setUpDevServer();
const deletedAt = new Date().toISOString();

describe("cards", () => {
  it("applies the later of two edits and keeps the earlier as a conflicted copy", async () => {
    const { phone, tablet, cardId } = await createDevicePair(server.url);
    phone.clockOffsetMs = -1000;
    await phone.updateCard(cardId, { notes: "Earlier" });
    await tablet.updateCard(cardId, { notes: "Later" });

    await syncDevices(phone, tablet);

    expect(listCardNotes(phone)).toEqual({
      originals: ["Later"],
      copies: ["Earlier"],
    });
  });

  it("keeps an edit that reaches the server before a deletion in the deleted card", async () => {
    const { phone, tablet, cardId } = await createDevicePair(server.url);
    await phone.updateCard(cardId, { notes: "Edited" });
    await tablet.updateCard(cardId, { deletedAt });

    await syncDevices(phone, tablet);

    expect(phone.listRecords("card")).toMatchObject([
      { notes: "Edited", deletedAt: expect.any(String) },
    ]);
  });

  it("keeps an edit that reaches the server after a deletion as a conflicted copy", async () => {
    const { phone, tablet, cardId } = await createDevicePair(server.url);
    await phone.updateCard(cardId, { notes: "Edited" });
    await tablet.updateCard(cardId, { deletedAt });

    await syncDevices(tablet, phone);

    const activeCards = tablet
      .listRecords("card")
      .filter((card) => !card.deletedAt);
    expect(activeCards).toMatchObject([
      { notes: "Edited", conflictOfId: cardId },
    ]);
  });

  it("makes no copy when one device restores, edits and deletes a card offline", async () => {
    const { phone, cardId } = await createDevicePair(server.url);
    await phone.updateCard(cardId, { deletedAt });
    await phone.runSync();

    await phone.updateCard(cardId, { deletedAt: null });
    await phone.updateCard(cardId, { notes: "Edited" });
    await phone.updateCard(cardId, { deletedAt });
    await phone.runSync();

    expect(phone.listRecords("card")).toMatchObject([
      { notes: "Edited", deletedAt: expect.any(String) },
    ]);
  });

  it("keeps the edit of a purged card from a device that was offline for 60 days", async () => {
    const { account, phone, tablet, cardId } = await createDevicePair(
      server.url,
    );
    await tablet.updateCard(cardId, { deletedAt });
    await tablet.runSync();
    await account.api.post("/dev/purge");
    await runSql(
      server.databaseUrl,
      "UPDATE user_sessions SET expires_at = expires_at - interval '60 days'",
    );
    phone.clockOffsetMs = 60 * millisecondsInDay;

    await phone.updateCard(cardId, { notes: "Edited" });
    await phone.runSync({ fault: "invalidateToken" });

    expect(listCardNotes(phone)).toEqual({ originals: [], copies: ["Edited"] });
  });
});

describe("an open editor", () => {
  it("conflicts with an edit that a pull delivers while it is open", async () => {
    const { phone, tablet, cardId } = await createDevicePair(server.url);
    const base = phone.engine.getCardEditBase(cardId);
    await tablet.updateCard(cardId, { notes: "Tablet" });
    await syncDevices(tablet, phone);

    await phone.engine.saveCardEdit(base, { ...base.card, notes: "Phone" });
    await phone.runSync();

    expect(listCardNotes(phone)).toEqual({
      originals: ["Phone"],
      copies: ["Tablet"],
    });
  });

  it("still conflicts when it saves during the push of an edit on the pulled version", async () => {
    const { phone, tablet, cardId } = await createDevicePair(server.url);
    const base = phone.engine.getCardEditBase(cardId);
    await tablet.updateCard(cardId, { notes: "Tablet" });
    await syncDevices(tablet, phone);
    await phone.updateCard(cardId, { music: "Jazz" });

    await phone.runSync({
      beforeResponse: () =>
        phone.engine.saveCardEdit(base, { ...base.card, notes: "Phone" }),
    });

    expect(listCardNotes(phone)).toEqual({
      originals: ["Phone"],
      copies: ["Tablet"],
    });
  });

  it("does not conflict with the acknowledgement of its device's earlier save", async () => {
    const { phone, cardId } = await createDevicePair(server.url);
    await phone.updateCard(cardId, { notes: "First" });
    const base = phone.engine.getCardEditBase(cardId);
    await phone.runSync();

    await phone.engine.saveCardEdit(base, { ...base.card, notes: "Second" });
    await phone.runSync();

    expect(listCardNotes(phone)).toEqual({ originals: ["Second"], copies: [] });
  });

  it("keeps a field that its device changed elsewhere while it was open", async () => {
    const { phone, cardId } = await createDevicePair(server.url);
    const base = phone.engine.getCardEditBase(cardId);
    await phone.updateCard(cardId, { music: "Jazz" });
    await phone.runSync();

    await phone.engine.saveCardEdit(base, { ...base.card, notes: "Edited" });
    await phone.runSync();

    expect(phone.listRecords("card")).toMatchObject([
      { music: "Jazz", notes: "Edited" },
    ]);
  });

  it("saves a conflicted copy when a pull has removed its card", async () => {
    const { account, phone, tablet, cardId } = await createDevicePair(
      server.url,
    );
    const base = phone.engine.getCardEditBase(cardId);
    await tablet.updateCard(cardId, { deletedAt });
    await tablet.runSync();
    await account.api.post("/dev/purge");
    await phone.runSync();

    await phone.engine.saveCardEdit(base, { ...base.card, notes: "Edited" });
    await phone.runSync();

    expect(listCardNotes(phone)).toEqual({ originals: [], copies: ["Edited"] });
  });
});

describe("cases", () => {
  async function createDevicesWithCase(values = {}) {
    const { phone, tablet } = await createDevicePair(server.url);
    const caseId = await phone.createRecord("case", buildCase(values));
    await syncDevices(phone, tablet);
    return { phone, tablet, caseId };
  }

  it("merges edits of different fields", async () => {
    const { phone, tablet, caseId } = await createDevicesWithCase();
    await phone.updateCase(caseId, { orName: "OR 7" });
    await tablet.updateCase(caseId, { durationMin: 45 });

    await syncDevices(phone, tablet);

    expect(phone.listRecords("case")).toMatchObject([
      { orName: "OR 7", durationMin: 45 },
    ]);
  });

  it("merges a cleared pick status with one that another device set", async () => {
    const [clearedKey, addedKey] = [
      `${randomUUID()}:open`,
      `${randomUUID()}:hold`,
    ];
    const { phone, tablet, caseId } = await createDevicesWithCase({
      pickStatuses: { [clearedKey]: "picked" },
    });
    await phone.updateCase(caseId, { pickStatuses: {} });
    await tablet.updateCase(caseId, {
      pickStatuses: { [clearedKey]: "picked", [addedKey]: "missing" },
    });

    await syncDevices(phone, tablet);

    expect(phone.listRecords("case")[0].pickStatuses).toEqual({
      [addedKey]: "missing",
    });
  });

  it("keeps the milestones that two offline devices logged", async () => {
    const { phone, tablet, caseId } = await createDevicesWithCase();
    await phone.createRecord(
      "milestone",
      buildMilestone({ caseId, type: "in_room" }),
    );
    await tablet.createRecord(
      "milestone",
      buildMilestone({ caseId, type: "time_out" }),
    );

    await syncDevices(phone, tablet);

    expect(
      phone
        .listRecords("milestone")
        .map(({ type }) => type)
        .sort(),
    ).toEqual(["in_room", "time_out"]);
  });
});
