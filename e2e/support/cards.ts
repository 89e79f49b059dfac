import { expect, type Page } from "@playwright/test";

import { clickButton, fillField } from "./controls";

/** Opens the first card in the list whose row contains `text`. */
export async function openCard(page: Page, text: string): Promise<void> {
  await page
    .getByRole("button", { name: text })
    .filter({ hasText: /\d+ items?/ })
    .first()
    .click();
  await expect(
    page.getByRole("button", { name: "Card actions" }),
  ).toBeVisible();
}

export async function chooseCardAction(
  page: Page,
  name: string,
): Promise<void> {
  await clickButton(page, "Card actions");
  await page
    .getByRole("dialog")
    .getByRole("button", { name, exact: true })
    .click();
}

/** Edits one text field of the open card and saves it. */
export async function editCardField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await clickButton(page, "Edit");
  await fillField(page, label, text);
  await clickButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Edit card" })).toBeHidden();
}

/** Has the card's owner change its gloves after `readerPage` has opened it once. */
export async function editTeamCard(
  ownerPage: Page,
  readerPage: Page,
  procedure: string,
): Promise<void> {
  await openCard(readerPage, procedure);
  await clickButton(readerPage, "Back");
  await openCard(ownerPage, procedure);
  await editCardField(ownerPage, "Gloves", "8");
}
