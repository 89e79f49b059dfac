import { setUpDevServer } from "@test/server/setUpDevServer";
import { createDevicePair, listCardNotes } from "@test/sync/scenarios";
import { syncDevices } from "@test/sync/testDevice";

const server = setUpDevServer();

function restartWithUnreadableCard(device, cardId) {
  device.restart();
  device.store.keyValueStore.onRead = (key) => {
    if (key.endsWith(cardId)) throw new Error("I/O error");
  };
}

it("refuses a save while storage is full, and accepts it once there is space", async () => {
  const { phone, tablet, cardId } = await createDevicePair(server.url);
  phone.store.setFault({ kind: "failWrite", successCount: 0 });

  await expect(
    phone.updateCard(cardId, { notes: "Edited" }),
  ).rejects.toMatchObject({ operation: "write" });
  const notesAfterFailure = listCardNotes(phone).originals;
  phone.store.setFault();
  await phone.updateCard(cardId, { notes: "Edited" });
  await syncDevices(phone, tablet);

  expect(notesAfterFailure).toEqual(["Original"]);
  expect(listCardNotes(tablet).originals).toEqual(["Edited"]);
});

it("pulls a page again that full storage could not hold", async () => {
  const { phone, tablet, cardId } = await createDevicePair(server.url);
  await tablet.updateCard(cardId, { notes: "Edited" });
  await tablet.runSync();
  phone.store.setFault({ kind: "failWrite", successCount: 0 });
  await expect(phone.runSync()).rejects.toThrow();

  phone.store.setFault();
  await phone.runSync();

  expect(listCardNotes(phone).originals).toEqual(["Edited"]);
});

it("syncs the other records while one stored value is unreadable", async () => {
  const { phone, tablet, cardId } = await createDevicePair(server.url);
  restartWithUnreadableCard(phone, cardId);
  await phone.createCard({ notes: "Phone" });
  await tablet.createCard({ notes: "Tablet" });

  await syncDevices(phone, tablet);

  expect(phone.status.unreadableCount).toBe(1);
  expect(listCardNotes(phone).originals).toEqual(["Phone", "Tablet"]);
});

it("keeps the queued edit in an unreadable value from being overwritten by a pull", async () => {
  const { phone, tablet, cardId } = await createDevicePair(server.url);
  phone.clockOffsetMs = -1000;
  await phone.updateCard(cardId, { notes: "Phone" });
  restartWithUnreadableCard(phone, cardId);
  await tablet.updateCard(cardId, { notes: "Tablet" });
  await syncDevices(tablet, phone);

  phone.restart();
  await phone.runSync();

  expect(listCardNotes(phone)).toEqual({
    originals: ["Tablet"],
    copies: ["Phone"],
  });
});

it("pulls a record again that it skipped while the value was unreadable", async () => {
  const { phone, tablet, cardId } = await createDevicePair(server.url);
  restartWithUnreadableCard(phone, cardId);
  await tablet.updateCard(cardId, { notes: "Edited" });
  await syncDevices(tablet, phone);

  phone.store.keyValueStore.onRead = () => undefined;
  await phone.runSync();

  expect(listCardNotes(phone).originals).toEqual(["Edited"]);
  expect(phone.status.unreadableCount).toBe(0);
});

it("downloads the record of a corrupt value again", async () => {
  const { account, phone, cardId } = await createDevicePair(server.url);
  phone.storedValues.set(
    `${account.user.id}/v1/cards/${cardId}`,
    '[{"type":"ca',
  );

  phone.restart();
  await phone.runSync();

  expect(listCardNotes(phone).originals).toEqual(["Original"]);
});
