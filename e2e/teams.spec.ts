import { buildCard } from "@test/factories/cards";
import type { TestAccount } from "@test/server/accounts";
import { pushRecords } from "@test/server/records";
import { createTeamWithMembers } from "@test/server/teams";

import { joinTeam, openTeam, readInviteCode } from "./support/account";
import { chooseCardAction, editCardField, openCard } from "./support/cards";
import { clickButton, getVisibleText } from "./support/controls";
import { expect, test as baseTest } from "./support/fixtures";

const PROCEDURE = "Open inguinal hernia repair";

const test = baseTest.extend<{ owner: TestAccount; member: TestAccount }>({
  owner: async ({ createAccount }, use) =>
    use(await createAccount({ plan: "premium", displayName: "Sam Lee" })),
  member: async ({ createAccount }, use) =>
    use(await createAccount({ plan: "premium", displayName: "Priya Nair" })),
});

function pushTeamCard(account: TestAccount, teamId: string) {
  return pushRecords(account, {
    cards: [buildCard({ procedure: PROCEDURE, teamId })],
  });
}

test("joining by code delivers the team's older cards", async ({
  owner,
  member,
  openDevice,
}) => {
  const team = await createTeamWithMembers(owner);
  await pushTeamCard(owner, team.id);
  const ownerPage = await openDevice(owner);
  const memberPage = await openDevice(member);
  await openTeam(ownerPage);
  const inviteCode = await readInviteCode(ownerPage);

  await joinTeam(memberPage, inviteCode.toLowerCase());

  await expect(getVisibleText(memberPage, "1 shared card")).toBeVisible();
  await expect(getVisibleText(ownerPage, "Priya Nair")).toBeVisible();
});

test("a viewer who is made an editor changes the owner's card", async ({
  owner,
  member,
  openDevice,
}) => {
  const team = await createTeamWithMembers(owner, { viewers: [member] });
  await pushTeamCard(owner, team.id);
  const ownerPage = await openDevice(owner);
  const memberPage = await openDevice(member);
  await openCard(memberPage, PROCEDURE);
  await expect(getVisibleText(memberPage, /You’re a viewer/)).toBeVisible();

  await openTeam(ownerPage);
  await clickButton(ownerPage, /^Priya Nair/);
  await clickButton(ownerPage, "Editor");
  await editCardField(memberPage, "Music", "Motown");

  await ownerPage.reload();
  await openCard(ownerPage, PROCEDURE);
  await expect(getVisibleText(ownerPage, "Motown").first()).toBeVisible();
  await expect(getVisibleText(ownerPage, /Priya Nair/).first()).toBeVisible();
});

test("sharing puts a card on a member's phone, and unsharing takes it off", async ({
  owner,
  member,
  openDevice,
}) => {
  await createTeamWithMembers(owner, { viewers: [member] });
  await pushRecords(owner, { cards: [buildCard({ procedure: PROCEDURE })] });
  const ownerPage = await openDevice(owner);
  const memberPage = await openDevice(member);
  await openCard(ownerPage, PROCEDURE);

  await chooseCardAction(ownerPage, "Share to team");
  await clickButton(ownerPage, "Main OR team");
  await expect(getVisibleText(memberPage, PROCEDURE)).toBeVisible();

  await chooseCardAction(ownerPage, "Stop sharing");
  await expect(getVisibleText(memberPage, "No cards yet")).toBeVisible();
});

test("removal takes the team's cards off the member's phone", async ({
  owner,
  member,
  openDevice,
}) => {
  const team = await createTeamWithMembers(owner, { viewers: [member] });
  await pushTeamCard(owner, team.id);
  const ownerPage = await openDevice(owner);
  const memberPage = await openDevice(member);
  await expect(getVisibleText(memberPage, PROCEDURE)).toBeVisible();

  await openTeam(ownerPage);
  await clickButton(ownerPage, /^Priya Nair/);
  await clickButton(ownerPage, "Remove from team");
  await clickButton(ownerPage, "Remove");

  await expect(getVisibleText(memberPage, "No cards yet")).toBeVisible();
});

test("leaving takes the team's cards off the phone", async ({
  owner,
  member,
  openDevice,
}) => {
  const team = await createTeamWithMembers(owner, { viewers: [member] });
  await pushTeamCard(owner, team.id);
  const page = await openDevice(member);

  await openTeam(page);
  await clickButton(page, "Team actions");
  await clickButton(page, "Leave team");
  await clickButton(page, "Leave");

  await expect(getVisibleText(page, "No teams yet")).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, "No cards yet")).toBeVisible();
});
