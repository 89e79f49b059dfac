import { buildCard } from "@test/factories/cards";
import { pushRecords } from "@test/server/records";

import { openAccountRow } from "./support/account";
import { clickButton, fillField, getVisibleText } from "./support/controls";
import { openTab, signInOnDevice } from "./support/devices";
import { expect, test } from "./support/fixtures";

test("a profile change reaches a second device", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  const secondPage = await openDevice(account);
  await openTab(secondPage, "Account");

  await openAccountRow(page, /^Add your name/);
  await fillField(page, "Name", "Sam Lee");
  await page.getByRole("radio", { name: "Scrub nurse" }).click();
  await clickButton(page, "Save profile");

  await expect(
    secondPage.getByRole("button", { name: "Sam Lee Scrub nurse" }),
  ).toBeVisible();
});

test("the appearance survives a restart", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openAccountRow(page, /^Appearance/);
  await clickButton(page, "Light");
  await page.getByRole("button", { name: "Appearance Light" }).waitFor();

  await page.reload();

  await expect(page.locator("html")).toHaveCSS("color-scheme", "light");
});

test("deleting the account clears the phone and the server, and ends other sessions", async ({
  account,
  openDevice,
}) => {
  const card = buildCard();
  await pushRecords(account, { cards: [card] });
  const page = await openDevice(account);
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain(card.procedure);

  await openAccountRow(page, "Delete account");
  await clickButton(page, "Delete my account");
  await clickButton(page, "Delete everything");

  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
  expect(await readStorage()).not.toMatch(
    new RegExp(`${card.procedure}|${account.email}`),
  );
  await expect(account.api.get("/account")).rejects.toMatchObject({
    status: 401,
  });
  await signInOnDevice(page, account.email);
  await expect(getVisibleText(page, "No cards yet")).toBeVisible();
});
