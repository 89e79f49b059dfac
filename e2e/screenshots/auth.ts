import { readSignInCode } from "@test/server/accounts";

import { captureScreen } from "../support/captureScreen";
import { clickButton, fillField, getVisibleText } from "../support/controls";
import { API_URL } from "../support/devices";
import { test } from "../support/fixtures";

test("first launch", async ({ account, openSignedOutDevice }) => {
  const page = await openSignedOutDevice();
  await getVisibleText(page, "Email me a code").waitFor();
  await captureScreen(page, "sign-in");
  await clickButton(page, "Email me a code");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "sign-in-error");

  await fillField(page, "Email", account.email);
  await clickButton(page, "Email me a code");
  await getVisibleText(page, "Check your email").waitFor();
  await captureScreen(page, "code");
  await fillField(page, "Sign-in code", "00000000");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "code-wrong");

  // The first pull gets no response.
  await page.route("**/sync/pull*", () => {});
  await fillField(
    page,
    "Sign-in code",
    await readSignInCode(API_URL, account.email),
  );
  await getVisibleText(page, "I understand").waitFor();
  await captureScreen(page, "notice");

  await clickButton(page, "I understand");
  await getVisibleText(page, "Connecting…").waitFor();
  await captureScreen(page, "first-sync");

  await page.context().setOffline(true);
  await getVisibleText(page, "Waiting for a connection").waitFor();
  await captureScreen(page, "first-sync-offline");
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
  await captureScreen(page, "session-expired");
});
