import { useEffect, useRef, useState } from "react";

import { type Checkpoint, createCheckpoint } from "@/lib/checkpoint";
import { getErrorMessage } from "@/stores/errorMessages";

export interface TaskProgress {
  label: string;
  fraction: number;
  canCancel: boolean;
}

export interface LongTask {
  /** Null while no task runs. */
  progress: TaskProgress | null;
  /** Why the last task failed. */
  errorMessage: string | null;
  start: (
    description: Omit<TaskProgress, "fraction">,
    task: (checkpoint: Checkpoint) => Promise<void>,
  ) => void;
  /** Stops the running task at its next checkpoint, and clears the error. */
  reset: () => void;
}

/** Runs one task at a time and tracks its progress. Unmounting aborts it. */
export function useLongTask(): LongTask {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const start: LongTask["start"] = (description, task) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) =>
      setProgress({ ...description, fraction });
    controllerRef.current = controller;
    setErrorMessage(null);
    onProgress(0);
    task(createCheckpoint({ onProgress, signal }))
      .finally(() => {
        controllerRef.current = null;
        setProgress(null);
      })
      .catch((error: unknown) => {
        if (!signal.aborted) setErrorMessage(getErrorMessage(error));
      });
  };

  function reset(): void {
    controllerRef.current?.abort();
    setErrorMessage(null);
  }

  return { progress, errorMessage, start, reset };
}
