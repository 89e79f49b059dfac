import { useEffect, useEffectEvent, useState } from "react";

import type { ItemAddition } from "@/lib/supply-library/itemAdditions";
import {
  type ChoicePrompt,
  parseVoiceCommand,
  type VoiceCommand,
} from "@/lib/supply-library/voiceCommands";

import { type DictationControls, useDictation } from "./useDictation";
import type { ItemAdditions } from "./useItemAdditions";
import { useScreenWakeLock } from "./useScreenWakeLock";
import { useServices } from "./useServices";

const SILENCE_TIMEOUT_MS = 90_000;

/** The outcome of the last phrase. */
export type HandsFreeOutcome =
  | { type: "added" | "removed"; addition: ItemAddition }
  | { type: "prompt"; prompt: ChoicePrompt }
  | { type: "refused"; message: string };

interface HandsFreeAdding {
  dictation: DictationControls;
  outcome: HandsFreeOutcome | null;
  /** The last phrase, if it was conversation. It leaves `outcome` unchanged. */
  ignoredPhrase: string | null;
  /** Newest first. */
  history: readonly ItemAddition[];
  /** Ambiguous phrases that the user spoke past. "Done" returns to each before it closes. */
  unansweredPrompts: readonly ChoicePrompt[];
  runCommand: (command: VoiceCommand) => void;
}

/** Listens from mount, and turns each phrase into a change of the card's items. */
export function useHandsFreeAdding(
  additions: ItemAdditions,
  onDone: () => void,
): HandsFreeAdding {
  const { haptics } = useServices();
  const [outcome, setOutcome] = useState<HandsFreeOutcome | null>(null);
  const [ignoredPhrase, setIgnoredPhrase] = useState<string | null>(null);
  const [history, setHistory] = useState<readonly ItemAddition[]>([]);
  const [unansweredPrompts, setUnansweredPrompts] = useState<ChoicePrompt[]>(
    [],
  );

  function showWarning(warning: HandsFreeOutcome): void {
    haptics.playWarning();
    setOutcome(warning);
  }

  function showPrompt(prompt: ChoicePrompt): void {
    setUnansweredPrompts((current) =>
      current.filter(({ phrase }) => phrase !== prompt.phrase),
    );
    showWarning({ type: "prompt", prompt });
  }

  function addItem(addition: ItemAddition): void {
    const limitMessage = additions.addItem(addition);
    if (limitMessage)
      return showWarning({ type: "refused", message: limitMessage });
    haptics.playSuccess();
    setHistory((current) => [addition, ...current]);
    setOutcome({ type: "added", addition });
  }

  function undoLastAddition(): void {
    const [addition, ...earlierAdditions] = history;
    if (!addition)
      return showWarning({ type: "refused", message: "Nothing to undo." });
    additions.subtractItem(addition);
    haptics.playSelection();
    setHistory(earlierAdditions);
    setOutcome({ type: "removed", addition });
  }

  function runCommand(command: VoiceCommand): void {
    setIgnoredPhrase(null);
    switch (command.type) {
      case "ignore":
        return setIgnoredPhrase(command.phrase);
      case "add":
        return addItem(command.addition);
      case "prompt":
        return showPrompt(command.prompt);
      case "undo":
        return undoLastAddition();
      case "skip":
        return setOutcome(null);
      case "done":
        return unansweredPrompts[0]
          ? showPrompt(unansweredPrompts[0])
          : onDone();
    }
  }

  function handlePhrase(phrase: string): void {
    const command = parseVoiceCommand(
      phrase,
      outcome?.type === "prompt" ? outcome.prompt : null,
    );
    const { unansweredPrompt } = command;
    if (unansweredPrompt)
      setUnansweredPrompts((current) => [...current, unansweredPrompt]);
    runCommand(command);
  }

  const dictation = useDictation({
    isContinuous: true,
    silenceTimeoutMs: SILENCE_TIMEOUT_MS,
    onPhrase: handlePhrase,
  });
  const startListening = useEffectEvent(dictation.startListening);

  useEffect(() => startListening(), []);
  useScreenWakeLock(dictation.status !== "idle");

  return {
    dictation,
    outcome,
    ignoredPhrase,
    history,
    unansweredPrompts,
    runCommand,
  };
}
