import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

import { REPOSITORY_ROOT } from "../../scripts/repositoryRoot";

const READY_LINE_PATTERN = /API listening on (\S+)/;

export interface DevServer {
  url: string;
  /** Stops the server, which drops its database. */
  stop(): Promise<void>;
}

/** Starts the development API on a free loopback port and a throwaway database. */
export async function startDevServer(): Promise<DevServer> {
  const command = ["python", "-m", "dev.server"];
  const options = ["--port", "0", "--throwaway-database"];
  const child = spawn(
    "uv",
    ["run", "--project", "server", ...command, ...options],
    { cwd: REPOSITORY_ROOT, stdio: ["ignore", "pipe", "inherit"] },
  );
  const url = await waitForUrl(child, child.stdout);
  return { url, stop: () => stopProcess(child) };
}

function waitForUrl(child: ChildProcess, stdout: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface({ input: stdout }).on("line", (line) => {
      const url = READY_LINE_PATTERN.exec(line)?.[1];
      if (url) resolve(url);
    });
    child.once("error", reject);
    child.once("exit", (exitCode) =>
      reject(new Error(`dev.server exited with code ${exitCode} at start-up`)),
    );
  });
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill("SIGTERM")) await once(child, "exit");
}
