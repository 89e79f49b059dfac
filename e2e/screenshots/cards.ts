import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { pushRecords } from "@test/server/records";
import { createTeamWithMembers } from "@test/server/teams";

import { captureScreen } from "../support/captureScreen";
import {
  chooseCardAction,
  editCardField,
  editTeamCard,
  openCard,
} from "../support/cards";
import { clickButton, fillField, getVisibleText } from "../support/controls";
import { test } from "../support/fixtures";
import {
  buildLongTextCard,
  buildSampleCard,
  buildSampleCards,
} from "../support/sampleCards";

const { procedure } = buildSampleCard();

async function jumpToSection(page, name) {
  await page.getByRole("radio", { name }).click();
  await expect(page.getByRole("heading", { name }).first()).toBeInViewport();
}

test("empty account", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await getVisibleText(page, "No cards yet").waitFor();
  await captureScreen(page, "list-empty");
  await clickButton(page, "Manage cards");
  await captureScreen(page, "list-menu");
  await clickButton(page, "Recently deleted");
  await captureScreen(page, "deleted-empty");
});

test("list and detail", async ({ account, openDevice }) => {
  await pushRecords(account, { cards: buildSampleCards() });
  const page = await openDevice(account);
  await getVisibleText(page, procedure).waitFor();
  await captureScreen(page, "list");
  await page.getByRole("searchbox").fill("whipple");
  await captureScreen(page, "list-no-results");
  await clickButton(page, "Show all cards");

  await openCard(page, procedure);
  await captureScreen(page, "detail");
  await jumpToSection(page, "Sutures");
  await captureScreen(page, "detail-sutures");
  await clickButton(page, /^4-0 Monocryl/);
  await captureScreen(page, "item-menu");
  await clickButton(page, "Replace this item on other cards");
  await fillField(page, "Replace with", "5-0 mono");
  await captureScreen(page, "replace-item");
  await clickButton(page, "Back");
  await clickButton(page, "Discard changes");
  await clickButton(page, /^Bupivacaine/);
  await clickButton(page, "Replace this item on other cards");
  await captureScreen(page, "replace-medication");
  await clickButton(page, "Back");

  await jumpToSection(page, "Notes");
  await captureScreen(page, "detail-end");
  await clickButton(page, "Card actions");
  await captureScreen(page, "detail-menu");
  await clickButton(page, "Delete");
  await captureScreen(page, "delete-dialog");
  await clickButton(page, "Delete card");
  await captureScreen(page, "list-undo");
  await clickButton(page, "Manage cards");
  await clickButton(page, "Recently deleted");
  await captureScreen(page, "deleted");
});

test("editor", async ({ account, openDevice }) => {
  await pushRecords(account, { cards: buildSampleCards() });
  const page = await openDevice(account);
  await getVisibleText(page, procedure).waitFor();
  await clickButton(page, "New card");
  await captureScreen(page, "editor-new");
  await clickButton(page, "Dr. Rivera");
  await clickButton(page, "Save");
  await captureScreen(page, "editor-error");
  await clickButton(page, "Cancel");
  await captureScreen(page, "editor-discard");
  await clickButton(page, "Discard changes");

  await openCard(page, procedure);
  await clickButton(page, "Edit");
  await jumpToSection(page, "Supplies");
  await captureScreen(page, "editor-supplies");
  await clickButton(page, /^Trocar/);
  await captureScreen(page, "editor-item");
  await clickButton(page, "Close");
  await clickButton(page, "Add medication");
  await captureScreen(page, "editor-medication");
  await clickButton(page, "Close");
  await jumpToSection(page, "Steps");
  await captureScreen(page, "editor-steps");
  await clickButton(page, "Cancel");

  await editCardField(page, "Gloves", "8");
  await captureScreen(page, "profile-dialog");
});

test("restored draft", async ({ account, openDevice }) => {
  const page = await openDevice(account, { now: new Date() });
  await clickButton(page, "New card");
  await fillField(page, "Procedure", "x".repeat(121));
  // Fires the debounced autosave.
  await page.clock.fastForward("00:02");
  await clickButton(page, "Save");
  await captureScreen(page, "editor-over-limit");
  await page.reload();
  await clickButton(page, "New card");
  await getVisibleText(page, "Draft restored").waitFor();
  await captureScreen(page, "editor-draft");
  await fillField(page, "Procedure", "Appendectomy");
  await fillField(page, "Surgeon", "Dr. Rivera");
  await clickButton(page, "Save");
  await page.getByText("No items or steps yet").waitFor();
  await captureScreen(page, "detail-empty");
});

test("card deleted on another device", async ({ account, openDevice }) => {
  await pushRecords(account, { cards: [buildSampleCard()] });
  const otherPage = await openDevice(account);
  const page = await openDevice(account);
  await openCard(page, procedure);
  await openCard(otherPage, procedure);
  await chooseCardAction(otherPage, "Delete");
  await clickButton(otherPage, "Delete card");
  await getVisibleText(page, "This card is gone").waitFor();
  await captureScreen(page, "detail-gone");
});

test("long text", async ({ account, openDevice }) => {
  const card = buildLongTextCard();
  await pushRecords(account, { cards: [card] });
  const page = await openDevice(account);
  await getVisibleText(page, card.procedure).waitFor();
  await captureScreen(page, "list-long-text");
  await openCard(page, card.procedure);
  await captureScreen(page, "detail-long-text");
  await jumpToSection(page, "Medications");
  await captureScreen(page, "detail-long-items");
});

test("conflict", async ({ account, openDevice }) => {
  const card = buildSampleCard();
  const items = card.items
    .slice(1)
    .map((item) => (item.dose ? { ...item, dose: "0.5% 20 mL" } : item));
  const copy = {
    ...card,
    id: randomUUID(),
    conflictOfId: card.id,
    gloveSize: "8",
    items,
  };
  await pushRecords(account, { cards: [card, copy] });
  const page = await openDevice(account);
  await getVisibleText(page, "Conflicted copy").waitFor();
  await captureScreen(page, "list-conflict");
  await openCard(page, "7 items");
  await captureScreen(page, "detail-has-conflict");
  await clickButton(page, "Back");
  await openCard(page, "Conflicted copy");
  await captureScreen(page, "detail-conflict");
  await clickButton(page, "Compare versions");
  await captureScreen(page, "compare");
});

test("teammate's edit", async ({ createAccount, openDevice }) => {
  const owner = await createAccount({
    plan: "premium",
    displayName: "Sam Lee",
  });
  const editor = await createAccount({ plan: "premium" });
  const team = await createTeamWithMembers(owner, { editors: [editor] });
  await pushRecords(owner, {
    cards: [{ ...buildSampleCard(), teamId: team.id }],
  });
  const page = await openDevice(editor);
  await editTeamCard(await openDevice(owner), page, procedure);
  await getVisibleText(page, "Updated").waitFor();
  await captureScreen(page, "list-updated");
  await openCard(page, procedure);
  await captureScreen(page, "detail-updated");
  await clickButton(page, "See what changed");
  await captureScreen(page, "what-changed");
});
