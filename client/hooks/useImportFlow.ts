import { useState } from "react";

import type { Checkpoint } from "@/lib/checkpoint";
import { type ColumnLayout, detectLayouts } from "@/lib/import/columnLayouts";
import {
  type ImportDefaults,
  INITIAL_IMPORT_DEFAULTS,
} from "@/lib/import/importDefaults";
import {
  hasMissingValues,
  type ImportPreview,
  type PreviewCard,
} from "@/lib/import/importPreview";
import type { Sheet } from "@/lib/spreadsheet/sheet";
import { previewImport, saveImportedCards } from "@/stores/importActions";

import { type LongTask, useLongTask } from "./useLongTask";
import { useServices } from "./useServices";

export interface ImportSource {
  name: string;
  read: (checkpoint: Checkpoint) => Promise<Sheet[]>;
}

/** The rows that were read, and the user's choices about them. */
export interface ImportSettings {
  sourceName: string;
  layouts: ColumnLayout[];
  defaults: ImportDefaults;
  shouldRestoreSizes: boolean;
}

type ImportState =
  | { step: "source" }
  | { step: "columns"; settings: ImportSettings }
  | {
      step: "details" | "preview";
      settings: ImportSettings;
      preview: ImportPreview;
    }
  | { step: "done"; cardCount: number };

export interface ImportFlow {
  state: ImportState;
  task: LongTask;
  readSource: (source: ImportSource) => void;
  updateSettings: (changes: Partial<ImportSettings>) => void;
  /** Goes to the preview, or from the columns to the details if some are missing. */
  applySettings: (settings: ImportSettings) => void;
  saveCards: (cards: readonly PreviewCard[]) => void;
  goBack: () => void;
}

/** The steps of an import. Only `saveCards` stores anything. */
export function useImportFlow(): ImportFlow {
  const { haptics } = useServices();
  const task = useLongTask();
  const [state, setState] = useState<ImportState>({ step: "source" });

  function readSource({ name, read }: ImportSource): void {
    task.start(
      { label: "Reading rows", canCancel: true },
      async (checkpoint) => {
        const layouts = await detectLayouts(await read(checkpoint), () =>
          checkpoint(1),
        );
        const settings = {
          sourceName: name,
          layouts,
          defaults: INITIAL_IMPORT_DEFAULTS,
          shouldRestoreSizes: false,
        };
        setState({ step: "columns", settings });
      },
    );
  }

  function updateSettings(changes: Partial<ImportSettings>): void {
    setState((current) =>
      "settings" in current
        ? { ...current, settings: { ...current.settings, ...changes } }
        : current,
    );
  }

  function applySettings(settings: ImportSettings): void {
    task.start(
      { label: "Checking rows", canCancel: true },
      async (checkpoint) => {
        const preview = await previewImport(
          settings.layouts,
          settings,
          checkpoint,
        );
        const shouldAsk = state.step === "columns" && hasMissingValues(preview);
        setState({
          step: shouldAsk ? "details" : "preview",
          settings,
          preview,
        });
      },
    );
  }

  function saveCards(cards: readonly PreviewCard[]): void {
    task.start(
      { label: "Saving cards", canCancel: false },
      async (checkpoint) => {
        await saveImportedCards(cards, checkpoint);
        haptics.playSuccess();
        setState({ step: "done", cardCount: cards.length });
      },
    );
  }

  function goBack(): void {
    if (task.progress?.canCancel === false) return;
    if (!task.progress) setState(getPreviousState);
    task.reset();
  }

  return {
    state,
    task,
    readSource,
    updateSettings,
    applySettings,
    saveCards,
    goBack,
  };
}

function getPreviousState(state: ImportState): ImportState {
  if (!("preview" in state)) return { step: "source" };
  return state.step === "preview" && hasMissingValues(state.preview)
    ? { ...state, step: "details" }
    : { step: "columns", settings: state.settings };
}
