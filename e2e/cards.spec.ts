import { buildCard, buildCardItem } from "@test/factories/cards";
import { pushRecords } from "@test/server/records";
import { createTeamWithMembers } from "@test/server/teams";

import {
  chooseCardAction,
  editCardField,
  editTeamCard,
  openCard,
} from "./support/cards";
import { clickButton, fillField, getVisibleText } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("a new account starts with no cards", async ({ account, openDevice }) => {
  const page = await openDevice(account);

  await expect(
    page.getByRole("heading", { name: "No cards yet" }),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "New card" })).toBeVisible();
});

test("a new card keeps its steps in order after a restart", async ({
  account,
  openDevice,
}) => {
  const steps = ["Prep", "Drape", "Incise"];
  const page = await openDevice(account);
  await clickButton(page, "New card");
  await fillField(page, "Procedure", "Appendectomy");
  await fillField(page, "Surgeon", "Dr. Rivera");
  for (const [index, step] of steps.entries()) {
    await clickButton(page, "Add step");
    await fillField(page, `Step ${index + 1}`, step);
  }
  await clickButton(page, "Save");
  await expect(
    page.getByRole("heading", { name: "Appendectomy" }),
  ).toBeVisible();

  await page.reload();
  await openCard(page, "Appendectomy");

  await expect(page.getByRole("group", { name: /^Step \d/ })).toContainText(
    steps,
  );
});

test("a deleted card is restored from Recently deleted", async ({
  account,
  openDevice,
}) => {
  await pushRecords(account, {
    cards: [buildCard({ procedure: "Appendectomy" })],
  });
  const page = await openDevice(account);
  await openCard(page, "Appendectomy");
  await chooseCardAction(page, "Delete");
  await clickButton(page, "Delete card");
  await expect(getVisibleText(page, "No cards yet")).toBeVisible();

  await clickButton(page, "Manage cards");
  await clickButton(page, "Recently deleted");
  await clickButton(page, "Restore Appendectomy");
  await clickButton(page, "Back");

  await expect(getVisibleText(page, "Appendectomy")).toBeVisible();
});

test("a failed save scrolls to the first error", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await clickButton(page, "New card");
  await fillField(page, "General notes", "Warm the saline");

  await clickButton(page, "Save");

  await expect(getVisibleText(page, "Enter the procedure.")).toBeInViewport();
});

test("the jump bar scrolls to a section", async ({ account, openDevice }) => {
  const items = Array.from({ length: 40 }, () => buildCardItem());
  const card = buildCard({ items, notes: "Warm the saline" });
  await pushRecords(account, { cards: [card] });
  const page = await openDevice(account);
  await openCard(page, card.procedure);

  await page.getByRole("radio", { name: "Notes" }).click();

  await expect(getVisibleText(page, "Warm the saline")).toBeInViewport();
});

test("a change of gloves reaches the surgeon's other cards", async ({
  account,
  openDevice,
}) => {
  await pushRecords(account, {
    cards: [
      buildCard({ procedure: "Appendectomy" }),
      buildCard({ procedure: "Hernia repair" }),
    ],
  });
  const page = await openDevice(account);
  await openCard(page, "Appendectomy");

  await editCardField(page, "Gloves", "8");
  await clickButton(page, "Apply to 1 other card");

  await clickButton(page, "Back");
  await openCard(page, "Hernia repair");
  await expect(page.getByRole("group", { name: "Gloves: 8" })).toBeVisible();
});

test("an item replaced on several cards comes back on Undo", async ({
  account,
  openDevice,
}) => {
  const cards = ["Appendectomy", "Hernia repair"].map((procedure) =>
    buildCard({ procedure, items: [buildCardItem()] }),
  );
  await pushRecords(account, { cards });
  const page = await openDevice(account);
  await openCard(page, "Appendectomy");
  await clickButton(page, /^Specimen bag/);
  await clickButton(page, "Replace this item on other cards");
  await fillField(page, "Replace with", "Reusable pouch");
  await clickButton(page, "Replace on 2 cards");
  await expect(
    page.getByRole("button", { name: /^Reusable pouch/ }),
  ).toBeVisible();

  await clickButton(page, "Undo");

  await expect(getVisibleText(page, "Specimen bag")).toBeVisible();
});

test("a checked card shows the date", async ({ account, openDevice }) => {
  await pushRecords(account, {
    cards: [buildCard({ procedure: "Appendectomy" })],
  });
  const page = await openDevice(account, { now: new Date(2027, 0, 5, 12) });
  await openCard(page, "Appendectomy");

  await clickButton(page, "Mark as checked");

  await expect(getVisibleText(page, "Last checked Jan 5, 2027")).toBeVisible();
});

test("a teammate's edit is badged and shows what changed", async ({
  createAccount,
  openDevice,
}) => {
  const owner = await createAccount({ plan: "premium" });
  const viewer = await createAccount({ plan: "premium" });
  const team = await createTeamWithMembers(owner, { viewers: [viewer] });
  const card = buildCard({ teamId: team.id, gloveSize: "7" });
  await pushRecords(owner, { cards: [card] });
  const page = await openDevice(viewer);
  await editTeamCard(await openDevice(owner), page, card.procedure);

  await openCard(page, "Updated");
  await clickButton(page, "See what changed");

  await expect(page.getByRole("group", { name: "Before: 7" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Now: 8" })).toBeVisible();
});
