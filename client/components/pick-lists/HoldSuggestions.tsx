import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { Card, CardItem } from "@/lib/cards/cardSchema";
import { findHoldSuggestions } from "@/lib/pick-lists/holdSuggestions";
import { showUndoToast } from "@/stores/overlayStore";
import { setHoldQuantity } from "@/stores/pickActions";
import { useRecordStore } from "@/stores/recordStore";

interface HoldSuggestionsProps {
  card: Card;
  canEdit: boolean;
}

/** Offers to move each often-unused item of `card` to hold. Renders nothing without any. */
export function HoldSuggestions({
  card,
  canEdit,
}: HoldSuggestionsProps): ReactElement {
  const cases = useRecordStore((state) => state.cases);
  const accept = useAsyncAction(async (item: CardItem) => {
    await setHoldQuantity(card.id, item.id, item.quantity);
    showUndoToast(`${item.name} moved to hold`, () =>
      setHoldQuantity(card.id, item.id, item.holdQuantity),
    );
  });
  return (
    <>
      {findHoldSuggestions(card, cases.values()).map(
        ({ item, unusedCount, reviewedCount }) => (
          <Banner
            key={item.id}
            tone="info"
            icon={Lightbulb}
            title={item.name}
            message={`Opened but not used in ${unusedCount} of your last ${reviewedCount} reviewed cases.`}
            action={
              canEdit
                ? { label: "Move to hold", onPress: () => accept.run(item) }
                : undefined
            }
          />
        ),
      )}
    </>
  );
}
