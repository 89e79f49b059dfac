import { expect, type Page } from "@playwright/test";

import type { DictationErrorReason } from "@/services/dictation/types";

/** Waits until the app listens, then has the dictation stand-in recognize `text`. */
export async function speakText(
  page: Page,
  text: string,
  { isFinal = true } = {},
): Promise<void> {
  await expect(page.getByText("Listening…")).toBeVisible();
  await page.evaluate(
    ([method, spokenText]) => window.dictation[method](spokenText),
    [isFinal ? "emitPhrase" : "emitInterimText", text] as const,
  );
}

export function setDictationStartError(
  page: Page,
  reason: DictationErrorReason | null,
): Promise<void> {
  return page.evaluate(
    (startError) => window.dictation.setStartError(startError),
    reason,
  );
}
