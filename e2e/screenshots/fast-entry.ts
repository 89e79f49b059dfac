import { capture } from "../support/capture";
import { clickButton, fillField } from "../support/controls";
import { setDictationStartError, speakText } from "../support/dictation";
import { expect, test as baseTest } from "../support/fixtures";

const LABELS_URL = /\/labels\?/;
const LARGE_TEXT = { hasLargeTextVariant: true };

/** `page` shows the editor of a new card. */
const test = baseTest.extend({
  page: async ({ account, openDevice }, use) => {
    const page = await openDevice(account);
    await clickButton(page, "New card");
    await use(page);
  },
});

test("supply picker", async ({ page }) => {
  await clickButton(page, "Add items");
  await page.getByRole("radio", { name: "Recent" }).click();
  await capture(page, "picker-no-recents");
  await page.getByRole("radio", { name: "Sutures" }).click();
  await clickButton(page, "Add 3-0 Vicryl, SH");
  await clickButton(page, "Add 3-0 Vicryl, SH");
  await capture(page, "picker", LARGE_TEXT);
  await clickButton(page, /Jump to a group/);
  await capture(page, "picker-groups");
  await clickButton(page, "Non-absorbable · Silk");
  await capture(page, "picker-after-jump");
  for (const [name, query] of [
    ["picker-search", "stirrups"],
    ["picker-closest", "acme bowel grasper"],
    ["picker-no-results", "paperclip"],
  ]) {
    await page.getByRole("searchbox").fill(query);
    await capture(page, name);
  }
});

test("hands-free adding", async ({ page }) => {
  await clickButton(page, "Add items");
  await clickButton(page, "Hands-free");
  await capture(page, "hands-free-start");
  await speakText(page, "hold one suction irrigator");
  await speakText(page, "two three oh vicryl on an SH");
  await speakText(page, "two ace", { isFinal: false });
  await capture(page, "hands-free-added", LARGE_TEXT);
  await speakText(page, "two ace wraps");
  await capture(page, "hands-free-choices", LARGE_TEXT);
  for (const [name, phrase] of [
    ["hands-free-choice-or-size", "four"],
    ["hands-free-unknown", "two paperclips"],
    ["hands-free-ignored", "table up"],
    ["hands-free-limit", "a hundred peanuts"],
  ]) {
    await speakText(page, phrase);
    await capture(page, name);
  }
  await clickButton(page, "Undo");
  await page.evaluate(() => window.dictation.emitError("interrupted"));
  await capture(page, "hands-free-interrupted");
  await clickButton(page, "Back to list");
  await capture(page, "picker-recents");
});

test("field dictation", async ({ page }) => {
  await fillField(page, "Procedure", "Laparoscopic");
  await clickButton(page, "Dictate Procedure");
  await speakText(page, "inguinal hernia", { isFinal: false });
  await capture(page, "dictation-listening", LARGE_TEXT);
  await clickButton(page, "Stop dictating");
  for (const reason of [
    "permission-denied",
    "unsupported",
    "model-missing",
    "no-speech",
  ] as const) {
    await setDictationStartError(page, reason);
    await clickButton(page, "Dictate Procedure");
    await capture(page, `dictation-${reason}`);
  }
});

test("medication lookup", async ({ page }) => {
  const searchBox = page.getByRole("searchbox");
  await clickButton(page, "Add medication");
  await clickButton(page, "Look up label");
  await capture(page, "lookup-empty");
  await searchBox.fill("lido");
  await expect(page.getByText(/lidocaine/i).first()).toBeVisible();
  await capture(page, "lookup-results", LARGE_TEXT);
  await searchBox.fill("House cocktail");
  await expect(page.getByText("No matching label")).toBeVisible();
  await capture(page, "lookup-no-results");
  await page.route(LABELS_URL, () => {});
  await searchBox.fill("Marcaine");
  await expect(page.getByLabel("Searching labels")).toBeVisible();
  await capture(page, "lookup-loading");
  await page.route(LABELS_URL, (route) => route.fulfill({ status: 500 }));
  await searchBox.fill("Thrombin");
  await expect(page.getByText("Couldn’t look that up")).toBeVisible();
  await capture(page, "lookup-error");
  await page.unroute(LABELS_URL);
  await page.context().setOffline(true);
  await searchBox.fill("Heparin");
  await expect(
    page.getByRole("heading", { name: "You’re offline" }),
  ).toBeVisible();
  await capture(page, "lookup-offline");
});
