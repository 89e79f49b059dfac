import { existsSync } from "node:fs";
import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";

import { VIEWPORTS } from "./viewports";

// The headless shell comes first: it opens a page in half the time.
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) =>
      directories.map((directory) => path.join(directory, command)),
    ).find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  }
  return executablePath;
}

/** The settings that the browser tests and the benchmarks share. */
export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, "globalSetup.ts"),
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    viewport: VIEWPORTS.phone,
    colorScheme: "dark",
    locale: "en-US",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-background-networking", "--disable-gpu"],
    },
  },
};
