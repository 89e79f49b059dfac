import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { promisify } from "node:util";

import { REPOSITORY_ROOT } from "../../scripts/repositoryRoot";

const POLL_INTERVAL_MS = 20;
const PSQL_OPTIONS = ["--no-psqlrc", "--quiet", "--tuples-only", "--set=ON_ERROR_STOP=1"];

const runProgram = promisify(execFile);

export async function runSql(databaseUrl: string, sql: string): Promise<string> {
  const { stdout } = await runProgram("psql", [...PSQL_OPTIONS, "--command", sql, databaseUrl]);
  return stdout.trim();
}

/** Blocks writes to the row of `cardId` until the returned function is called. */
export async function lockCardRow(databaseUrl: string, cardId: string): Promise<() => void> {
  const session = spawn("psql", [...PSQL_OPTIONS, `--set=card_id=${cardId}`, databaseUrl]);
  session.stdin.write("BEGIN; SELECT id FROM cards WHERE id = :'card_id' FOR UPDATE;\n");
  await once(session.stdout, "data");
  return () => session.stdin.end("COMMIT;\n");
}

export async function waitForBlockedTransaction(databaseUrl: string): Promise<void> {
  const query = "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  while ((await runSql(databaseUrl, query)) === "") await delay(POLL_INTERVAL_MS);
}

export async function createBackup(databaseUrl: string, dumpPath: string): Promise<void> {
  await runProgram("pg_dump", ["--format=custom", `--file=${dumpPath}`, databaseUrl]);
}

/** Follows the operator's procedure: `pg_restore`, then `flask sync reset-epoch`. */
export async function restoreBackup(databaseUrl: string, dumpPath: string): Promise<void> {
  await runProgram("pg_restore", ["--clean", "--single-transaction", `--dbname=${databaseUrl}`, dumpPath]);
  await runProgram("uv", ["run", "--project", "server", "flask", "--app", "scrubset", "sync", "reset-epoch"], {
    cwd: REPOSITORY_ROOT,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      // The application factory requires these, although the command uses none of them.
      JWT_SECRET_KEY: "x".repeat(32),
      MAIL_SERVER: "127.0.0.1",
      MAIL_DEFAULT_SENDER: "sign-in@example.com",
      CELERY_TASK_ALWAYS_EAGER: "true",
    },
  });
}
