import { buildCard, toCardMap } from "@test/factories/cards";
import { startStores } from "@test/startStores";

import {
  loadSeenVersions,
  markCardSeen,
  preserveUnseenUpdates,
} from "../seenCardStore";

const seenCard = buildCard({ teamId: "team-id", version: 1, music: "Jazz" });

function buildEdit(version, updatedById) {
  return { ...seenCard, version, updatedById, music: "Opera" };
}

async function startWithSeenCard() {
  const { api } = await startStores();
  await loadSeenVersions();
  await markCardSeen(seenCard);
  return { userId: api.user.id };
}

it("reports a teammate's update after the user's own bulk edit", async () => {
  const { userId } = await startWithSeenCard();
  const ownEdit = buildEdit(3, userId);

  await preserveUnseenUpdates(
    toCardMap([buildEdit(2, "teammate-id")]),
    toCardMap([ownEdit]),
  );

  expect(await markCardSeen(ownEdit)).toMatchObject({ music: "Jazz" });
});

it("reports no update for the user's own bulk edit alone", async () => {
  const { userId } = await startWithSeenCard();
  const ownEdit = buildEdit(2, userId);

  await preserveUnseenUpdates(toCardMap([seenCard]), toCardMap([ownEdit]));

  expect(await markCardSeen(ownEdit)).toBeNull();
});
