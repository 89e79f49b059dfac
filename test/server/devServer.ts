import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";

import { REPOSITORY_ROOT } from "../../scripts/repositoryRoot";

const STARTUP_OUTPUT_PATTERN = /Using database (\S+).*API listening on (\S+)\s/s;

export interface DevServer {
  url: string;
  databaseUrl: string;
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
  const [, databaseName, url] = await waitForStartupOutput(child);
  const databaseUrl = new URL(process.env.DATABASE_URL || "postgresql://localhost");
  databaseUrl.pathname = databaseName;
  return { url, databaseUrl: databaseUrl.href, stop: () => stopProcess(child) };
}

function waitForStartupOutput(child: ChildProcess): Promise<RegExpExecArray> {
  return new Promise((resolve, reject) => {
    let output = "";
    child.stdout?.on("data", (chunk) => {
      output += chunk;
      const match = STARTUP_OUTPUT_PATTERN.exec(output);
      if (match) resolve(match);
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
