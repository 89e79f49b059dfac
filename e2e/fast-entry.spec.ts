import { buildCard } from "@test/factories/cards";
import { pullRecords, pushRecords } from "@test/server/records";

import { openCard } from "./support/cards";
import {
  clickButton,
  fillField,
  getButton,
  getVisibleText,
} from "./support/controls";
import { setDictationStartError, speakText } from "./support/dictation";
import { expect, test as baseTest } from "./support/fixtures";
import { waitForStableDom } from "./support/waitForStableDom";

/** `page` shows the editor of a card without items. */
const test = baseTest.extend({
  page: async ({ account, openDevice }, use) => {
    await pushRecords(account, {
      cards: [buildCard({ procedure: "Hernia repair", items: [], notes: "" })],
    });
    const page = await openDevice(account);
    await openCard(page, "Hernia repair");
    await clickButton(page, "Edit");
    await use(page);
  },
});

async function expectSavedItems(page, account, expectedItems) {
  await clickButton(page, "Save");
  await expect
    .poll(async () => (await pullRecords(account)).cards[0].items)
    .toMatchObject(expectedItems);
}

test("a suture tapped twice appears once with quantity 2", async ({
  page,
  account,
}) => {
  await clickButton(page, "Add items");
  await page
    .getByRole("dialog")
    .getByText("3-0 Vicryl, SH", { exact: true })
    .dblclick();
  await clickButton(page, "Done · 1 added");

  await expect(getVisibleText(page, "3-0 Vicryl, SH")).toHaveCount(1);
  await expect(getVisibleText(page, "×2")).toBeVisible();
  await expectSavedItems(page, account, [
    { libraryItemId: "vicryl-3-0-sh", kind: "suture", quantity: 2 },
  ]);
});

test("a double tap on Done does not press Save under the picker", async ({
  page,
}) => {
  await clickButton(page, "Add items");
  await waitForStableDom(page);
  // The sheet must still be closing at the second tap, on a machine of any speed.
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, "Done").dblclick({ position: { x: 24, y: 8 } });

  await page.clock.resume();
  await waitForStableDom(page);
  await expect(getButton(page, "Save")).toBeVisible();
});

test("dictated text is inserted at the cursor", async ({ page }) => {
  const notes = page.getByRole("textbox", { name: "General notes" });
  await notes.fill("Call early.");
  await notes.press("Home");
  await notes.press("Control+ArrowRight");

  await clickButton(page, "Dictate General notes");
  await speakText(page, "the rep");
  await speakText(page, "thirty minutes");
  await clickButton(page, "Stop dictating");

  await expect(notes).toHaveValue("Call the rep thirty minutes early.");
});

test("a denied permission shows the Settings hint", async ({ page }) => {
  await setDictationStartError(page, "permission-denied");

  await clickButton(page, "Dictate General notes");
  await clickButton(page, "Enable microphone in Settings");

  expect(
    await page.evaluate(() =>
      localStorage.getItem("scrubset.dev.settingsOpenedAt"),
    ),
  ).not.toBeNull();
});

test("builds a card's items by voice alone", async ({ page, account }) => {
  await clickButton(page, "Add items");
  await clickButton(page, "Hands-free");

  for (const [phrase, expectedHeading] of [
    ["two three oh vicryl on an SH", "3-0 Vicryl, SH"],
    ["bone wax", "Bone wax"],
    ["undo", "Bone wax"],
    ["hold one suction irrigator", "Suction irrigator"],
    ["four oh monocryl", "Which one?"],
    ["option one", "4-0 Monocryl, PS-2"],
  ]) {
    await speakText(page, phrase);
    await expect(
      page.getByRole("heading", { name: expectedHeading }),
    ).toBeVisible();
  }
  await speakText(page, "done");

  await expectSavedItems(page, account, [
    { name: "3-0 Vicryl, SH", quantity: 2, holdQuantity: 0 },
    { name: "Suction irrigator", quantity: 1, holdQuantity: 1 },
    { name: "4-0 Monocryl, PS-2", quantity: 1, holdQuantity: 0 },
  ]);
});

test("jumps to a group, and back to the top for a search", async ({ page }) => {
  await clickButton(page, "Add items");
  await page.getByRole("radio", { name: "Drapes" }).click();
  await clickButton(page, "Sheets and towels. Jump to a group");
  await clickButton(page, "Equipment covers");
  await expect(getVisibleText(page, "Mayo stand cover")).toBeInViewport();

  await page.getByRole("searchbox").fill("vicryl");

  await expect(getVisibleText(page, "Matches")).toBeInViewport();
});

test("fills a medication's name and set id from the server's labels", async ({
  page,
  account,
}) => {
  const { data } = await account.api.get("/labels", { params: { q: "ancef" } });
  const [{ name, setId }] = data.labels;

  await clickButton(page, "Add medication");
  await fillField(page, "Name", "ancef");
  await clickButton(page, "Look up label");
  await clickButton(page, name);
  await clickButton(page, "Add to card");

  await expectSavedItems(page, account, [
    { name, labelSetId: setId, dose: null },
  ]);
});

test("keeps a medication as free text when the lookup is offline", async ({
  page,
  account,
}) => {
  await clickButton(page, "Add medication");
  await page.context().setOffline(true);
  await clickButton(page, "Look up label");
  await page.getByRole("searchbox").fill("House cocktail");
  await clickButton(page, "Use “House cocktail”");
  await clickButton(page, "Add to card");
  await page.context().setOffline(false);

  await expectSavedItems(page, account, [
    { name: "House cocktail", labelSetId: null },
  ]);
});
