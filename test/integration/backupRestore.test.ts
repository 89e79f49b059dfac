import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { buildCase, buildMilestone } from "@test/factories/cases";
import { createAccount, signIn } from "@test/server/accounts";
import { createBackup, restoreBackup } from "@test/server/database";
import { pullRecords } from "@test/server/records";
import { setUpDevServer } from "@test/server/setUpDevServer";
import {
  createDevicePair,
  createTeamDevices,
  listCardNotes,
} from "@test/sync/scenarios";
import { createSyncedDevice, syncDevices } from "@test/sync/testDevice";

const server = setUpDevServer();
const dumpDirectory = mkdtempSync(path.join(tmpdir(), "scrubset-backup-"));

afterAll(() => rmSync(dumpDirectory, { recursive: true }));

/** Takes a backup, runs `writeNewerData`, and restores the backup. */
async function revertServerAfter(writeNewerData) {
  const dumpPath = path.join(dumpDirectory, "backup.dump");
  await createBackup(server.databaseUrl, dumpPath);
  await writeNewerData();
  await restoreBackup(server.databaseUrl, dumpPath);
}

it("uploads the cards, cases and milestones that the backup lacks", async () => {
  const { account, phone } = await createDevicePair(server.url);
  await revertServerAfter(async () => {
    await phone.createCard({ notes: "Newer" });
    const caseId = await phone.createRecord("case", buildCase());
    await phone.createRecord("milestone", buildMilestone({ caseId }));
    await phone.runSync();
  });
  expect(await pullRecords(account)).toMatchObject({
    cards: [{ notes: "Original" }],
    cases: [],
    milestones: [],
  });

  await phone.runSync();

  const newDevice = await createSyncedDevice(account);
  expect(listCardNotes(newDevice)).toEqual({
    originals: ["Newer", "Original"],
    copies: [],
  });
  expect(newDevice.listRecords("case")).toHaveLength(1);
  expect(newDevice.listRecords("milestone")).toHaveLength(1);
});

it("reapplies newer edits, although a device with the backup's content syncs afterwards", async () => {
  const { phone, tablet, cardId } = await createDevicePair(server.url);
  const caseId = await phone.createRecord("case", buildCase());
  await syncDevices(phone, tablet);
  await revertServerAfter(async () => {
    await phone.updateCard(cardId, { notes: "Newer" });
    await phone.updateCase(caseId, { orName: "OR 7" });
    await phone.runSync();
  });

  await syncDevices(phone, tablet);

  expect(listCardNotes(tablet).originals).toEqual(["Newer"]);
  expect(tablet.listRecords("case")).toMatchObject([{ orName: "OR 7" }]);
});

it("uploads the records of a session that the backup lacks, after the next sign-in", async () => {
  const account = await createAccount(server.url);
  let phone;
  await revertServerAfter(async () => {
    phone = await createSyncedDevice(await signIn(server.url, account.email));
    await phone.createCard({ notes: "Newer" });
    await phone.runSync();
  });
  await expect(phone.runSync()).rejects.toMatchObject({ status: 401 });

  Object.assign(phone.account, await signIn(server.url, account.email));
  phone.restart();
  await phone.runSync();

  expect((await pullRecords(account)).cards).toMatchObject([
    { notes: "Newer" },
  ]);
});

it("keeps a deletion that was still queued", async () => {
  const { account, phone, cardId } = await createDevicePair(server.url);
  await revertServerAfter(() =>
    phone.updateCard(cardId, { deletedAt: new Date().toISOString() }),
  );

  await phone.runSync();

  expect((await pullRecords(account)).cards).toMatchObject([
    { deletedAt: expect.any(String) },
  ]);
});

it("loses nothing when the app is killed while it queues the records again", async () => {
  const { account, phone, cardId } = await createDevicePair(server.url);
  const secondCardId = await phone.createCard();
  await phone.runSync();
  await revertServerAfter(async () => {
    await phone.updateCard(cardId, { notes: "First" });
    await phone.updateCard(secondCardId, { notes: "Second" });
    await phone.runSync();
  });
  phone.store.setFault({ kind: "kill", successCount: 1 });
  await expect(phone.runSync()).rejects.toThrow();

  phone.restart();
  await phone.runSync();

  expect(listCardNotes(await createSyncedDevice(account)).originals).toEqual([
    "First",
    "Second",
  ]);
});

it("leaves a newer team card with its owner when another member syncs first", async () => {
  const { teamId, owner, ownerDevice, memberDevice } = await createTeamDevices(
    server.url,
  );
  await revertServerAfter(async () => {
    await ownerDevice.createCard({ notes: "Newer", teamId });
    await syncDevices(ownerDevice, memberDevice);
  });

  await syncDevices(memberDevice, ownerDevice);

  expect(memberDevice.listRecords("card")).toContainEqual(
    expect.objectContaining({
      notes: "Newer",
      ownerId: owner.user.id,
      teamId,
      conflictOfId: null,
    }),
  );
});
