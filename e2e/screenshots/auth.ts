import { readSignInCode } from "@test/server/accounts";

import { capture } from "../support/capture";
import { clickButton, fillField, getVisibleText } from "../support/controls";
import { API_URL } from "../support/devices";
import { test } from "../support/fixtures";

const ALL_VARIANTS = { hasLargeTextVariant: true, hasTabletVariant: true };

test("first launch", async ({ account, openSignedOutDevice }) => {
  const page = await openSignedOutDevice();
  await getVisibleText(page, "Email me a code").waitFor();
  await capture(page, "sign-in", ALL_VARIANTS);

  await fillField(page, "Email", account.email);
  await clickButton(page, "Email me a code");
  await fillField(page, "Sign-in code", "00000000");
  await page.getByRole("alert").waitFor();
  await capture(page, "code-wrong");

  // The first pull never answers.
  await page.route("**/sync/pull*", () => {});
  await fillField(
    page,
    "Sign-in code",
    await readSignInCode(API_URL, account.email),
  );
  await getVisibleText(page, "I understand").waitFor();
  await capture(page, "notice", ALL_VARIANTS);

  await clickButton(page, "I understand");
  await getVisibleText(page, "Connecting…").waitFor();
  await capture(page, "first-sync");

  await page.context().setOffline(true);
  await getVisibleText(page, "Waiting for a connection").waitFor();
  await capture(page, "first-sync-offline");
});

test("expired session", async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await page.route(/sync\/pull|auth\/refresh/, (route) =>
    route.fulfill({
      status: 401,
      json: { error: { code: "invalid_token", message: "Session expired" } },
    }),
  );
  await page.reload();
  await getVisibleText(page, "Keep working offline").waitFor();
  await capture(page, "session-expired");
});
