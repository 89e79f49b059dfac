import {
  type BrowserContext,
  expect,
  type Page,
  test as baseTest,
} from "@playwright/test";

import {
  type AccountOptions,
  createAccount,
  type TestAccount,
} from "@test/server/accounts";

import {
  API_URL,
  collectPageErrors,
  createDeviceContext,
  type DeviceOptions,
  signInOnDevice,
} from "./devices";

interface Fixtures {
  /** A new, empty account on the free plan. */
  account: TestAccount;
  createAccount(options?: AccountOptions): Promise<TestAccount>;
  /** Opens a fresh install. The test fails if the page throws or logs an error. */
  openSignedOutDevice(options?: DeviceOptions): Promise<Page>;
  /** Opens a fresh install and signs in. Each call is another device. */
  openDevice(account: TestAccount, options?: DeviceOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  createAccount: ({}, use) => use((options) => createAccount(API_URL, options)),

  account: async ({ createAccount }, use) => use(await createAccount()),

  openSignedOutDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (options) => {
      const context = await createDeviceContext(browser, options);
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      const page = await context.newPage();
      await page.goto("/");
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, "page errors").toEqual([]);
  },

  openDevice: ({ openSignedOutDevice }, use) =>
    use(async (account, options) => {
      const page = await openSignedOutDevice(options);
      await signInOnDevice(page, account.email);
      return page;
    }),
});

export { expect };
