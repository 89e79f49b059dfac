import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionResultEvent,
} from "expo-speech-recognition";

import type {
  DictationErrorReason,
  DictationListener,
  DictationOptions,
} from "./types";

/** Before iOS 18, a continuous task reports no final result until it is stopped. */
const PHRASE_TIMEOUT_MS = 1500;
/**
 * The `end` event can be missing: on Android after `stop` when no speech was heard, and on iOS
 * after the error of a recognizer that failed to initialize.
 */
const END_TIMEOUT_MS = 1000;

const ERROR_REASONS: Partial<
  Record<ExpoSpeechRecognitionErrorCode, DictationErrorReason>
> = {
  "not-allowed": "permission-denied",
  "service-not-allowed": "unsupported",
  "language-not-supported": "unsupported",
  "no-speech": "no-speech",
  "speech-timeout": "no-speech",
  interrupted: "interrupted",
  "audio-capture": "interrupted",
};

/** One run of the native recognizer, from `start` to its `end` event. */
export class RecognitionTask {
  private interimText = "";
  private lastFinalText = "";
  private errorReason: DictationErrorReason | null = null;
  private isEnding = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listener: DictationListener) {}

  /** Resolves when the recognizer has ended, to the reason of its error or null. */
  async recognizeSpeech(
    languageTag: string,
    options: DictationOptions,
  ): Promise<DictationErrorReason | null> {
    const recognizer = ExpoSpeechRecognitionModule;
    const subscriptions = [
      recognizer.addListener("start", () => this.listener({ type: "start" })),
      recognizer.addListener("result", (event) => this.handleResult(event)),
      recognizer.addListener("error", ({ error }) => this.handleError(error)),
    ];
    try {
      await new Promise((resolve) => {
        subscriptions.push(recognizer.addListener("end", resolve));
        recognizer.start({
          lang: languageTag,
          requiresOnDeviceRecognition: true,
          continuous: options.isContinuous,
          contextualStrings: [...options.contextualStrings],
          interimResults: true,
          maxAlternatives: 1,
          // Android would replace some anatomical terms with asterisks.
          androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
        });
      });
    } finally {
      clearTimeout(this.timer);
      subscriptions.forEach((subscription) => subscription.remove());
    }
    this.reportText(this.interimText, true);
    return this.errorReason;
  }

  stopRecognition(): void {
    if (this.isEnding) return;
    this.startEndTimeout();
    ExpoSpeechRecognitionModule.stop();
  }

  private handleError(code: ExpoSpeechRecognitionErrorCode): void {
    if (this.isEnding) return;
    this.errorReason = ERROR_REASONS[code] ?? "failed";
    this.startEndTimeout();
  }

  private startEndTimeout(): void {
    this.isEnding = true;
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => ExpoSpeechRecognitionModule.abort(),
      END_TIMEOUT_MS,
    );
  }

  private handleResult(event: ExpoSpeechRecognitionResultEvent): void {
    const text = event.results[0]?.transcript.trim() || this.interimText;
    // iOS 18 marks a result as final at a pause, and sends the task's own final result on `stop`.
    const isRepeated =
      this.isEnding && this.interimText === "" && text === this.lastFinalText;
    if (isRepeated) return;

    if (!this.isEnding) {
      clearTimeout(this.timer);
      if (!event.isFinal) {
        this.timer = setTimeout(
          () => this.stopRecognition(),
          PHRASE_TIMEOUT_MS,
        );
      }
    }
    this.reportText(text, event.isFinal);
  }

  private reportText(text: string, isFinal: boolean): void {
    this.interimText = isFinal ? "" : text;
    if (isFinal) this.lastFinalText = text;
    if (text !== "") this.listener({ type: "text", text, isFinal });
  }
}
