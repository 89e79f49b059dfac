import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { ADD_BUTTON_CLEARANCE } from "@/components/AddButton";
import { ListGroupCell } from "@/components/ListGroup";
import { SectionTitle } from "@/components/SectionTitle";
import { SyncRefreshControl } from "@/components/SyncRefreshControl";
import { buildCardListRows, type CardListRow } from "@/lib/cards/cardList";
import type { Card } from "@/lib/cards/cardSchema";
import { joinDetails } from "@/lib/joinDetails";
import { spacing } from "@/theme";

import { CardRow } from "./CardRow";

interface GroupedCardListProps {
  cards: readonly Card[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  header: ReactElement | null;
  emptyView: ReactElement;
}

/** The virtualized list of cards under their surgeons. */
export function GroupedCardList({
  cards,
  filterKey,
  header,
  emptyView,
}: GroupedCardListProps): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<CardListRow>>(null);
  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToTop({ animated: false }),
    [filterKey],
  );

  function openCard(cardId: string): void {
    navigation.navigate("CardDetail", { cardId });
  }

  function renderRow({ item: row }: { item: CardListRow }): ReactElement {
    if (row.type === "surgeon") {
      return (
        <View style={styles.heading}>
          <SectionTitle
            variant="overline"
            title={joinDetails(
              row.name,
              row.gloveSize && `Gloves ${row.gloveSize}`,
            )}
          />
        </View>
      );
    }
    return (
      <ListGroupCell isFirst={row.isFirst} isLast={row.isLast}>
        <CardRow card={row.card} onPress={openCard} />
      </ListGroupCell>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={buildCardListRows(cards)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      refreshControl={<SyncRefreshControl />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
