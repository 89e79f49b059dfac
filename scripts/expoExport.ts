import { execFileSync } from "node:child_process";
import path from "node:path";

import { REPOSITORY_ROOT } from "./repositoryRoot";

/** Runs `expo export` without network access. Its output is shown only on failure. */
export function runExpoExport(
  projectDirectory: string,
  exportArguments: string[],
): void {
  execFileSync("npx", ["expo", "export", ...exportArguments], {
    cwd: path.join(REPOSITORY_ROOT, projectDirectory),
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
