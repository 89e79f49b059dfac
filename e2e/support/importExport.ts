import { readFile, writeFile } from "node:fs/promises";

import { type Page, test } from "@playwright/test";

import { clickButton } from "./controls";

export async function openImportExport(page: Page): Promise<void> {
  await clickButton(page, "Manage cards");
  await clickButton(page, "Import and export");
}

export async function openImport(page: Page): Promise<void> {
  await openImportExport(page);
  await clickButton(page, /^Import cards/);
}

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const filePath = test.info().outputPath(name);
  await writeFile(filePath, content);
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    clickButton(page, /^Choose a file/),
  ]);
  await fileChooser.setFiles(filePath);
}

/** Returns the text of the file that clicking the button named `name` downloads. */
export async function downloadCsv(
  page: Page,
  name: string | RegExp,
): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    clickButton(page, name),
  ]);
  return readFile(await download.path(), "utf8");
}
