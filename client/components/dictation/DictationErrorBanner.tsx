import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useServices } from "@/hooks/useServices";
import type { DictationErrorReason } from "@/services/dictation/types";
import { runAndReportError, showToast } from "@/stores/overlayStore";

const ERROR_TEXTS: Record<
  DictationErrorReason,
  { title: string; message: string }
> = {
  "permission-denied": {
    title: "The microphone is off",
    message: "You can still type.",
  },
  unsupported: {
    title: "Dictation isn’t available",
    message:
      "On-device speech recognition is turned off, or missing for this phone’s language. You can still type.",
  },
  "model-missing": {
    title: "Dictation needs a download",
    message: "Get your language once, and speech stays on this phone.",
  },
  "no-speech": {
    title: "Didn’t hear anything",
    message: "Move closer to the phone and try again.",
  },
  interrupted: {
    title: "Dictation was interrupted",
    message: "What you said so far is kept.",
  },
  failed: {
    title: "Dictation stopped working",
    message: "Try again, or type instead.",
  },
};

interface DictationErrorBannerProps {
  reason: DictationErrorReason;
  onDismiss: () => void;
}

export function DictationErrorBanner({
  reason,
  onDismiss,
}: DictationErrorBannerProps): ReactElement {
  const { dictation, openSettings } = useServices();
  const text = ERROR_TEXTS[reason];
  useAnnouncement(`${text.title}. ${text.message}`);

  function downloadModel(): void {
    onDismiss();
    showToast({
      message: "Download requested. Try the microphone when it finishes.",
    });
    runAndReportError(() => dictation.downloadModel());
  }

  const actions: Partial<
    Record<DictationErrorReason, { label: string; onPress: () => void }>
  > = {
    "permission-denied": {
      label: "Enable microphone in Settings",
      onPress: () => runAndReportError(openSettings),
    },
    "model-missing": { label: "Download language", onPress: downloadModel },
  };

  return (
    <Banner
      tone={reason === "no-speech" ? "info" : "warning"}
      icon="mic-off"
      action={actions[reason]}
      onDismiss={onDismiss}
      {...text}
    />
  );
}
