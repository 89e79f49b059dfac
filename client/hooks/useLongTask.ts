import { useEffect, useRef, useState } from "react";

import { type Checkpoint, createCheckpoint } from "@/lib/checkpoint";
import { getErrorMessage } from "@/stores/errorMessages";

export interface TaskDescription {
  label: string;
  canCancel: boolean;
}

export interface TaskProgress extends TaskDescription {
  fraction: number;
}

export interface LongTask {
  /** Null while no task runs. */
  progress: TaskProgress | null;
  /** Why the last task failed. */
  errorMessage: string | null;
  startTask: (
    description: TaskDescription,
    task: (checkpoint: Checkpoint) => Promise<void>,
  ) => void;
  /** Stops the running task at its next checkpoint, and clears the error. */
  resetTask: () => void;
}

/** Runs one task at a time and tracks its progress. Unmounting aborts it. */
export function useLongTask(): LongTask {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function endTask(message: string | null): void {
    controllerRef.current = null;
    setProgress(null);
    setErrorMessage(message);
  }

  const startTask: LongTask["startTask"] = (description, task) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) =>
      setProgress({ ...description, fraction });
    controllerRef.current = controller;
    setErrorMessage(null);
    onProgress(0);
    const finishTask = (message: string | null) => {
      if (!signal.aborted) endTask(message);
    };
    task(createCheckpoint({ onProgress, signal })).then(
      () => finishTask(null),
      (error: unknown) => finishTask(getErrorMessage(error)),
    );
  };

  function resetTask(): void {
    controllerRef.current?.abort();
    endTask(null);
  }

  return { progress, errorMessage, startTask, resetTask };
}
