import { createAccount } from "@test/server/accounts";
import { createTeamWithMembers } from "@test/server/teams";

import { createSyncedDevice, syncDevices, type TestDevice } from "./testDevice";

/** Returns two synced devices of a new account, which has one card with the notes "Original". */
export async function createDevicePair(apiUrl: string) {
  const account = await createAccount(apiUrl);
  const phone = await createSyncedDevice(account);
  const tablet = await createSyncedDevice(account);
  const cardId = await phone.createCard({ notes: "Original" });
  await syncDevices(phone, tablet);
  return { account, phone, tablet, cardId };
}

/** Returns the sorted notes of the device's cards and of its conflicted copies. */
export function listCardNotes(device: TestDevice) {
  const cards = device.listRecords("card");
  const listNotes = (isCopy: boolean) =>
    cards
      .filter((card) => (card.conflictOfId !== null) === isCopy)
      .map((card) => card.notes)
      .sort();
  return { originals: listNotes(false), copies: listNotes(true) };
}

/** Creates a team of two new premium accounts, in which `member` is an editor. */
export async function createTeamWithEditor(apiUrl: string) {
  const owner = await createAccount(apiUrl, { plan: "premium" });
  const member = await createAccount(apiUrl, { plan: "premium" });
  const { id: teamId, inviteCode } = await createTeamWithMembers(owner, {
    editors: [member],
  });
  return { teamId, inviteCode, owner, member };
}

/** Returns the synced devices of a team's owner and editor, who share the owner's card "Original". */
export async function createTeamDevices(apiUrl: string) {
  const team = await createTeamWithEditor(apiUrl);
  const ownerDevice = await createSyncedDevice(team.owner);
  const memberDevice = await createSyncedDevice(team.member);
  const cardId = await ownerDevice.createCard({
    notes: "Original",
    teamId: team.teamId,
  });
  await syncDevices(ownerDevice, memberDevice);
  const memberPath = `/teams/${team.teamId}/members/${team.member.user.id}`;
  return { ...team, ownerDevice, memberDevice, cardId, memberPath };
}
