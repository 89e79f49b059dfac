import { buildCard, buildCardItem, buildSteps } from "@test/factories/cards";
import { pullRecords, pushRecords } from "@test/server/records";
import { publishCard } from "@test/server/templates";

import { chooseCardAction, openCard } from "./support/cards";
import { clickButton, getVisibleText } from "./support/controls";
import { openTab } from "./support/devices";
import { expect, test } from "./support/fixtures";

// All tests share one public library, so each uses a procedure of its own.

async function openTemplate(page, title) {
  await openTab(page, "Library");
  await page.getByRole("searchbox", { name: "Search templates" }).fill(title);
  await page.getByRole("button", { name: title }).first().click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}

test("another user downloads a published card without the surgeon's name", async ({
  createAccount,
  openDevice,
}) => {
  const author = await createAccount({ plan: "premium" });
  const reader = await createAccount({ plan: "premium" });
  const card = buildCard({
    procedure: "Nissen fundoplication",
    specialty: "General",
    surgeonName: "Dr. Ana Rivera",
    facilityName: "Mercy West",
    notes: "Rivera likes a cold room.",
    items: [
      buildCardItem({
        kind: "instrument",
        name: "RIVERA special tray",
        note: "Ask Ana",
      }),
    ],
    steps: buildSteps("Call Dr. Rivera before draping"),
  });
  await pushRecords(author, { cards: [card] });

  const authorPage = await openDevice(author);
  await openCard(authorPage, card.procedure);
  await chooseCardAction(authorPage, "Publish as template");
  await authorPage
    .getByRole("checkbox", { name: "Include general notes" })
    .click();
  await clickButton(authorPage, "Replace all");
  await clickButton(authorPage, "Publish");
  await expect(authorPage.getByText("Published to the library")).toBeVisible();

  const readerPage = await openDevice(reader);
  await openTemplate(readerPage, card.procedure);
  await clickButton(readerPage, "Download to my cards");
  await clickButton(readerPage, "Open card");

  await expect(getVisibleText(readerPage, /^No surgeon yet/)).toBeVisible();
  await expect(
    getVisibleText(readerPage, "Call the surgeon before draping"),
  ).toBeVisible();
  const { cards: copies } = await pullRecords(reader);
  expect(copies).toMatchObject([
    {
      ownerId: reader.user.id,
      teamId: null,
      surgeonName: null,
      notes: "Surgeon likes a cold room.",
    },
  ]);
  const { data: list } = await author.api.get("/templates?mine=true");
  const { data: template } = await reader.api.get(
    `/templates/${list.templates[0].id}`,
  );
  expect(JSON.stringify([list, template, copies])).not.toMatch(
    /rivera|\bana\b|mercy/i,
  );
});

test("a free user previews a template, upgrades and gets the download", async ({
  account,
  createAccount,
  openDevice,
}) => {
  const { title } = await publishCard(
    await createAccount({ plan: "premium" }),
    { procedure: "Parotidectomy" },
  );
  const page = await openDevice(account);
  await openTemplate(page, title);

  await clickButton(page, "Download with Premium");
  await clickButton(page, "Upgrade to Premium");

  await expect(page.getByText("Saved. Check the doses.")).toBeVisible();
  expect((await pullRecords(account)).cards).toMatchObject([
    { procedure: title },
  ]);
});

test("a download retried after a lost response makes one card and counts once", async ({
  createAccount,
  openDevice,
}) => {
  const { title } = await publishCard(
    await createAccount({ plan: "premium" }),
    { procedure: "Splenectomy" },
  );
  const reader = await createAccount({ plan: "premium" });
  const page = await openDevice(reader);
  await openTemplate(page, title);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route("**/download", dropResponse, { times: 1 });

  await clickButton(page, "Download to my cards");
  await expect(page.getByText("No connection")).toBeVisible();
  await clickButton(page, "Download to my cards");
  await clickButton(page, "Later");

  await expect(getVisibleText(page, "1 download")).toBeVisible();
  expect((await pullRecords(reader)).cards).toHaveLength(1);
});

test("scrolling a filtered list loads its second page", async ({
  account,
  createAccount,
  openDevice,
}) => {
  const author = await createAccount({ plan: "premium" });
  await publishCard(author, { procedure: "Vitrectomy", specialty: "General" });
  for (let index = 0; index < 35; index += 1) {
    await publishCard(author, {
      procedure: `Vitrectomy ${index}`,
      specialty: "Ophthalmology",
    });
  }
  const page = await openDevice(account);
  await openTab(page, "Library");
  await page.getByRole("radio", { name: "Ophthalmology" }).click();
  await expect(getVisibleText(page, "30+ templates")).toBeVisible();

  await getVisibleText(page, "30+ templates").hover();
  await page.mouse.wheel(0, 5000);

  await expect(page.getByText("35 templates")).toBeAttached();
});

test("an author withdraws a template from My templates", async ({
  createAccount,
  openDevice,
}) => {
  const author = await createAccount({ plan: "premium" });
  const { id, title } = await publishCard(author, {
    procedure: "Adrenalectomy",
  });
  const page = await openDevice(author);
  await openTab(page, "Library");
  await clickButton(page, "My templates");

  await page.getByRole("button", { name: title }).click();
  await clickButton(page, "Withdraw from library");
  await clickButton(page, "Withdraw");

  await expect(page.getByText("Nothing published yet")).toBeVisible();
  await expect(author.api.get(`/templates/${id}`)).rejects.toMatchObject({
    status: 404,
  });
});

test("a free user reports a template", async ({
  account,
  createAccount,
  openDevice,
}) => {
  const { title } = await publishCard(
    await createAccount({ plan: "premium" }),
    { procedure: "Gastrectomy" },
  );
  const page = await openDevice(account);
  await openTemplate(page, title);

  await clickButton(page, "Report template");
  await page.getByRole("radio", { name: "Names a person" }).click();
  await clickButton(page, "Send report");

  await expect(page.getByText("Report sent. Thank you.")).toBeVisible();
});
