import { captureScreen } from "../support/captureScreen";
import { clickButton, fillField } from "../support/controls";
import { setDictationStartError, speakText } from "../support/dictation";
import { expect, test as baseTest } from "../support/fixtures";

const LABELS_URL = /\/labels\?/;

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
  await captureScreen(page, "picker-no-recents");
  await page.getByRole("radio", { name: "Sutures" }).click();
  await clickButton(page, "Add 3-0 Vicryl, SH");
  await clickButton(page, "Add 3-0 Vicryl, SH");
  await captureScreen(page, "picker");
  await clickButton(page, /Jump to a group/);
  await captureScreen(page, "picker-groups");
  await clickButton(page, "Non-absorbable · Silk");
  await captureScreen(page, "picker-after-jump");
  for (const [name, query] of [
    ["picker-search", "stirrups"],
    ["picker-closest", "acme bowel grasper"],
    ["picker-no-results", "paperclip"],
  ]) {
    await page.getByRole("searchbox").fill(query);
    await captureScreen(page, name);
  }
  await clickButton(page, "Custom item");
  await captureScreen(page, "custom-item");
});

test("hands-free adding", async ({ page }) => {
  await clickButton(page, "Add items");
  await clickButton(page, "Hands-free");
  await captureScreen(page, "hands-free-start");
  await speakText(page, "hold one suction irrigator");
  await speakText(page, "two three oh vicryl on an SH");
  await speakText(page, "two ace", { isFinal: false });
  await captureScreen(page, "hands-free-added");
  await speakText(page, "two ace wraps");
  await captureScreen(page, "hands-free-choices");
  for (const [name, phrase] of [
    ["hands-free-choice-or-size", "four"],
    ["hands-free-unknown", "two paperclips"],
    ["hands-free-ignored", "table up"],
    ["hands-free-limit", "a hundred peanuts"],
  ]) {
    await speakText(page, phrase);
    await captureScreen(page, name);
  }
  await clickButton(page, "Undo");
  await page.evaluate(() => window.dictation.emitError("interrupted"));
  await captureScreen(page, "hands-free-interrupted");
  await clickButton(page, "Back to list");
  await captureScreen(page, "picker-recents");
});

test("field dictation", async ({ page }) => {
  await fillField(page, "Procedure", "Laparoscopic");
  await clickButton(page, "Dictate Procedure");
  await speakText(page, "inguinal hernia", { isFinal: false });
  await captureScreen(page, "dictation-listening");
  await clickButton(page, "Stop dictating");
  for (const reason of [
    "permission-denied",
    "unsupported",
    "model-missing",
    "no-speech",
  ] as const) {
    await setDictationStartError(page, reason);
    await clickButton(page, "Dictate Procedure");
    await captureScreen(page, `dictation-${reason}`);
  }
});

test("medication lookup", async ({ page }) => {
  const searchBox = page.getByRole("searchbox");
  await clickButton(page, "Add medication");
  await clickButton(page, "Look up label");
  await captureScreen(page, "lookup-empty");
  await searchBox.fill("lido");
  await expect(page.getByText(/lidocaine/i).first()).toBeVisible();
  await captureScreen(page, "lookup-results");
  await searchBox.fill("House cocktail");
  await expect(page.getByText("No matching label")).toBeVisible();
  await captureScreen(page, "lookup-no-results");
  await page.route(LABELS_URL, () => {});
  await searchBox.fill("Marcaine");
  await expect(page.getByLabel("Searching labels")).toBeVisible();
  await captureScreen(page, "lookup-loading");
  await page.route(LABELS_URL, (route) => route.fulfill({ status: 500 }));
  await searchBox.fill("Thrombin");
  await expect(page.getByText("Couldn’t look that up")).toBeVisible();
  await captureScreen(page, "lookup-error");
  await page.unroute(LABELS_URL);
  await page.context().setOffline(true);
  await searchBox.fill("Heparin");
  await expect(
    page.getByRole("heading", { name: "You’re offline" }),
  ).toBeVisible();
  await captureScreen(page, "lookup-offline");
});
