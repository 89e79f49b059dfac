import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { useBottomPadding } from "@/hooks/useBottomPadding";
import {
  type ListSection,
  type SectionRow,
  toSectionRows,
} from "@/lib/sectionRows";
import { spacing } from "@/theme";

import { ListGroupCell } from "./ListGroup";
import { SectionTitle } from "./SectionTitle";
import { VirtualList } from "./VirtualList";

interface GroupedListProps<Item> extends Pick<
  FlashListProps<unknown>,
  "refreshControl" | "ListFooterComponent"
> {
  ref?: Ref<FlashListRef<SectionRow<Item>>>;
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  titleVariant?: "section" | "overline";
  /** Scrolls with the list, above its first section. */
  children: ReactNode;
}

/** A screen's scrolling body: a virtualized list of titled, rounded groups. */
export function GroupedList<Item extends object>({
  sections,
  getKey,
  renderItem,
  titleVariant,
  children,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();

  function renderRow({ item: row }: { item: SectionRow<Item> }): ReactElement {
    if (row.type === "item") {
      return (
        <ListGroupCell isFirst={row.isFirst} isLast={row.isLast}>
          {renderItem(row.item)}
        </ListGroupCell>
      );
    }
    const { title, detail } = row.section;
    return (
      <View style={styles.title}>
        <SectionTitle variant={titleVariant} title={title} detail={detail} />
      </View>
    );
  }

  return (
    <VirtualList
      data={toSectionRows(sections)}
      keyExtractor={(row) =>
        row.type === "item" ? getKey(row.item) : row.section.title
      }
      getItemType={(row) => row.type}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  title: { paddingTop: spacing.md, paddingBottom: 10 },
});
