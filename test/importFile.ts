import { randomUUID } from "node:crypto";

import type { CardContent } from "@/lib/cards/cardSchema";
import { createCheckpoint } from "@/lib/checkpoint";
import { type ColumnLayout, detectLayouts } from "@/lib/import/columnLayouts";
import { createImportDefaults } from "@/lib/import/importDefaults";
import {
  buildImportPreview,
  type ImportOptions,
} from "@/lib/import/importPreview";
import { readImportFile } from "@/lib/import/readImportSource";

/** A string is a CSV file, and bytes are a workbook, unless `name` says otherwise. */
type FileContent = string | Uint8Array;

export function readSheets(
  content: FileContent,
  name = typeof content === "string" ? "cards.csv" : "cards.xlsx",
) {
  const bytes = new Uint8Array(Buffer.from(content));
  const file = {
    name,
    byteCount: bytes.length,
    readBytes: () => Promise.resolve(bytes),
  };
  return readImportFile(file, createCheckpoint());
}

export async function readLayouts(content: FileContent) {
  return detectLayouts(await readSheets(content), createCheckpoint());
}

export function removeIds({ items, steps, ...fields }: CardContent) {
  return {
    ...fields,
    items: items.map((item) => ({ ...item, id: undefined })),
    steps: steps.map((step) => ({ ...step, id: undefined })),
  };
}

/** Returns the preview, and its cards' `contents` without ids. */
export async function previewLayouts(
  layouts: ColumnLayout[],
  options: Partial<ImportOptions> = {},
) {
  const preview = await buildImportPreview(
    layouts,
    {
      defaults: createImportDefaults("cards.csv"),
      shouldRestoreSizes: false,
      existingCards: [],
      createId: randomUUID,
      ...options,
    },
    createCheckpoint(),
  );
  const contents = preview.cards.map((card) => removeIds(card.content));
  return { ...preview, contents };
}

/** Previews a file with the detected mapping. */
export async function previewFile(
  content: FileContent,
  options?: Partial<ImportOptions>,
) {
  return previewLayouts(await readLayouts(content), options);
}

/** Returns the card that `lines` give below a line that names the procedure. */
export async function previewCard(...lines: string[]) {
  const csv = ["Procedure: Hernia", ...lines].join("\n");
  return (await previewFile(csv)).contents[0];
}
