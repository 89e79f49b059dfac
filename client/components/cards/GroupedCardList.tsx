import { useNavigation, useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { ADD_BUTTON_CLEARANCE } from "@/components/AddButton";
import { GroupedList } from "@/components/GroupedList";
import { SyncRefreshControl } from "@/components/SyncRefreshControl";
import { buildSurgeonSections } from "@/lib/cards/cardList";
import type { Card } from "@/lib/cards/cardSchema";
import type { SectionRow } from "@/lib/sectionRows";

import { CardRow } from "./CardRow";

interface GroupedCardListProps {
  cards: readonly Card[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  /** Shown above the first surgeon. */
  children: ReactNode;
}

/** The virtualized list of cards under their surgeons. */
export function GroupedCardList({
  cards,
  filterKey,
  children,
}: GroupedCardListProps): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<SectionRow<Card>>>(null);
  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToTop({ animated: false }),
    [filterKey],
  );

  function openCard(cardId: string): void {
    navigation.navigate("CardDetail", { cardId });
  }

  return (
    <GroupedList
      ref={listRef}
      sections={buildSurgeonSections(cards)}
      titleVariant="overline"
      getKey={(card) => card.id}
      renderItem={(card) => <CardRow card={card} onPress={openCard} />}
      refreshControl={<SyncRefreshControl />}
      ListFooterComponent={<View style={styles.footer} />}
    >
      {children}
    </GroupedList>
  );
}

const styles = StyleSheet.create({ footer: { height: ADD_BUTTON_CLEARANCE } });
