import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { ChipBar } from "@/components/ChipBar";
import { FilterHeader } from "@/components/FilterHeader";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import type { ItemAdditions } from "@/hooks/useItemAdditions";
import { useSearchQuery } from "@/hooks/useSearchQuery";
import { ITEM_KIND_LABELS } from "@/lib/cards/cardLabels";
import type { ItemKind } from "@/lib/cards/cardSchema";
import type { TextSelection } from "@/lib/insertDictatedText";
import type { ItemAddition } from "@/lib/supply-library/itemAdditions";
import { LIBRARY_CATEGORIES } from "@/lib/supply-library/libraryItems";
import {
  buildBrowseSections,
  buildSearchSections,
  type PickerFilter,
} from "@/lib/supply-library/pickerSections";
import { spacing } from "@/theme";

import { ItemAdditionsContext } from "./itemAdditionsContext";
import { LibraryList } from "./LibraryList";

const FILTER_OPTIONS: { value: PickerFilter; label: string }[] = [
  { value: "recent", label: "Recent" },
  ...LIBRARY_CATEGORIES.map((value) => ({
    value,
    label: ITEM_KIND_LABELS[value].plural,
  })),
];

interface LibraryBrowserProps {
  latestRecentIds: readonly string[];
  additions: ItemAdditions;
  onCustomItem: (name: string, kind: ItemKind) => void;
  onStartHandsFree: () => void;
}

export function LibraryBrowser({
  latestRecentIds,
  additions,
  onCustomItem,
  onStartHandsFree,
}: LibraryBrowserProps): ReactElement {
  // Rows must not move between two taps, so the order of recent items changes only with the filter.
  const [recentIds, setRecentIds] = useState(latestRecentIds);
  const [selectedFilter, setSelectedFilter] = useState<PickerFilter | null>(
    null,
  );
  const [searchText, setSearchText] = useState("");
  const [textSelection, setTextSelection] = useState<TextSelection>();
  const query = useSearchQuery(searchText);

  const filter = selectedFilter ?? (recentIds.length > 0 ? "recent" : "suture");
  // The tapped chip answers first, and the list follows it.
  const appliedFilter = useAfterPaint(filter);
  const selectedCategory = LIBRARY_CATEGORIES.find(
    (category) => category === selectedFilter,
  );
  const sections =
    query === ""
      ? buildBrowseSections(appliedFilter, recentIds)
      : buildSearchSections(query, selectedCategory);

  function changeSearchText(text: string): void {
    setTextSelection(undefined);
    setSearchText(text);
  }

  function selectFilter(nextFilter: PickerFilter): void {
    setRecentIds(latestRecentIds);
    setSelectedFilter(nextFilter);
    changeSearchText("");
  }

  /** Also selects the search text, so that the next search replaces it. */
  function addItem(addition: ItemAddition): string | null {
    if (searchText !== "")
      setTextSelection({ start: 0, end: searchText.length });
    return additions.addItem(addition);
  }

  return (
    <>
      <FilterHeader
        label="Search supplies and sutures"
        placeholder="Search items"
        value={searchText}
        selection={textSelection}
        selectTextOnFocus={searchText !== ""}
        onChangeText={changeSearchText}
        // A selection that stays controlled makes the cursor jump.
        onSelectionChange={() => setTextSelection(undefined)}
      >
        {query === "" && (
          <ChipBar
            label="Category"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={selectFilter}
          />
        )}
      </FilterHeader>
      <ItemAdditionsContext value={{ ...additions, addItem }}>
        <LibraryList
          // A new list starts at its top, whatever the previous one was scrolling to.
          key={query === "" ? appliedFilter : "search"}
          sections={sections}
          query={query}
        />
      </ItemAdditionsContext>
      <BottomBar>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="plus"
            label="Custom item"
            style={styles.button}
            onPress={() =>
              onCustomItem(searchText.trim(), selectedCategory ?? "supply")
            }
          />
          <Button
            icon="audio-lines"
            label="Hands-free"
            style={styles.button}
            onPress={onStartHandsFree}
          />
        </View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
