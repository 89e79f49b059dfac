import type { Locator } from "@playwright/test";

import { buildCard } from "@test/factories/cards";
import { buildCase } from "@test/factories/cases";
import { pushRecords } from "@test/server/records";

import { chooseCardAction, openCard } from "./support/cards";
import {
  buildCaseDayOptions,
  openCase,
  recordMilestone,
} from "./support/cases";
import { clickButton, getButton } from "./support/controls";
import { expect, test as baseTest } from "./support/fixtures";
import { VIEWPORTS } from "./support/viewports";

/** `page` is a 320×568 phone with two cards, and a case whose card has an alert. */
const test = baseTest.extend({
  page: async ({ account, openDevice }, use) => {
    const card = buildCard({ alertText: "Latex-free" });
    await pushRecords(account, {
      cards: [card, buildCard({ procedure: "Appendectomy" })],
      cases: [buildCase({ cardId: card.id, surgeonName: "Dr. Rivera" })],
    });
    await use(
      await openDevice(account, {
        ...buildCaseDayOptions("08:00"),
        viewport: VIEWPORTS.smallPhone,
      }),
    );
  },
});

async function expectVerticalOrder(upper: Locator, lower: Locator) {
  await expect(async () => {
    const upperBox = await upper.boundingBox();
    const lowerBox = await lower.boundingBox();
    expect(upperBox.y + upperBox.height).toBeLessThanOrEqual(lowerBox.y);
  }).toPass({ timeout: 15_000 });
}

test("a milestone's toast covers no milestone button", async ({ page }) => {
  await openCase(page, "cholecystectomy");

  await recordMilestone(page, "Closure");

  await expectVerticalOrder(
    getButton(page, /^Patient out/),
    page.getByRole("status"),
  );
});

test("Complete case is in view, under the toast, after Patient out", async ({
  page,
}) => {
  await openCase(page, "cholecystectomy");

  await recordMilestone(page, "Patient out");

  const completeButton = getButton(page, "Complete case");
  await expect(completeButton).toBeInViewport({ ratio: 1 });
  await expectVerticalOrder(page.getByRole("status"), completeButton);
});

test("a toast on a tab is between the add button and the tab bar", async ({
  page,
}) => {
  await openCard(page, "Appendectomy");

  await chooseCardAction(page, "Delete");
  await clickButton(page, "Delete card");

  const toast = page.getByRole("status");
  await expectVerticalOrder(getButton(page, "New card"), toast);
  await expectVerticalOrder(toast, page.getByRole("tablist"));
});
