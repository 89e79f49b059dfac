/** Exports the iOS and Android bundles, prints their sizes, and fails on development code. */
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { z } from "zod";

import { runExpoExport } from "./expoExport";

const PLATFORMS = ["ios", "android"] as const;
const ENTRY_SOURCE = "/client/index.ts";
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(bench|dev|e2e|scripts|test|node_modules\/react-native-web)\/|^\/client\/.*__tests__/;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({
      bundle: z.string(),
      assets: z.array(z.object({ path: z.string() })),
    }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function checkBundle(
  outputDirectory: string,
  platform: (typeof PLATFORMS)[number],
): void {
  const readOutput = (name: string) =>
    readFileSync(path.join(outputDirectory, name));
  const readJson = (name: string): unknown =>
    JSON.parse(readOutput(name).toString());

  const { bundle, assets } = metadataSchema.parse(readJson("metadata.json"))
    .fileMetadata[platform];
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  // Guards the pattern above against a change in how Metro writes paths.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(", ")}`,
    );
  }

  const code = readOutput(bundle);
  const assetByteCount = assets.reduce(
    (total, asset) => total + readOutput(asset.path).length,
    0,
  );
  console.log(
    `${platform}: ${formatMegabytes(code.length)} of minified JavaScript`,
    `(${formatMegabytes(gzipSync(code).length)} gzipped, ${sources.length} modules),`,
    `${formatMegabytes(assetByteCount)} of assets`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "scrubset-export-"));
try {
  runExpoExport(".", [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    // The Hermes compiler has no build for Linux on Arm.
    "--no-bytecode",
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ]);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
