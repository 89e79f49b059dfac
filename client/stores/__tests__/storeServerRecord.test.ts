import { buildCard, TEST_USER_ID } from "@test/factories/cards";
import { TEAMMATE_ID } from "@test/factories/teams";
import { startStores } from "@test/startStores";

import { storeServerRecord, useRecordStore } from "../recordStore";

it.each([
  ["stores the user's card", TEST_USER_ID, true],
  ["drops a card that the previous account requested", TEAMMATE_ID, false],
])("%s", async (_description, cardOwnerId, expected) => {
  await startStores();
  const { id, ownerId, version, updatedAt, ...data } = buildCard({
    ownerId: cardOwnerId,
  });

  await storeServerRecord({
    type: "card",
    id,
    ownerId,
    version,
    updatedAt,
    data,
  });

  expect(useRecordStore.getState().cards.has(id)).toBe(expected);
});
