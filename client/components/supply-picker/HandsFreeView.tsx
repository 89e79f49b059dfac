import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import List from "lucide-react-native/icons/list";
import Mic from "lucide-react-native/icons/mic";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { DictationFeedback } from "@/components/dictation/DictationFeedback";
import { ListeningIndicator } from "@/components/dictation/ListeningIndicator";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { SectionTitle } from "@/components/SectionTitle";
import { useHandsFreeAdding } from "@/hooks/useHandsFreeAdding";
import type { ItemAdditions } from "@/hooks/useItemAdditions";
import { describeCounts } from "@/lib/supply-library/itemAdditions";
import { spacing, useColors } from "@/theme";

import { HandsFreeOutcomeView } from "./HandsFreeOutcomeView";
import { PacketColorBar } from "./PacketColorBar";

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
  const { dictation, outcome, history, runCommand } = useHandsFreeAdding(
    additions,
    onDone,
  );
  return (
    <>
      <BottomSheetScrollView>
        <View style={styles.content}>
          {dictation.status === "idle" ? (
            <DictationFeedback dictation={dictation}>
              <Button
                icon={Mic}
                label="Resume listening"
                onPress={dictation.start}
              />
            </DictationFeedback>
          ) : (
            <Panel style={{ borderColor: colors.accentText }}>
              <ListeningIndicator dictation={dictation} />
            </Panel>
          )}
          <HandsFreeOutcomeView outcome={outcome} onCommand={runCommand} />
          {history.length > 0 && (
            <SectionTitle variant="overline" title="Added by voice" />
          )}
          <ListGroup>
            {history.map((addition, index) => (
              <ListRow
                key={history.length - index}
                title={addition.name}
                subtitle={describeCounts(addition)}
                leading={
                  <PacketColorBar libraryItemId={addition.libraryItemId} />
                }
              />
            ))}
          </ListGroup>
        </View>
      </BottomSheetScrollView>
      <BottomBar
        secondary={
          <Button
            variant="secondary"
            icon={Undo2}
            label="Undo"
            isDisabled={history.length === 0}
            onPress={() => runCommand({ type: "undo" })}
          />
        }
      >
        <Button
          variant="secondary"
          icon={List}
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
