import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyView } from "@/components/EmptyView";
import { ListGroupCell } from "@/components/ListGroup";
import { SectionTitle } from "@/components/SectionTitle";
import { VirtualList } from "@/components/VirtualList";
import {
  type ListSection,
  type SectionRow,
  toSectionRows,
} from "@/lib/sectionRows";
import type { LibraryItem } from "@/lib/supply-library/libraryItems";
import { getItemSubtitle } from "@/lib/supply-library/pickerSections";
import { showMenu } from "@/stores/overlayStore";
import { spacing } from "@/theme";

import { LibraryItemRow } from "./LibraryItemRow";
import { SectionJumpHeader } from "./SectionJumpHeader";

type PickerRow = SectionRow<LibraryItem>;

interface LibraryListProps {
  sections: readonly ListSection<LibraryItem>[];
  query: string;
}

export function LibraryList({
  sections,
  query,
}: LibraryListProps): ReactElement {
  const listRef = useRef<FlashListRef<PickerRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  const rows = toSectionRows(sections);
  const titleRows = rows.flatMap((row, index) =>
    row.type === "title" ? { title: row.section.title, index } : [],
  );

  function showSectionMenu(): void {
    showMenu({
      title: "Jump to",
      actions: titleRows.map(({ title, index }) => ({
        label: title,
        onPress: () => listRef.current?.scrollToIndex({ index }),
      })),
    });
  }

  function renderRow({ item: row }: { item: PickerRow }): ReactElement {
    if (row.type === "title") {
      const { title } = row.section;
      return titleRows.length > 1 ? (
        <SectionJumpHeader title={title} onPress={showSectionMenu} />
      ) : (
        <View style={styles.header}>
          <SectionTitle variant="overline" title={title} />
        </View>
      );
    }
    return (
      <ListGroupCell isFirst={row.isFirst} isLast={row.isLast}>
        <LibraryItemRow
          item={row.item}
          subtitle={getItemSubtitle(row.item, query)}
        />
      </ListGroupCell>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        query === "" ? (
          <EmptyView
            icon="clock"
            title="No recent items"
            message="Items you add show up here for the next card."
          />
        ) : (
          <EmptyView
            isAnnounced
            icon="search-x"
            title="Not in the library"
            message="Check the size and spelling, or add it as a custom item."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
