import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import type { DictationControls } from "@/hooks/useDictation";
import { useServices } from "@/hooks/useServices";

interface MicrophoneButtonProps {
  dictation: DictationControls;
  /** Completes the button's label: "Dictate Notes". */
  fieldLabel: string;
}

export function MicrophoneButton({
  dictation,
  fieldLabel,
}: MicrophoneButtonProps): ReactElement {
  const { haptics } = useServices();
  const isActive = dictation.status !== "idle";
  const idleIcon =
    dictation.errorReason === "permission-denied" ? "mic-off" : "mic";

  function toggleDictation(): void {
    haptics.playSelection();
    if (isActive) dictation.stopListening();
    else dictation.startListening();
  }

  return (
    <IconButton
      icon={isActive ? "square" : idleIcon}
      label={isActive ? "Stop dictating" : `Dictate ${fieldLabel}`}
      variant={isActive ? "inset" : "plain"}
      onPress={toggleDictation}
    />
  );
}
