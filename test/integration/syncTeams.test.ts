import { setPlan } from "@test/server/accounts";
import { setUpDevServer } from "@test/server/setUpDevServer";
import { createTeamDevices, listCardNotes } from "@test/sync/scenarios";
import { syncDevices } from "@test/sync/testDevice";

const server = setUpDevServer();

it.each([
  ["leaves", ({ member, memberPath }) => member.api.delete(memberPath)],
  ["is removed", ({ owner, memberPath }) => owner.api.delete(memberPath)],
  [
    "loses it to unsharing",
    ({ ownerDevice, cardId }) =>
      ownerDevice.updateCard(cardId, { teamId: null }),
  ],
])(
  "removes a team card from the device of a member who %s",
  async (_description, revokeAccess) => {
    const team = await createTeamDevices(server.url);

    await revokeAccess(team);
    await syncDevices(team.ownerDevice, team.memberDevice);

    expect(team.memberDevice.listRecords("card")).toEqual([]);
  },
);

it("delivers a team's older cards to a member who joins", async () => {
  const { member, memberDevice, memberPath, inviteCode } =
    await createTeamDevices(server.url);
  await member.api.delete(memberPath);
  await memberDevice.runSync();

  await member.api.post("/teams/join", { inviteCode });
  await memberDevice.runSync();

  expect(listCardNotes(memberDevice).originals).toEqual(["Original"]);
});

it.each([
  [
    "a demotion",
    ({ owner, memberPath }) => owner.api.patch(memberPath, { role: "viewer" }),
  ],
  [
    "the plan's expiry",
    ({ member }) => setPlan(member, "premium", new Date(Date.now() - 1000)),
  ],
])(
  "keeps an edit queued before %s as a private copy",
  async (_description, revokeEditing) => {
    const team = await createTeamDevices(server.url);
    await team.memberDevice.updateCard(team.cardId, { notes: "Edited" });

    await revokeEditing(team);
    await syncDevices(team.memberDevice, team.ownerDevice);

    expect(listCardNotes(team.memberDevice)).toEqual({
      originals: ["Original"],
      copies: ["Edited"],
    });
    expect(listCardNotes(team.ownerDevice)).toEqual({
      originals: ["Original"],
      copies: [],
    });
  },
);
