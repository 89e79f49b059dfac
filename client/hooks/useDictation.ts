import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef, useState } from "react";

import speechTerms from "@/data/supply-library/speech-terms.json";
import type {
  DictationErrorReason,
  DictationEvent,
  DictationListener,
} from "@/services/dictation/types";

import { useIsSheetHidden } from "./useIsSheetHidden";
import { useServices } from "./useServices";

const DEFAULT_SILENCE_TIMEOUT_MS = 8000;

interface UseDictationOptions {
  onPhrase: (phrase: string) => void;
  isContinuous?: boolean;
  silenceTimeoutMs?: number;
}

interface DictationState {
  status: "idle" | "starting" | "listening";
  interimText: string;
  phraseCount: number;
  errorReason: DictationErrorReason | null;
}

export interface DictationControls extends DictationState {
  startListening: () => void;
  stopListening: () => void;
  dismissError: () => void;
}

const IDLE_STATE: DictationState = {
  status: "idle",
  interimText: "",
  phraseCount: 0,
  errorReason: null,
};

/** The listener of the newest session. An older one must not stop it. */
let newestListener: DictationListener | null = null;

function reduceEvent(
  state: DictationState,
  event: DictationEvent,
): DictationState {
  switch (event.type) {
    case "start":
      return { ...state, status: "listening" };
    case "text":
      return event.isFinal
        ? {
            ...state,
            interimText: "",
            phraseCount: state.phraseCount + 1,
            errorReason: null,
          }
        : { ...state, interimText: event.text };
    case "end":
      return {
        ...IDLE_STATE,
        errorReason: event.errorReason ?? state.errorReason,
      };
  }
}

/** Runs dictation for one control. It stops on silence, and when its screen or sheet is left. */
export function useDictation({
  onPhrase,
  isContinuous = false,
  silenceTimeoutMs = DEFAULT_SILENCE_TIMEOUT_MS,
}: UseDictationOptions): DictationControls {
  const { appState, dictation } = useServices();
  // Undefined inside a sheet.
  const navigation = use(NavigationContext);
  const [state, setState] = useState(IDLE_STATE);
  const listenerRef = useRef<DictationListener>(null);
  const isActive = !useIsSheetHidden() && state.status !== "idle";

  function stopListening(): void {
    if (listenerRef.current && listenerRef.current === newestListener)
      dictation.stop();
  }

  const stopWithError = useEffectEvent(
    (errorReason: DictationErrorReason | null) => {
      if (errorReason) setState((current) => ({ ...current, errorReason }));
      stopListening();
    },
  );

  const handleEvent = useEffectEvent((event: DictationEvent) => {
    setState((current) => reduceEvent(current, event));
    if (event.type === "text" && event.isFinal) onPhrase(event.text);
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const listener: DictationListener = (event) => {
      if (listenerRef.current === listener) handleEvent(event);
    };
    listenerRef.current = listener;
    newestListener = listener;
    dictation.start(listener, { isContinuous, contextualStrings: speechTerms });

    const removeBlurListener = navigation?.addListener("blur", () =>
      stopWithError(null),
    );
    return () => {
      removeBlurListener?.();
      listenerRef.current = null;
      if (newestListener === listener) dictation.stop();
    };
  }, [dictation, navigation, isActive, isContinuous]);

  // A permission dialog can background the app, so neither rule applies before listening starts.
  useEffect(() => {
    if (state.status !== "listening") return undefined;
    const timer = setTimeout(
      () => stopWithError(state.phraseCount === 0 ? "no-speech" : null),
      silenceTimeoutMs,
    );
    const unsubscribe = appState.subscribe((isForeground) => {
      if (!isForeground) stopWithError("interrupted");
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [
    appState,
    state.status,
    state.interimText,
    state.phraseCount,
    silenceTimeoutMs,
  ]);

  return {
    ...state,
    startListening: () => setState({ ...IDLE_STATE, status: "starting" }),
    stopListening,
    dismissError: () =>
      setState((current) =>
        current.errorReason ? { ...current, errorReason: null } : current,
      ),
  };
}
