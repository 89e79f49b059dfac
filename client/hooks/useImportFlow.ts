import { useState } from "react";

import type { Checkpoint } from "@/lib/checkpoint";
import { type CardSelection, selectNewCards } from "@/lib/import/cardSelection";
import { type ColumnLayout, detectLayouts } from "@/lib/import/columnLayouts";
import {
  createImportDefaults,
  type ImportDefaults,
} from "@/lib/import/importDefaults";
import {
  hasMissingValues,
  type ImportPreview,
  type PreviewCard,
} from "@/lib/import/importPreview";
import type { Sheet } from "@/lib/spreadsheet/sheet";
import { previewImport, saveImportedCards } from "@/stores/importActions";

import {
  type LongTask,
  type TaskDescription,
  useLongTask,
} from "./useLongTask";
import { useServices } from "./useServices";

const READ_TASK = { label: "Reading rows", canCancel: true };
const CHECK_TASK = { label: "Checking rows", canCancel: true };
const SAVE_TASK = { label: "Saving cards", canCancel: false };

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
  selection: CardSelection;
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

  function runStep(
    description: TaskDescription,
    getNextState: (checkpoint: Checkpoint) => Promise<ImportState>,
  ): void {
    task.startTask(description, async (checkpoint) => {
      setState(await getNextState(checkpoint));
    });
  }

  function saveCards(cards: readonly PreviewCard[]): void {
    runStep(SAVE_TASK, async (checkpoint) => {
      await saveImportedCards(cards, checkpoint);
      haptics.playSuccess();
      return { step: "done", cardCount: cards.length };
    });
  }

  function goBack(): void {
    if (task.progress?.canCancel === false) return;
    if (!task.progress) setState(getPreviousState);
    task.resetTask();
  }

  return {
    state,
    task,
    readSource: (source) =>
      runStep(READ_TASK, (checkpoint) => readColumns(source, checkpoint)),
    updateSettings: (changes) =>
      setState((current) => mergeSettings(current, changes)),
    applySettings: (settings) =>
      runStep(CHECK_TASK, (checkpoint) =>
        checkRows(state.step, settings, checkpoint),
      ),
    saveCards,
    goBack,
  };
}

async function readColumns(
  { name, read }: ImportSource,
  checkpoint: Checkpoint,
): Promise<ImportState> {
  const sheets = await read(checkpoint);
  return {
    step: "columns",
    settings: {
      sourceName: name,
      layouts: await detectLayouts(sheets, () => checkpoint(1)),
      defaults: createImportDefaults(name),
      shouldRestoreSizes: false,
      selection: [],
    },
  };
}

async function checkRows(
  currentStep: ImportState["step"],
  settings: ImportSettings,
  checkpoint: Checkpoint,
): Promise<ImportState> {
  const preview = await previewImport(settings.layouts, settings, checkpoint);
  const shouldAsk = currentStep === "columns" && hasMissingValues(preview);
  const selection =
    currentStep === "preview"
      ? settings.selection
      : selectNewCards(preview.cards);
  return {
    step: shouldAsk ? "details" : "preview",
    settings: { ...settings, selection },
    preview,
  };
}

function mergeSettings(
  state: ImportState,
  changes: Partial<ImportSettings>,
): ImportState {
  if (!("settings" in state)) return state;
  return { ...state, settings: { ...state.settings, ...changes } };
}

function getPreviousState(state: ImportState): ImportState {
  if (!("preview" in state)) return { step: "source" };
  return state.step === "preview" && hasMissingValues(state.preview)
    ? { ...state, step: "details" }
    : { step: "columns", settings: state.settings };
}
