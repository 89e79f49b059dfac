import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { DifferenceList } from "@/components/cards/DifferenceList";
import { MissingCardScreen } from "@/components/cards/MissingCardScreen";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { useCard } from "@/hooks/useCard";
import { useCardPermissions } from "@/hooks/useCardPermissions";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useNow } from "@/hooks/useNow";
import { compareCards, countDifferences } from "@/lib/cards/cardComparison";
import { formatLastUpdate } from "@/lib/cards/cardLabels";
import type { Card } from "@/lib/cards/cardSchema";
import { formatCount } from "@/lib/formatCount";
import type { RootScreenProps } from "@/navigation/types";
import {
  adoptConflictedCopy,
  deleteCard,
  detachConflictedCopy,
} from "@/stores/cardActions";
import { showToast } from "@/stores/overlayStore";
import { spacing } from "@/theme";

const REPLACED_MESSAGE = "The other version is in Recently deleted.";

export function CardConflictScreen({
  route,
}: RootScreenProps<"CardConflict">): ReactElement {
  const copy = useCard(route.params.copyId);
  const original = useCard(copy?.conflictOfId);
  if (!copy || !original) return <MissingCardScreen />;
  return (
    <Screen>
      <ScreenHeader title="Compare versions" />
      <Comparison original={original} copy={copy} />
      <ResolutionBar original={original} copy={copy} />
    </Screen>
  );
}

interface ConflictProps {
  original: Card;
  copy: Card;
}

function Comparison({ original, copy }: ConflictProps): ReactElement {
  const now = useNow();
  const { canEdit } = useCardPermissions(original);
  const sections = compareCards(original, copy);
  return (
    <ScreenScrollView tabIndex={0}>
      <AppText variant="section">{original.procedure}</AppText>
      <View>
        <AppText variant="bodyStrong">
          {formatCount(countDifferences(sections), "difference")}
        </AppText>
        <AppText variant="detail" color="textMuted">
          Current: {formatLastUpdate(original, now)}
        </AppText>
        <AppText variant="detail" color="textMuted">
          Copy: {formatLastUpdate(copy, now)}
        </AppText>
      </View>
      {sections.length === 0 && (
        <Banner tone="success" title="Both versions now read the same." />
      )}
      {!canEdit && (
        <Banner
          tone="info"
          title="The current card is read-only"
          message="Keep both to have your edit as a card of your own."
        />
      )}
      <DifferenceList
        sections={sections}
        firstSide={{ label: "Current", color: "info" }}
        secondSide={{ label: "Copy", color: "warning" }}
      />
    </ScreenScrollView>
  );
}

function ResolutionBar({ original, copy }: ConflictProps): ReactElement {
  const navigation = useNavigation();
  const { canEdit } = useCardPermissions(original);
  const resolveConflict = useExclusiveAction(
    async (action: () => Promise<void>, message: string) => {
      // Leaving first keeps `MissingCardScreen` out of the closing transition.
      navigation.dispatch(
        StackActions.popTo("CardDetail", { cardId: original.id }),
      );
      await action();
      showToast({ message });
    },
  );
  return (
    <BottomBar>
      <View style={styles.choices}>
        <Button
          label="Keep current"
          style={styles.choice}
          onPress={() =>
            resolveConflict(() => deleteCard(copy.id), REPLACED_MESSAGE)
          }
        />
        {canEdit && (
          <Button
            label="Keep copy"
            style={styles.choice}
            onPress={() =>
              resolveConflict(
                () => adoptConflictedCopy(original, copy),
                REPLACED_MESSAGE,
              )
            }
          />
        )}
      </View>
      <Button
        variant="secondary"
        label="Keep both"
        onPress={() =>
          resolveConflict(
            () => detachConflictedCopy(copy.id),
            "Both are in your cards.",
          )
        }
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", gap: spacing.sm },
  choice: { flex: 1 },
});
