import type {
  Dictation,
  DictationErrorReason,
  DictationListener,
  DictationOptions,
} from "@/services/dictation/types";

/** A `Dictation` whose caller supplies the speech and the failures. */
export interface ScriptedDictation extends Dictation {
  /** The options of the current session, or null when nothing listens. */
  getSessionOptions(): DictationOptions | null;
  emitInterimText(text: string): void;
  emitPhrase(text: string): void;
  emitError(reason: DictationErrorReason): void;
  /** Makes each later `start` fail with `reason`. Null lets it succeed again. */
  setStartError(reason: DictationErrorReason | null): void;
}

export function createScriptedDictation(): ScriptedDictation {
  let session: {
    listener: DictationListener;
    options: DictationOptions;
  } | null = null;
  let interimText = "";
  let startError: DictationErrorReason | null = null;

  function emitText(text: string, isFinal: boolean): void {
    interimText = isFinal || !session ? "" : text;
    session?.listener({ type: "text", text, isFinal });
  }

  function endSession(errorReason: DictationErrorReason | null): void {
    if (interimText !== "") emitText(interimText, true);
    const listener = session?.listener;
    session = null;
    listener?.({ type: "end", errorReason });
  }

  return {
    start(listener, options) {
      endSession(null);
      session = { listener, options };
      if (startError) endSession(startError);
      else listener({ type: "start" });
    },
    stop: () => endSession(null),
    async downloadModel() {
      startError = null;
    },
    getSessionOptions: () => session?.options ?? null,
    emitInterimText: (text) => emitText(text, false),
    emitPhrase(text) {
      emitText(text, true);
      if (!session?.options.isContinuous) endSession(null);
    },
    emitError: endSession,
    setStartError(reason) {
      startError = reason;
    },
  };
}

/** Recognizes `text` once in each session. */
export function createFixedTextDictation(text: string): Dictation {
  const dictation = createScriptedDictation();
  return {
    ...dictation,
    start(listener, options) {
      dictation.start(listener, options);
      dictation.emitPhrase(text);
      dictation.stop();
    },
  };
}

export function createPermissionDeniedDictation(): Dictation {
  const dictation = createScriptedDictation();
  dictation.setStartError("permission-denied");
  return dictation;
}
