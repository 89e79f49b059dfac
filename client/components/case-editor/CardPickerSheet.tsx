import { type ReactElement, useState } from "react";

import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { EmptyView } from "@/components/EmptyView";
import { FilterHeader } from "@/components/FilterHeader";
import { IconTile } from "@/components/IconTile";
import { ListGroupCell } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { getSpecialtyStyle } from "@/components/specialtyStyle";
import { VirtualList } from "@/components/VirtualList";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { useSearchQuery } from "@/hooks/useSearchQuery";
import { NO_SURGEON_LABEL } from "@/lib/cards/cardLabels";
import { listActiveCards, searchCards } from "@/lib/cards/cardList";
import type { Card } from "@/lib/cards/cardSchema";
import { joinDetails } from "@/lib/joinDetails";
import { spacing } from "@/theme";

interface CardPickerProps {
  onSelect: (card: Card) => void;
}

export function CardPickerSheet({
  onSelect,
  onClose,
}: CardPickerProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Link a card" isFullHeight onClose={onClose}>
      <AfterFirstFrame>
        <CardPicker onSelect={onSelect} />
      </AfterFirstFrame>
    </Sheet>
  );
}

function CardPicker({ onSelect }: CardPickerProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const [searchText, setSearchText] = useState("");
  const query = useSearchQuery(searchText);
  const cards = listActiveCards(useScreenRecords((state) => state.cards));
  const matches = searchCards(cards, query);

  if (cards.length === 0) {
    return (
      <EmptyView
        title="No cards yet"
        message="Create one on the Cards tab. A case also works without a card."
      />
    );
  }
  return (
    <>
      <FilterHeader
        label="Search cards"
        placeholder="Procedure or surgeon"
        value={searchText}
        onChangeText={setSearchText}
      />
      <VirtualList
        data={matches}
        keyExtractor={(card) => card.id}
        renderItem={({ item: card, index }) => (
          <ListGroupCell
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            <ListRow
              title={card.procedure}
              subtitle={joinDetails(
                card.surgeonName ?? NO_SURGEON_LABEL,
                card.facilityName,
                card.conflictOfId !== null && "Conflicted copy",
              )}
              leading={<IconTile {...getSpecialtyStyle(card.specialty)} />}
              onPress={() => onSelect(card)}
            />
          </ListGroupCell>
        )}
        ListEmptyComponent={
          <EmptyView
            isAnnounced
            icon="search-x"
            title="No matching cards"
            message="Try another procedure or surgeon."
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </>
  );
}
