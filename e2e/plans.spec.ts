import { buildCard } from "@test/factories/cards";
import { setPlan } from "@test/server/accounts";
import { pullRecords, pushRecords } from "@test/server/records";
import { createTeamWithMembers } from "@test/server/teams";

import { openAccountRow } from "./support/account";
import { chooseCardAction, openCard } from "./support/cards";
import { clickButton, fillField, getVisibleText } from "./support/controls";
import { openTab } from "./support/devices";
import { expect, test } from "./support/fixtures";

test("a free user who taps Share to team sees the upgrade screen and shares nothing", async ({
  account,
  openDevice,
}) => {
  const card = buildCard();
  await pushRecords(account, { cards: [card] });
  const page = await openDevice(account);
  await openCard(page, card.procedure);

  await chooseCardAction(page, "Share to team");

  await expect(
    page.getByRole("heading", { name: "Scrubset Premium" }),
  ).toBeVisible();
  await clickButton(page, "Back");
  await clickButton(page, "Card actions");
  await expect(
    page.getByRole("button", { name: "Share to team" }),
  ).toBeVisible();
  expect((await pullRecords(account)).cards).toMatchObject([{ teamId: null }]);
});

test("sharing continues after an upgrade", async ({ account, openDevice }) => {
  const card = buildCard();
  await pushRecords(account, { cards: [card] });
  const page = await openDevice(account);
  await openCard(page, card.procedure);

  await chooseCardAction(page, "Share to team");
  await clickButton(page, "Upgrade to Premium");
  await fillField(page, "Team name", "Main OR team");
  await fillField(page, "Your name", "Sam Lee");
  await clickButton(page, "Create team");

  await expect(getVisibleText(page, "1 shared card")).toBeVisible();
  await expect
    .poll(async () => (await pullRecords(account)).cards)
    .toMatchObject([{ teamId: expect.any(String) }]);
});

test("a team card is read-only from a plan's expiry until its renewal", async ({
  createAccount,
  openDevice,
}) => {
  const owner = await createAccount({ plan: "premium" });
  const team = await createTeamWithMembers(owner);
  const card = buildCard({ teamId: team.id });
  await pushRecords(owner, { cards: [card] });
  const page = await openDevice(owner);
  const editButton = page.getByRole("button", { name: "Edit", exact: true });
  await openCard(page, card.procedure);

  await setPlan(owner, "premium", new Date(0));
  await expect(getVisibleText(page, /Your plan has ended/)).toBeVisible();
  await expect(editButton).toBeHidden();

  await clickButton(page, "Back");
  await openAccountRow(page, /^Premium has ended/);
  await clickButton(page, "Renew Premium");
  await clickButton(page, "Done");
  await openTab(page, "Cards");
  await openCard(page, card.procedure);
  await expect(editButton).toBeVisible();
});
