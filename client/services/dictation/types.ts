export type DictationErrorReason =
  | "permission-denied"
  /** The device cannot recognize its language without a network service. */
  | "unsupported"
  /** Android has not downloaded the offline model. See `Dictation.downloadModel`. */
  | "model-missing"
  | "no-speech"
  | "interrupted"
  | "failed";

export type DictationEvent =
  | { type: "start" }
  /** Interim text replaces the previous interim text. Each final text is a new phrase. */
  | { type: "text"; text: string; isFinal: boolean }
  /** The last event of every session. */
  | { type: "end"; errorReason: DictationErrorReason | null };

export type DictationListener = (event: DictationEvent) => void;

export interface DictationOptions {
  /** When false, the session ends after its first phrase. */
  isContinuous: boolean;
  /** Terms that the recognizer should favor. */
  contextualStrings: readonly string[];
}

/** Speech recognition that runs on the device or not at all. */
export interface Dictation {
  /** Ends the current session, if any, and starts one that reports to `listener`. */
  start(listener: DictationListener, options: DictationOptions): void;
  /** Ends the current session. A phrase in progress is reported as final first. */
  stop(): void;
  /** Asks the system to download the offline model of the device's language. */
  downloadModel(): Promise<void>;
}
