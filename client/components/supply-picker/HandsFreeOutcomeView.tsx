import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Panel } from "@/components/Panel";
import type { HandsFreeOutcome } from "@/hooks/useHandsFreeAdding";
import { describeCounts } from "@/lib/supply-library/itemAdditions";
import type { VoiceCommand } from "@/lib/supply-library/voiceCommands";
import { spacing } from "@/theme";

import { ChoicePromptView } from "./ChoicePromptView";

const EXAMPLE_PHRASES = [
  "“Two three-oh Vicryl on an SH”",
  "“Fifteen blade”",
  "“Hold one suction irrigator”",
];

const BADGES = {
  added: { label: "Added", color: "success", icon: "check" },
  removed: { label: "Removed", color: "warning", icon: "undo-2" },
} as const;

interface HandsFreeOutcomeViewProps {
  outcome: HandsFreeOutcome | null;
  onCommand: (command: VoiceCommand) => void;
}

/** Shows what the last phrase did, large enough to read from across a table. */
export function HandsFreeOutcomeView({
  outcome,
  onCommand,
}: HandsFreeOutcomeViewProps): ReactElement {
  if (outcome?.type === "prompt")
    return <ChoicePromptView prompt={outcome.prompt} onCommand={onCommand} />;
  if (outcome?.type === "refused")
    return <Banner tone="warning" title={outcome.message} />;

  return (
    <Panel style={styles.panel}>
      {outcome ? (
        <>
          <Badge {...BADGES[outcome.type]} />
          <AppText
            role="heading"
            aria-level={2}
            variant="display"
            isCentered
            style={[styles.name, outcome.type === "removed" && styles.removed]}
          >
            {outcome.addition.name}
          </AppText>
          <AppText variant="title" color="textMuted" isCentered>
            {describeCounts(outcome.addition)}
          </AppText>
        </>
      ) : (
        <>
          <AppText role="heading" aria-level={2} variant="title" isCentered>
            Say an item
          </AppText>
          {EXAMPLE_PHRASES.map((phrase) => (
            <AppText key={phrase} isCentered>
              {phrase}
            </AppText>
          ))}
        </>
      )}
      <AppText
        variant="detail"
        color="textMuted"
        isCentered
        style={styles.hint}
      >
        Pause after each item. Say “undo” to take one back, or “done” to finish.
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", paddingVertical: spacing.xl },
  name: { maxWidth: "100%" },
  removed: { textDecorationLine: "line-through" },
  hint: { marginTop: spacing.sm },
});
