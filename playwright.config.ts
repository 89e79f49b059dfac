import { defineConfig } from "@playwright/test";

import { baseConfig } from "./e2e/support/baseConfig";

export default defineConfig(baseConfig, {
  fullyParallel: true,
  timeout: 120_000,
  reporter: "list",
  use: { reducedMotion: "reduce", screenshot: "only-on-failure" },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    // `captureScreen` audits the screen in one project and saves screenshots in the other.
    { name: "accessibility", testDir: "e2e/screenshots", testMatch: "*.ts" },
    { name: "screenshots", testDir: "e2e/screenshots", testMatch: "*.ts" },
  ],
});
