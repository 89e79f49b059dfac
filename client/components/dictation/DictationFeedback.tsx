import type { ReactElement } from "react";

import type { DictationControls } from "@/hooks/useDictation";

import { DictationErrorBanner } from "./DictationErrorBanner";
import { ListeningIndicator } from "./ListeningIndicator";

interface DictationFeedbackProps {
  dictation: DictationControls;
}

/** Shows the listening state or the last error of `dictation`. */
export function DictationFeedback({
  dictation,
}: DictationFeedbackProps): ReactElement {
  return (
    <>
      {dictation.status !== "idle" && (
        <ListeningIndicator dictation={dictation} />
      )}
      {dictation.errorReason && (
        <DictationErrorBanner
          reason={dictation.errorReason}
          onDismiss={dictation.dismissError}
        />
      )}
    </>
  );
}
