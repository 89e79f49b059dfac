import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";

import { Banner } from "@/components/Banner";
import { Sheet } from "@/components/Sheet";
import { compareCards, countDifferences } from "@/lib/cards/cardComparison";
import type { Card, CardContent } from "@/lib/cards/cardSchema";
import { formatCount } from "@/lib/formatCount";
import { runAndReportError } from "@/stores/overlayStore";
import { isUpdatedByTeammate, markCardSeen } from "@/stores/seenCardStore";

import { DifferenceList } from "./DifferenceList";

interface CardUpdate {
  before: CardContent;
  after: Card;
}

/** Marks a team card as seen, and shows what others have changed since it was last opened. */
export function UpdateBanner({ card }: { card: Card }): ReactElement | null {
  const update = useCardUpdate(card);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!update) return null;

  const sections = compareCards(update.before, update.after);
  return (
    <>
      <Banner
        tone="info"
        icon="history"
        title={
          isUpdatedByTeammate(update.after) && update.after.updatedByName
            ? `Updated by ${update.after.updatedByName}`
            : "Updated by a teammate"
        }
        message={`${formatCount(countDifferences(sections), "change")} since you last opened it.`}
        action={{
          label: "See what changed",
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <Sheet title="What changed" onClose={() => setIsSheetOpen(false)}>
          <DifferenceList
            sections={sections}
            firstSide={{ label: "Before", color: "textMuted" }}
            secondSide={{ label: "Now", color: "info" }}
          />
        </Sheet>
      )}
    </>
  );
}

function useCardUpdate(card: Card): CardUpdate | null {
  const [update, setUpdate] = useState<CardUpdate | null>(null);

  useFocusEffect(
    useCallback(() => {
      runAndReportError(async () => {
        const before = await markCardSeen(card);
        if (!before || compareCards(before, card).length === 0) return;
        setUpdate((shown) => ({
          before: shown?.before ?? before,
          after: card,
        }));
      });
    }, [card]),
  );

  return update;
}
