import { buildCard } from "@test/factories/cards";
import { pushRecords } from "@test/server/records";

import { editCardField, openCard } from "./support/cards";
import { clickButton, fillField, getVisibleText } from "./support/controls";
import { expect, test } from "./support/fixtures";

async function openCardOnTwoDevices(account, openDevice) {
  await pushRecords(account, {
    cards: [buildCard({ procedure: "Appendectomy" })],
  });
  const pages = [await openDevice(account), await openDevice(account)];
  for (const page of pages) await openCard(page, "Appendectomy");
  return pages;
}

test("a new card appears on a second device", async ({
  account,
  openDevice,
}) => {
  const firstPage = await openDevice(account);
  const secondPage = await openDevice(account);

  await clickButton(firstPage, "New card");
  await fillField(firstPage, "Procedure", "Appendectomy");
  await fillField(firstPage, "Surgeon", "Dr. Rivera");
  await clickButton(firstPage, "Save");

  await expect(getVisibleText(secondPage, "Appendectomy")).toBeVisible();
});

test("an offline edit reaches a second device after reconnecting", async ({
  account,
  openDevice,
}) => {
  const [firstPage, secondPage] = await openCardOnTwoDevices(
    account,
    openDevice,
  );
  await firstPage.context().setOffline(true);
  await editCardField(firstPage, "Music", "Jazz");

  await firstPage.context().setOffline(false);

  await expect(
    secondPage.getByRole("group", { name: "Music: Jazz" }),
  ).toBeVisible();
});

test("the losing edit of a conflict can be chosen on both devices", async ({
  account,
  openDevice,
}) => {
  const [firstPage, secondPage] = await openCardOnTwoDevices(
    account,
    openDevice,
  );
  await firstPage.context().setOffline(true);
  await editCardField(firstPage, "Music", "Jazz");
  await editCardField(secondPage, "Music", "Opera");
  await firstPage.context().setOffline(false);
  await clickButton(firstPage, "Compare versions");
  await expect(
    firstPage.getByRole("group", { name: "Current: Opera" }),
  ).toBeVisible();

  await clickButton(firstPage, "Keep copy");

  await expect(
    secondPage.getByRole("group", { name: "Music: Jazz" }),
  ).toBeVisible();
  await expect(
    secondPage.getByRole("button", { name: "Compare versions" }),
  ).toBeHidden();
});
