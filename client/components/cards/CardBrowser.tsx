import { type ReactElement, useMemo, useState } from "react";

import { AddButton } from "@/components/AddButton";
import { Button } from "@/components/Button";
import { ChipBar } from "@/components/ChipBar";
import { EmptyView } from "@/components/EmptyView";
import { FilterHeader } from "@/components/FilterHeader";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useSearchQuery } from "@/hooks/useSearchQuery";
import {
  countSpecialties,
  filterBySpecialty,
  searchCards,
} from "@/lib/cards/cardList";
import type { Card } from "@/lib/cards/cardSchema";

import { GroupedCardList } from "./GroupedCardList";

interface CardBrowserProps {
  cards: readonly Card[];
  /** Shown above the cards, except during a search. */
  header: ReactElement;
  onCreateCard: () => void;
}

/** The search field, the specialty filter and the cards that match them. */
export function CardBrowser({
  cards,
  header,
  onCreateCard,
}: CardBrowserProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const query = useSearchQuery(searchText);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  const specialties = useMemo(() => countSpecialties(cards), [cards]);
  // The selection lapses when its last card is deleted or moved.
  const specialtyKey = specialties.some(({ key }) => key === selectedKey)
    ? selectedKey
    : null;
  // The tapped chip answers first, and the list follows it.
  const appliedKey = useAfterPaint(specialtyKey);
  const matches = searchCards(cards, query);
  const visibleCards = filterBySpecialty(matches, appliedKey);
  const matchCounts = new Map(
    countSpecialties(matches).map(({ key, count }) => [key, count]),
  );
  const options = [
    { value: null, label: `All ${matches.length}` },
    ...specialties.map(({ key, name }) => ({
      value: key,
      label: `${name} ${matchCounts.get(key) ?? 0}`,
    })),
  ];

  function clearFilters(): void {
    setSearchText("");
    setSelectedKey(null);
  }

  return (
    <>
      <FilterHeader
        label="Search cards"
        placeholder="Procedure or surgeon"
        value={searchText}
        onChangeText={setSearchText}
      >
        {specialties.length > 0 && (
          <ChipBar
            label="Specialty filter"
            options={options}
            value={specialtyKey}
            onChange={setSelectedKey}
          />
        )}
      </FilterHeader>
      <GroupedCardList
        cards={visibleCards}
        filterKey={`${appliedKey}:${query}`}
      >
        {query === "" && header}
        {visibleCards.length === 0 && (
          <EmptyView
            isAnnounced
            icon="search-x"
            title="No matching cards"
            message="Try the start of a procedure or a surgeon’s name, like “lap chole”."
          >
            <Button
              variant="secondary"
              label="Show all cards"
              onPress={clearFilters}
            />
            <Button
              variant="link"
              icon="plus"
              label="New card"
              onPress={onCreateCard}
            />
          </EmptyView>
        )}
      </GroupedCardList>
      {visibleCards.length > 0 && (
        <AddButton label="New card" onPress={onCreateCard} />
      )}
    </>
  );
}
