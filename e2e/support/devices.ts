import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";

import { readSignInCode } from "@test/server/accounts";

/** Set by `globalSetup.ts`. */
export const API_URL = process.env.TEST_API_URL ?? "";
const APP_URL = process.env.TEST_APP_URL ?? "";

// Chromium logs these for every failed request, including those that a test provokes.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection)/;

export interface DeviceOptions extends BrowserContextOptions {
  /** The device's time at launch. The clock keeps running. */
  now?: Date;
  /** Initial `localStorage` entries, which configure the stand-ins in `dev/`. */
  localStorage?: Record<string, string>;
}

/** Creates a browser context, which has its own storage as a phone does. */
export async function createDeviceContext(
  browser: Browser,
  { now, localStorage, ...contextOptions }: DeviceOptions = {},
): Promise<BrowserContext> {
  const entries = Object.entries({
    "scrubset.dev.apiUrl": API_URL,
    ...localStorage,
  }).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    baseURL: APP_URL,
    storageState: {
      cookies: [],
      origins: [{ origin: APP_URL, localStorage: entries }],
    },
    ...contextOptions,
  });
  if (now) await context.clock.install({ time: now });
  return context;
}

/** Appends the uncaught exceptions and console errors of `context` to `errors`. */
export function collectPageErrors(
  context: BrowserContext,
  errors: string[],
): void {
  context.on("weberror", (webError) => {
    const error = webError.error();
    errors.push(error.stack || error.message);
  });
  context.on("console", (message) => {
    const text = message.text();
    if (message.type() === "error" && !NETWORK_ERROR_PATTERN.test(text)) {
      errors.push(text);
    }
  });
}

/** Goes from the sign-in screen to the Cards tab. */
export async function signInOnDevice(page: Page, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
  const codeField = page.getByRole("textbox", { name: "Sign-in code" });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(API_URL, email));
  await page.getByRole("button", { name: "I understand" }).click();
  await expect(
    page.getByRole("heading", { name: "Cards", exact: true }),
  ).toBeVisible();
}

export async function openTab(
  page: Page,
  name: "Cards" | "Schedule" | "Library" | "Account",
): Promise<void> {
  await page.getByRole("tab", { name }).click();
}
