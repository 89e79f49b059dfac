import { buildCard, buildCardItem, buildSteps } from "@test/factories/cards";
import { buildTemplate } from "@test/factories/templates";
import { pushRecords } from "@test/server/records";
import { publishCard } from "@test/server/templates";

import { captureScreen } from "../support/captureScreen";
import { chooseCardAction, openCard } from "../support/cards";
import { clickButton, fillField } from "../support/controls";
import { openTab } from "../support/devices";
import { expect, test } from "../support/fixtures";

const LIST_URL = /\/templates\?/;
const DETAIL_URL = /\/templates\/[\w-]+$/;

const LISTED_TEMPLATES = [
  ["Laparoscopic appendectomy", "General", 20, 8, 1312],
  ["Cesarean delivery", "OB/GYN", 26, 10, 268],
  ["Total hip arthroplasty, posterior approach", "Orthopedics", 44, 12, 190],
  ["Carotid endarterectomy", "Vascular", 33, 11, 84],
  [
    "Esophagogastroduodenoscopy with percutaneous endoscopic gastrostomy placement",
    "Pediatric gastroenterology and hepatology",
    300,
    100,
    1,
  ],
].map(([title, specialty, itemCount, stepCount, downloads]) =>
  buildTemplate({ title, specialty, itemCount, stepCount, downloads }),
);

const HERNIA_REPAIR = {
  procedure: "Open umbilical hernia repair",
  alertText: "Latex-free. No Foley.",
  gloveSize: "7.5",
  hand: "left",
  positionNotes: "Supine, arms out on padded boards.",
  items: [
    buildCardItem({
      kind: "instrument",
      name: "Kelly clamp",
      quantity: 4,
      holdQuantity: 2,
    }),
    buildCardItem({
      kind: "suture",
      name: "0 Ethibond, CT-2",
      quantity: 2,
      note: "Fascia",
    }),
    buildCardItem({
      kind: "medication",
      name: "Bupivacaine",
      dose: "0.25%, 30 mL",
      note: "Before the incision",
    }),
  ],
  steps: buildSteps(
    "Prep from nipples to pubis.",
    "Inject local before the incision.",
  ),
};

/** The real list also holds the templates of other tests. */
function stubTemplateList(page, templates, cursor = null) {
  return page.route(LIST_URL, (route) =>
    route.fulfill({ json: { templates, cursor, hasMore: cursor !== null } }),
  );
}

async function captureScreenWithText(page, text, name) {
  await expect(
    page.getByText(text).filter({ visible: true }).last(),
  ).toBeVisible();
  await captureScreen(page, name);
}

test("list", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const selectSpecialty = (name) =>
    page.getByRole("radio", { name, exact: true }).click();

  await stubTemplateList(page, LISTED_TEMPLATES);
  await openTab(page, "Library");
  await captureScreenWithText(page, "Cesarean delivery", "list");

  await stubTemplateList(page, []);
  await page
    .getByRole("searchbox", { name: "Search templates" })
    .fill("whipple");
  await captureScreenWithText(page, "No matching templates", "list-no-results");

  await page.route(LIST_URL, () => {});
  await selectSpecialty("Orthopedics");
  await expect(page.getByLabel("Loading templates")).toBeVisible();
  await captureScreen(page, "list-loading");

  await page.route(LIST_URL, (route) => route.fulfill({ status: 500 }));
  await clickButton(page, "Clear search");
  await captureScreenWithText(page, "Couldn’t load templates", "list-error");

  await stubTemplateList(page, LISTED_TEMPLATES.slice(0, 1), "1.1");
  await page.route(/cursor=1/, (route) => route.abort());
  await selectSpecialty("General");
  await captureScreenWithText(page, "Couldn’t load more", "list-page-error");

  await page.route(LIST_URL, (route) => route.abort());
  await page.context().setOffline(true);
  await selectSpecialty("OB/GYN");
  await captureScreenWithText(page, "You’re offline", "list-offline");
});

test("failed refresh", async ({ account, openDevice }) => {
  const page = await openDevice(account, { now: new Date() });
  await stubTemplateList(page, LISTED_TEMPLATES);
  await openTab(page, "Library");
  await page.getByText("Cesarean delivery").waitFor();

  await page.route(LIST_URL, (route) => route.fulfill({ status: 500 }));
  await page.context().setOffline(true);
  await page.clock.fastForward("10:00");
  await page.context().setOffline(false);
  await captureScreenWithText(page, "may be out of date", "list-stale");
});

test("empty lists", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await stubTemplateList(page, []);

  await openTab(page, "Library");
  await captureScreenWithText(page, "No templates yet", "list-empty");

  await clickButton(page, "My templates");
  await captureScreenWithText(
    page,
    "Nothing published yet",
    "my-templates-empty",
  );
});

test("preview", async ({ account, createAccount, openDevice }) => {
  const template = await publishCard(
    await createAccount({ plan: "premium" }),
    HERNIA_REPAIR,
  );
  const page = await openDevice(account);
  await stubTemplateList(page, [
    { ...template, isMine: false },
    ...LISTED_TEMPLATES,
  ]);
  await openTab(page, "Library");

  await clickButton(page, /Cesarean delivery/);
  await captureScreenWithText(page, "This template is gone", "preview-removed");
  await clickButton(page, "Back to templates");

  const pendingRoutes = [];
  await page.route(DETAIL_URL, (route) => pendingRoutes.push(route), {
    times: 1,
  });
  await clickButton(page, /hernia repair/);
  await expect.poll(() => pendingRoutes).toHaveLength(1);
  await captureScreen(page, "preview-loading");

  await pendingRoutes[0].fulfill({ status: 500 });
  await captureScreenWithText(
    page,
    "Couldn’t load this template",
    "preview-error",
  );

  await clickButton(page, "Try again");
  await captureScreenWithText(page, "Download with Premium", "preview");

  await clickButton(page, "Report template");
  await page.getByRole("radio", { name: "Unsafe or wrong" }).click();
  await fillField(page, "Details", "The concentration looks wrong.");
  await captureScreen(page, "report");

  await page.route("**/reports", (route) => route.abort());
  await clickButton(page, "Send report");
  await captureScreenWithText(page, "Couldn’t send the report", "report-error");
  await clickButton(page, "Close");
  await clickButton(page, "Discard changes");

  await clickButton(page, "Download with Premium");
  await clickButton(page, "Upgrade to Premium");
  await captureScreenWithText(page, "Check the doses", "dose-reminder");

  await clickButton(page, "Later");
  await captureScreenWithText(page, "Open my copy", "preview-downloaded");
});

test("publish", async ({ createAccount, openDevice }) => {
  const author = await createAccount({ plan: "premium" });
  const card = buildCard({
    ...HERNIA_REPAIR,
    surgeonName: "Dr. Maria Kelly",
    notes: "Pager 4411.",
    steps: buildSteps(
      "Call Dr. Kelly once the patient is asleep, before you prep and drape the abdomen.",
    ),
  });
  await pushRecords(author, { cards: [card] });
  const page = await openDevice(author);
  await openCard(page, card.procedure);

  await chooseCardAction(page, "Publish as template");
  await captureScreenWithText(page, "0 of 2 reviewed", "publish");

  await page.getByRole("radio", { name: "Keep Kelly in" }).click();
  await clickButton(page, "Replace the rest");
  await captureScreenWithText(page, "2 of 2 reviewed", "publish-reviewed");

  await page.mouse.wheel(0, 5000);
  await captureScreenWithText(page, "Bupivacaine", "publish-entries");

  await clickButton(page, /Bupivacaine/);
  await captureScreenWithText(page, "Edit medication", "publish-edit-item");
  await clickButton(page, "Leave out");
  await page.getByText("Put back").scrollIntoViewIfNeeded();
  await captureScreen(page, "publish-put-back");

  await clickButton(page, "Publish");
  await captureScreenWithText(
    page,
    "Edit specialty",
    "publish-missing-specialty",
  );
  await clickButton(page, "General");
  await clickButton(page, "Save text");

  await clickButton(page, "Publish");
  await captureScreenWithText(page, "Withdraw from library", "preview-own");

  await clickButton(page, "Withdraw from library");
  await captureScreenWithText(page, "Withdraw this template?", "withdraw");
  await clickButton(page, "Cancel");

  await clickButton(page, "Back");
  await clickButton(page, "Back");
  await openTab(page, "Library");
  await clickButton(page, "My templates");
  await captureScreenWithText(page, "In the public library", "my-templates");
});
