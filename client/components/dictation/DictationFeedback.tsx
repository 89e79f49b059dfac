import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { DictationControls } from "@/hooks/useDictation";
import { spacing } from "@/theme";

import { DictationErrorBanner } from "./DictationErrorBanner";
import { ListeningIndicator } from "./ListeningIndicator";

interface DictationFeedbackProps {
  dictation: DictationControls;
  children: ReactNode;
}

/** Shows the listening state or the last error of `dictation` under `children`. */
export function DictationFeedback({
  dictation,
  children,
}: DictationFeedbackProps): ReactElement {
  return (
    <View style={styles.container}>
      {children}
      {dictation.status !== "idle" && (
        <ListeningIndicator dictation={dictation} />
      )}
      {dictation.errorReason && (
        <DictationErrorBanner
          reason={dictation.errorReason}
          onDismiss={dictation.dismissError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
