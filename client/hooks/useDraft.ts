import { useEffect, useRef, useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import type { ZodType } from "zod";

import { runAndReportError, showErrorToast } from "@/stores/overlayStore";
import {
  isUserValueAbsent,
  readUserValue,
  removeUserValue,
  writeUserValue,
} from "@/stores/userValues";

import { useAppStateChange } from "./useAppStateChange";

const AUTOSAVE_DELAY_MS = 400;
const AUTOSAVE_OPTIONS = { maxWait: 2000 };

/** Returns the draft stored under `name`: undefined while it loads, null when there is none. */
export function useStoredDraft<Draft>(
  name: string,
  schema: ZodType<Draft>,
): Draft | null | undefined {
  const [draft, setDraft] = useState<Draft | null | undefined>(() =>
    isUserValueAbsent(name) ? null : undefined,
  );

  useEffect(() => {
    if (draft !== undefined) return;
    readUserValue(name, schema).then(setDraft, (error: unknown) => {
      showErrorToast(error);
      setDraft(null);
    });
  }, [draft, name, schema]);

  return draft;
}

interface DraftAutosave {
  /** Stores `draft` after a pause in typing, or at once when the app leaves the foreground. */
  saveDraft: (draft: unknown) => void;
  /** Removes the draft and ignores later calls of `saveDraft`, which would bring it back. */
  clearDraft: () => Promise<void>;
}

export function useDraftAutosave(name: string): DraftAutosave {
  const isClearedRef = useRef(false);
  const saveDraft = useDebouncedCallback(
    (draft: unknown) => {
      if (!isClearedRef.current)
        runAndReportError(() => writeUserValue(name, draft));
    },
    AUTOSAVE_DELAY_MS,
    AUTOSAVE_OPTIONS,
  );

  useAppStateChange((isForeground) => {
    if (!isForeground) saveDraft.flush();
  });

  function clearDraft(): Promise<void> {
    isClearedRef.current = true;
    return removeUserValue(name);
  }

  return { saveDraft, clearDraft };
}
