import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { runExpoExport } from "../../scripts/expoExport";
import { REPOSITORY_ROOT } from "../../scripts/repositoryRoot";

export const WEB_EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, "dev/dist");

const SOURCE_HASH_PATH = path.join(WEB_EXPORT_DIRECTORY, "source-hash.txt");
const SOURCE_DIRECTORIES = ["assets", "client", "dev", "test/fakes"];
const CONFIG_FILES = ["app.json", "babel.config.js", "package-lock.json"];
const UNBUNDLED_NAME_PATTERN = /^(\.|__|dist$|node_modules$)|\.py$/;

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !UNBUNDLED_NAME_PATTERN.test(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listSourceFiles(entryPath) : [entryPath];
    });
}

function computeSourceHash(): string {
  const resolvePath = (name: string) => path.join(REPOSITORY_ROOT, name);
  const filePaths = [
    ...CONFIG_FILES.map(resolvePath),
    ...SOURCE_DIRECTORIES.map(resolvePath).flatMap(listSourceFiles),
  ];
  const hash = createHash("sha256");
  for (const filePath of filePaths) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest("hex");
}

/** Makes a production web export of `dev/`, unless the last one has the same sources. */
export function updateWebExport(): void {
  const sourceHash = computeSourceHash();
  const isCurrent =
    existsSync(SOURCE_HASH_PATH) &&
    readFileSync(SOURCE_HASH_PATH, "utf8") === sourceHash;
  if (isCurrent) return;

  console.log("Exporting the web build");
  runExpoExport("dev", ["--platform", "web"]);
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}
