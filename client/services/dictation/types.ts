export type DictationEvent =
  | { type: "text"; text: string; isFinal: boolean }
  | { type: "error"; reason: "permission-denied" | "unsupported" }
  | { type: "end" };

export interface Dictation {
  start(): Promise<void>;
  stop(): void;
  subscribe(listener: (event: DictationEvent) => void): () => void;
}
