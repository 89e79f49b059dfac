import { execFileSync } from "node:child_process";

import { REPOSITORY_ROOT } from "./repositoryRoot";

/** Runs `expo export` without network access. Its output is shown only on failure. */
export function runExpoExport(exportArguments: string[]): void {
  execFileSync("npx", ["expo", "export", ...exportArguments], {
    cwd: REPOSITORY_ROOT,
    encoding: "utf8",
    stdio: "pipe",
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}
