import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { requestConfirmation, runAndReportError } from "@/stores/overlayStore";

/** Asks whether to discard the input that `message` names. */
export function confirmDiscard(message: string): Promise<boolean> {
  return requestConfirmation({
    title: "Discard changes?",
    message,
    confirmLabel: "Discard changes",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

interface LeaveGuardOptions {
  hasChanges: boolean;
  /** Names what will be lost. */
  message: string;
  onDiscard?: () => Promise<void>;
}

/** Asks before a screen with changes is left. Call the returned function after a save, to leave without asking. */
export function useLeaveGuard({
  hasChanges,
  message,
  onDiscard,
}: LeaveGuardOptions): () => void {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    runAndReportError(async () => {
      if (!(await confirmDiscard(message))) return;
      navigation.dispatch(data.action);
      await onDiscard?.();
    });
  });

  return function allowLeave() {
    isLeaveAllowedRef.current = true;
  };
}
