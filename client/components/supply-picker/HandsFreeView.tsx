import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { ItemRow } from "@/components/cards/ItemRow";
import { DictationFeedback } from "@/components/dictation/DictationFeedback";
import { ListeningIndicator } from "@/components/dictation/ListeningIndicator";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { SectionTitle } from "@/components/SectionTitle";
import { useHandsFreeAdding } from "@/hooks/useHandsFreeAdding";
import type { ItemAdditions } from "@/hooks/useItemAdditions";
import { toCardItem } from "@/lib/supply-library/itemAdditions";
import { spacing, useColors } from "@/theme";

import { HandsFreeOutcomeView } from "./HandsFreeOutcomeView";

interface HandsFreeViewProps {
  additions: ItemAdditions;
  onBrowse: () => void;
  onDone: () => void;
}

export function HandsFreeView({
  additions,
  onBrowse,
  onDone,
}: HandsFreeViewProps): ReactElement {
  const colors = useColors();
  const {
    dictation,
    outcome,
    ignoredPhrase,
    history,
    unansweredPrompts,
    runCommand,
  } = useHandsFreeAdding(additions, onDone);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {dictation.status === "idle" ? (
          <>
            <Button
              icon="mic"
              label="Resume listening"
              onPress={dictation.startListening}
            />
            <DictationFeedback dictation={dictation} />
          </>
        ) : (
          <Panel style={{ borderColor: colors.accentText }}>
            <ListeningIndicator dictation={dictation} />
          </Panel>
        )}
        <HandsFreeOutcomeView outcome={outcome} onCommand={runCommand} />
        {ignoredPhrase !== null && (
          <AppText variant="detail" color="textMuted">
            Ignored “{ignoredPhrase}”
          </AppText>
        )}
        {unansweredPrompts.length > 0 && (
          <>
            <SectionTitle variant="overline" title="Not added yet" />
            <ListGroup>
              {unansweredPrompts.map((prompt) => (
                <ListRow
                  key={prompt.phrase}
                  title={`“${prompt.phrase}”`}
                  subtitle="Needs a choice"
                  hasChevron
                  onPress={() => runCommand({ type: "prompt", prompt })}
                />
              ))}
            </ListGroup>
          </>
        )}
        {history.length > 0 && (
          <SectionTitle variant="overline" title="Added by voice" />
        )}
        <ListGroup>
          {history.map((addition, index) => (
            <ItemRow
              key={history.length - index}
              item={toCardItem(addition, String(index))}
            />
          ))}
        </ListGroup>
      </ScrollView>
      <BottomBar
        secondary={
          <Button
            variant="secondary"
            icon="undo-2"
            label="Undo"
            isDisabled={history.length === 0}
            onPress={() => runCommand({ type: "undo" })}
          />
        }
      >
        <Button
          variant="secondary"
          icon="list"
          label="Back to list"
          onPress={onBrowse}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
