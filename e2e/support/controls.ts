import type { Locator, Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

/** Ignores the same text on the screens under the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
