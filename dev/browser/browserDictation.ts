import type { Dictation } from "@/services/dictation/types";
import {
  createScriptedDictation,
  type ScriptedDictation,
} from "@test/fakes/fakeDictation";

declare global {
  interface Window {
    dictation: ScriptedDictation;
  }
}

/**
 * A browser's recognizer sends audio to a hosted service, so the preview takes
 * its speech from the console or Playwright: `dictation.emitPhrase("15 blade")`.
 */
export function createBrowserDictation(): Dictation {
  window.dictation = createScriptedDictation();
  return window.dictation;
}
