import { setUpDevServer } from "@test/server/setUpDevServer";
import { createDevicePair, listCardNotes } from "@test/sync/scenarios";

const server = setUpDevServer();

function recordResponses(device) {
  const responses = [];
  device.network.onServerResponse = (response) => responses.push(response);
  return responses;
}

it("uploads an edit and downloads another device's in one request", async () => {
  const { phone, tablet, cardId } = await createDevicePair(server.url);
  await tablet.createCard({ notes: "Tablet" });
  await tablet.runSync();
  await phone.updateCard(cardId, { notes: "Phone" });
  const responses = recordResponses(phone);

  await phone.runSync();

  expect(responses).toHaveLength(1);
  expect(listCardNotes(phone).originals).toEqual(["Phone", "Tablet"]);
});

it("holds the server's card after a push without downloading its content", async () => {
  const { phone, tablet, cardId } = await createDevicePair(server.url);
  // The server replaces a future `updatedAt`.
  phone.clockOffsetMs = 60_000;
  await phone.updateCard(cardId, { notes: "Pushed notes" });
  const responses = recordResponses(phone);

  await phone.runSync();
  await tablet.runSync();

  expect(responses.map(({ data }) => data).join()).not.toContain(
    "Pushed notes",
  );
  expect(phone.listRecords("card")).toEqual(tablet.listRecords("card"));
});
