import { buildCard } from "@test/factories/cards";
import { setPlan } from "@test/server/accounts";
import { pushRecords } from "@test/server/records";
import { createTeamWithMembers } from "@test/server/teams";

import { openAccountRow, openTeam } from "../support/account";
import { captureScreen } from "../support/captureScreen";
import { chooseCardAction, openCard } from "../support/cards";
import { clickButton, fillField } from "../support/controls";
import { test } from "../support/fixtures";
import { buildSampleCard } from "../support/sampleCards";

test("first team", async ({ createAccount, openDevice }) => {
  const page = await openDevice(await createAccount({ plan: "premium" }));
  await openAccountRow(page, "Teams");
  await captureScreen(page, "list-empty");

  await clickButton(page, "New team");
  await clickButton(page, "Create team");
  await captureScreen(page, "create-errors");
  await clickButton(page, "Back");

  await clickButton(page, "Join a team");
  await fillField(page, "Invite code", "ACDE 3479");
  await fillField(page, "Your name", "Sam Lee");
  await clickButton(page, "Join team");
  await page.getByText(/match a team/).waitFor();
  await captureScreen(page, "join-wrong-code");

  await page.context().setOffline(true);
  await clickButton(page, "Join team");
  await page.getByText("No connection").waitFor();
  await captureScreen(page, "join-offline");
});

test("owner", async ({ createAccount, openDevice }) => {
  const owner = await createAccount({
    plan: "premium",
    displayName: "Sam Lee",
  });
  const editor = await createAccount({
    plan: "premium",
    displayName: "Priya Nair",
  });
  const viewer = await createAccount({
    plan: "premium",
    displayName: "Jo Alvarez",
  });
  await editor.api.patch("/account", { role: "nurse" });
  await createTeamWithMembers(owner, { editors: [editor], viewers: [viewer] });
  await createTeamWithMembers(editor, { name: "Ortho team", viewers: [owner] });
  const page = await openDevice(owner);

  await openAccountRow(page, /^Teams/);
  await page.getByText("Owner · 3 members").waitFor();
  await captureScreen(page, "list");

  await clickButton(page, /^Main OR team/);
  await captureScreen(page, "detail");

  await clickButton(page, /^Priya Nair/);
  await captureScreen(page, "member-menu");
  await clickButton(page, "Remove from team");
  await captureScreen(page, "remove-confirmation");
  await clickButton(page, "Cancel");

  await clickButton(page, "Team actions");
  await captureScreen(page, "team-menu");
  await clickButton(page, "Rename team");
  await captureScreen(page, "rename");
  await clickButton(page, "Back");
  await clickButton(page, "Team actions");
  await clickButton(page, "Replace invite code");
  await captureScreen(page, "replace-code-confirmation");
  await clickButton(page, "Cancel");
  await clickButton(page, "Team actions");
  await clickButton(page, "Dissolve team");
  await captureScreen(page, "dissolve-confirmation");
});

test("member with an expired plan", async ({ createAccount, openDevice }) => {
  const name =
    "Cardiothoracic and vascular theatres, weekend on-call team, north campus";
  const owner = await createAccount({
    plan: "premium",
    displayName: "Maria Guadalupe Fernández-Oyelaran de la Cruz",
  });
  const member = await createAccount({ plan: "premium" });
  const team = await createTeamWithMembers(owner, { name, viewers: [member] });
  await setPlan(member, "premium", new Date(0));
  const page = await openDevice(member);

  await openTeam(page, name);
  await captureScreen(page, "detail-expired-long-name");
  await clickButton(page, "Team actions");
  await clickButton(page, "Leave team");
  await captureScreen(page, "leave-confirmation");
  await clickButton(page, "Cancel");

  await owner.api.delete(`/teams/${team.id}`);
  await page.getByText("You’re no longer in this team").waitFor();
  await captureScreen(page, "detail-removed");
});

test("unsharing with an expired plan", async ({
  createAccount,
  openDevice,
}) => {
  const owner = await createAccount({ plan: "premium" });
  const team = await createTeamWithMembers(owner);
  const card = { ...buildSampleCard(), teamId: team.id };
  await pushRecords(owner, { cards: [card] });
  await setPlan(owner, "premium", new Date(0));
  const page = await openDevice(owner);

  await openCard(page, card.procedure);
  await captureScreen(page, "card-plan-ended");
  await chooseCardAction(page, "Stop sharing");
  await captureScreen(page, "unshare-confirmation");
});

test("unreachable server", async ({ createAccount, openDevice }) => {
  const owner = await createAccount({ plan: "premium" });
  await createTeamWithMembers(owner);
  const page = await openDevice(owner);

  await page.route("**/teams", (route) => route.fulfill({ status: 503 }));
  await openAccountRow(page, "Teams Main OR team");
  await page.getByText("Couldn’t load your teams").waitFor();
  await captureScreen(page, "list-error");

  await page.route("**/teams", () => undefined);
  await clickButton(page, "Back");
  await clickButton(page, /^Teams/);
  await captureScreen(page, "list-loading");
});

test("unreachable server and an outdated stored list", async ({
  createAccount,
  openDevice,
}) => {
  const owner = await createAccount({ plan: "premium" });
  const storedTeam = await createTeamWithMembers(owner);
  const page = await openDevice(owner);
  await openTeam(page);
  await page.route("**/teams", (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await openTeam(page);

  // The stored list is unusable once it holds none of the user's teams.
  await createTeamWithMembers(owner, { name: "Ortho team" });
  await owner.api.delete(`/teams/${storedTeam.id}`);
  await page.getByText("Couldn’t load this team").waitFor();
  await captureScreen(page, "detail-error");
});

test("offline", async ({ createAccount, openDevice }) => {
  const owner = await createAccount({ plan: "premium" });
  await createTeamWithMembers(owner);
  const page = await openDevice(owner);
  await openAccountRow(page, /^Teams/);
  await page.getByText("Owner · 1 member").waitFor();

  await page.context().setOffline(true);
  await clickButton(page, /^Main OR team/);
  await captureScreen(page, "detail-offline");
});

test("sharing", async ({ createAccount, openDevice }) => {
  const owner = await createAccount({
    plan: "premium",
    displayName: "Priya Nair",
  });
  const viewer = await createAccount({ plan: "premium" });
  const team = await createTeamWithMembers(owner, { viewers: [viewer] });
  await createTeamWithMembers(viewer, { name: "Ortho team" });
  const teamCard = buildCard({ teamId: team.id, procedure: "Appendectomy" });
  await pushRecords(owner, { cards: [teamCard] });
  await pushRecords(viewer, {
    cards: [buildCard({ procedure: "Knee arthroscopy" })],
  });
  const page = await openDevice(viewer);

  await openCard(page, "Appendectomy");
  await captureScreen(page, "card-read-only");
  await clickButton(page, "Back");

  await pushRecords(viewer, {
    cards: [
      buildCard({ procedure: "Appendectomy", conflictOfId: teamCard.id }),
    ],
  });
  await openCard(page, "Conflicted copy");
  await clickButton(page, "Compare versions");
  await captureScreen(page, "compare-read-only");
  await clickButton(page, "Back");
  await clickButton(page, "Back");

  await openCard(page, "Knee arthroscopy");
  await chooseCardAction(page, "Share to team");
  await captureScreen(page, "share-menu");
});
