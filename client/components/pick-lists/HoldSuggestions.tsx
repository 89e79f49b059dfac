import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useHoldSuggestions } from "@/hooks/useHoldSuggestions";
import type { Card, CardItem } from "@/lib/cards/cardSchema";
import { showUndoToast } from "@/stores/overlayStore";
import { setHoldQuantity } from "@/stores/pickActions";

/** Further suggestions appear as these are answered, so they do not push the card off the screen. */
const MAX_VISIBLE_COUNT = 2;

interface HoldSuggestionsProps {
  card: Card;
  canEdit: boolean;
}

/** Offers to move each often-unused item of `card` to hold. Renders nothing without any. */
export function HoldSuggestions({
  card,
  canEdit,
}: HoldSuggestionsProps): ReactElement {
  const { suggestions, dismissSuggestion } = useHoldSuggestions(card);
  const moveToHold = useExclusiveAction(async (item: CardItem) => {
    await setHoldQuantity(card.id, item.id, item.quantity);
    showUndoToast(`${item.name} moved to hold`, () =>
      setHoldQuantity(card.id, item.id, item.holdQuantity),
    );
  });
  return (
    <>
      {suggestions
        .slice(0, MAX_VISIBLE_COUNT)
        .map(({ item, unusedCount, reviewedCount }) => (
          <Banner
            key={item.id}
            tone="info"
            icon="lightbulb"
            onDismiss={() => dismissSuggestion(item.id)}
            title={item.name}
            message={`Opened but not used in ${unusedCount} of your last ${reviewedCount} reviewed cases.`}
            action={
              canEdit
                ? {
                    label: "Move to hold",
                    onPress: () => moveToHold(item),
                  }
                : undefined
            }
          />
        ))}
    </>
  );
}
