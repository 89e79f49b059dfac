import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useCard } from "@/hooks/useCard";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import type { Card } from "@/lib/cards/cardSchema";
import { detachConflictedCopy } from "@/stores/cardActions";
import { runAndReportError } from "@/stores/overlayStore";

/** Flags a card that is a conflicted copy, or that has one. */
export function ConflictBanner({ card }: { card: Card }): ReactElement | null {
  const navigation = useNavigation();
  const original = useCard(card.conflictOfId);
  const cards = useScreenRecords((state) => state.cards);
  const copy = [...cards.values()].find(
    (other) => other.conflictOfId === card.id && other.deletedAt === null,
  );

  function buildCompareAction(copyId: string): {
    label: string;
    onPress: () => void;
  } {
    return {
      label: "Compare versions",
      onPress: () => navigation.navigate("CardConflict", { copyId }),
    };
  }

  if (copy) {
    return (
      <Banner
        tone="info"
        icon="git-compare"
        title="This card has a conflicted copy"
        message="Two edits clashed. Both versions were kept."
        action={buildCompareAction(copy.id)}
      />
    );
  }
  if (card.conflictOfId === null) return null;
  const keepAction = {
    label: "Keep as my own card",
    onPress: () => runAndReportError(() => detachConflictedCopy(card.id)),
  };
  return (
    <Banner
      tone="info"
      icon="git-compare"
      title="Conflicted copy"
      message={
        original
          ? "This edit could not go on the original card, so it was kept here."
          : "The original was deleted or is no longer shared with you. Your edit was kept here."
      }
      action={original ? buildCompareAction(card.id) : keepAction}
    />
  );
}
