import { setUpDevServer } from "@test/server/setUpDevServer";
import { createDevicePair, listCardNotes } from "@test/sync/scenarios";

const server = setUpDevServer();

function recordResponseBodies(device) {
  const bodies = [];
  device.network.onServerResponse = ({ data }) => bodies.push(data);
  return bodies;
}

it("uploads an edit and downloads another device's in one request", async () => {
  const { phone, tablet, cardId } = await createDevicePair(server.url);
  await tablet.createCard({ notes: "Tablet" });
  await tablet.runSync();
  await phone.updateCard(cardId, { notes: "Phone" });
  const bodies = recordResponseBodies(phone);

  await phone.runSync();

  expect(bodies).toHaveLength(1);
  expect(listCardNotes(phone).originals).toEqual(["Phone", "Tablet"]);
});

it("holds the server's card after a push without downloading its content", async () => {
  const { phone, tablet, cardId } = await createDevicePair(server.url);
  // The server replaces a future `updatedAt`.
  phone.clockOffsetMs = 60_000;
  await phone.updateCard(cardId, { notes: "Pushed notes" });
  const bodies = recordResponseBodies(phone);

  await phone.runSync();
  await tablet.runSync();

  expect(bodies.join()).not.toContain("Pushed notes");
  expect(phone.listRecords("card")).toEqual(tablet.listRecords("card"));
});
