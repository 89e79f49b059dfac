import AudioLines from "lucide-react-native/icons/audio-lines";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { ChipBar } from "@/components/ChipBar";
import { SearchField } from "@/components/SearchField";
import type { ItemAdditions } from "@/hooks/useItemAdditions";
import { ITEM_KIND_LABELS } from "@/lib/cards/cardLabels";
import type { ItemKind } from "@/lib/cards/cardSchema";
import { LIBRARY_CATEGORIES } from "@/lib/supply-library/libraryItems";
import {
  buildBrowseRows,
  buildSearchRows,
  type PickerFilter,
} from "@/lib/supply-library/pickerRows";
import { spacing } from "@/theme";

import { LibraryList } from "./LibraryList";

const FILTER_OPTIONS: { value: PickerFilter | null; label: string }[] = [
  { value: "recent", label: "Recent" },
  ...LIBRARY_CATEGORIES.map((value) => ({
    value,
    label: ITEM_KIND_LABELS[value].plural,
  })),
];

interface LibraryBrowserProps {
  initialKind: ItemKind | null;
  initialRecentIds: readonly string[];
  additions: ItemAdditions;
  onCustomItem: (name: string, kind: ItemKind) => void;
  onStartHandsFree: () => void;
}

export function LibraryBrowser({
  initialKind,
  initialRecentIds,
  additions,
  onCustomItem,
  onStartHandsFree,
}: LibraryBrowserProps): ReactElement {
  // Rows must not move between two taps, so the order of recent items is fixed at mount.
  const [recentIds] = useState(initialRecentIds);
  const [selectedFilter, setSelectedFilter] = useState<PickerFilter | null>(
    initialKind === "medication" ? null : initialKind,
  );
  const [searchText, setSearchText] = useState("");
  const query = useDeferredValue(searchText.trim());

  const filter = selectedFilter ?? (recentIds.length > 0 ? "recent" : "suture");
  const selectedCategory = LIBRARY_CATEGORIES.find(
    (category) => category === selectedFilter,
  );
  const rows =
    query === ""
      ? buildBrowseRows(filter, recentIds)
      : buildSearchRows(query, selectedCategory);

  function selectFilter(nextFilter: PickerFilter | null): void {
    setSelectedFilter(nextFilter);
    setSearchText("");
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label="Search supplies and sutures"
          placeholder="Search supplies and sutures"
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipBar
          label="Category"
          options={FILTER_OPTIONS}
          value={query === "" ? filter : null}
          onChange={selectFilter}
        />
      </View>
      <LibraryList
        rows={rows}
        query={query}
        filter={filter}
        additions={additions}
      />
      <BottomBar
        secondary={
          <Button
            variant="secondary"
            icon={Plus}
            label="Custom item"
            onPress={() =>
              onCustomItem(searchText.trim(), selectedCategory ?? "supply")
            }
          />
        }
      >
        <Button
          icon={AudioLines}
          label="Hands-free"
          onPress={onStartHandsFree}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
