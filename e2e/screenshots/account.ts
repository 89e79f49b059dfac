import { buildCard } from "@test/factories/cards";
import { buildCase } from "@test/factories/cases";
import { setPlan } from "@test/server/accounts";
import { pushRecords } from "@test/server/records";
import { createTeamWithMembers } from "@test/server/teams";

import { openAccountRow, setPurchaseResult } from "../support/account";
import { captureScreen } from "../support/captureScreen";
import { editCardField, openCard } from "../support/cards";
import { clickButton } from "../support/controls";
import { openTab } from "../support/devices";
import { test } from "../support/fixtures";

test("account", async ({ createAccount, openDevice }) => {
  const account = await createAccount({ plan: "premium" });
  await account.api.patch("/account", { displayName: "Sam Lee", role: "tech" });
  await createTeamWithMembers(account);
  await createTeamWithMembers(account, { name: "Ortho team" });
  await pushRecords(account, {
    cards: [buildCard(), buildCard()],
    cases: [buildCase()],
  });
  const page = await openDevice(account);

  await openTab(page, "Account");
  await page.getByText("Up to date").waitFor();
  await captureScreen(page, "tab");

  await clickButton(page, /^Sam Lee/);
  await captureScreen(page, "profile");
  await clickButton(page, "Back");

  await clickButton(page, /^Appearance/);
  await captureScreen(page, "appearance");
  await clickButton(page, "Close");

  await clickButton(page, /^Sign out/);
  await captureScreen(page, "sign-out");
  await clickButton(page, "Cancel");
  await page.getByText("Delete account").scrollIntoViewIfNeeded();
  await captureScreen(page, "tab-end");

  await clickButton(page, /^Privacy/);
  await captureScreen(page, "privacy");
  await clickButton(page, "Back");

  await clickButton(page, "Delete account");
  await captureScreen(page, "delete");
  await clickButton(page, "Delete my account");
  await captureScreen(page, "delete-confirmation");
});

test("sync status", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openAccountRow(page, /^Up to date/);
  await captureScreen(page, "sync");

  await page.route("**/sync/pull*", (route) => route.fulfill({ status: 503 }));
  await clickButton(page, "Sync now");
  await page.getByText("Last attempt").waitFor();
  await captureScreen(page, "sync-failed");

  await page.context().setOffline(true);
  await clickButton(page, "Back");
  await captureScreen(page, "tab-free-offline");

  await clickButton(page, /^Add your name/);
  await clickButton(page, "Save profile");
  await page.getByText("Your profile wasn’t saved").waitFor();
  await captureScreen(page, "profile-offline");
});

test("upgrade", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openAccountRow(page, /^Free plan/);
  await captureScreen(page, "upgrade");

  for (const result of ["cancelled", "failed", "unavailable"] as const) {
    await setPurchaseResult(page, result);
    await clickButton(page, "Upgrade to Premium");
    await captureScreen(page, `upgrade-${result}`);
  }

  // Otherwise a live update delivers the plan before the restore does.
  await page.route("**/sync/pull*", (route) => route.abort());
  await setPlan(account, "premium");
  await clickButton(page, "Restore purchases");
  await page.getByText("Your plan is restored").waitFor();
  await captureScreen(page, "upgrade-restored");
});

test("expired plan", async ({ createAccount, openDevice }) => {
  const account = await createAccount({
    displayName: "Maria Guadalupe Fernández-Oyelaran de la Cruz Wojciechowska",
  });
  await setPlan(account, "premium", new Date("2026-03-04T12:00:00Z"));
  const page = await openDevice(account);
  await openTab(page, "Account");
  await captureScreen(page, "tab-expired-long-name");

  await clickButton(page, /^Premium has ended/);
  await captureScreen(page, "upgrade-expired");

  await page.route("**/dev/purchases", () => undefined);
  await clickButton(page, "Renew Premium");
  await captureScreen(page, "upgrade-purchasing");
});

test("rejected change", async ({ account, openDevice }) => {
  const card = buildCard();
  await pushRecords(account, { cards: [card] });
  const page = await openDevice(account);
  // The editor accepts only valid cards, so the request is made invalid in transit.
  await page.route("**/sync/push", (route) =>
    route.continue({
      postData: route.request().postData()?.replace("Jazz", "z".repeat(121)),
    }),
  );
  await openCard(page, card.procedure);
  await editCardField(page, "Music", "Jazz");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "card-not-synced");
  await clickButton(page, "Back");

  await openAccountRow(page, /^Not synced/);
  await captureScreen(page, "sync-rejected");
});

test("unreadable record", async ({ account, openDevice }) => {
  const card = buildCard();
  await pushRecords(account, { cards: [card] });
  const page = await openDevice(account);
  await page.getByText(card.procedure).waitFor();
  await page.route("**/sync/pull*", (route) => route.abort());
  await page.addInitScript((procedure) => {
    const { parse } = JSON;
    JSON.parse = (text, reviver) =>
      parse(String(text).includes(procedure) ? "{" : text, reviver);
  }, card.procedure);
  await page.reload();

  await openAccountRow(page, /^Storage problem/);
  await page.getByText("Some cards or cases may be missing").waitFor();
  await captureScreen(page, "sync-unreadable");
});
