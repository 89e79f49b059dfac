import { ITEM_KIND_LABELS } from "@/lib/cards/cardLabels";
import { joinDetails } from "@/lib/joinDetails";
import { getSearchWords, matchesWordPrefixes } from "@/lib/searchText";

import {
  findLibraryItem,
  LIBRARY_ITEMS,
  type LibraryCategory,
  type LibraryItem,
} from "./libraryItems";
import { searchLibrary } from "./searchLibrary";

const MAX_RECENT_ITEM_COUNT = 40;
const MAX_RECENT_ITEMS_PER_CATEGORY = 4;

export type PickerFilter = LibraryCategory | "recent";

export type PickerRow =
  | { type: "header"; key: string; title: string }
  | {
      type: "item";
      key: string;
      item: LibraryItem;
      isFirst: boolean;
      isLast: boolean;
    };

export function prependRecentId(
  recentIds: readonly string[],
  id: string,
): string[] {
  return [...new Set([id, ...recentIds])].slice(0, MAX_RECENT_ITEM_COUNT);
}

function buildSection(
  title: string,
  items: readonly LibraryItem[],
): PickerRow[] {
  if (items.length === 0) return [];
  const itemRows = items.map((item, index): PickerRow => ({
    type: "item",
    key: `${title}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: "header", key: title, title }, ...itemRows];
}

/** Returns the recent items of `filter`, then its items by subcategory. */
export function buildBrowseRows(
  filter: PickerFilter,
  recentIds: readonly string[],
): PickerRow[] {
  const recentItems = recentIds.flatMap((id) => findLibraryItem(id) ?? []);
  if (filter === "recent") return buildSection("Recently added", recentItems);

  const isInCategory = (item: LibraryItem): boolean => item.category === filter;
  const items = LIBRARY_ITEMS.filter(isInCategory);
  const subcategories = [...new Set(items.map((item) => item.subcategory))];
  return [
    ...buildSection(
      "Recently added",
      recentItems.filter(isInCategory).slice(0, MAX_RECENT_ITEMS_PER_CATEGORY),
    ),
    ...subcategories.flatMap((subcategory) =>
      buildSection(
        subcategory,
        items.filter((item) => item.subcategory === subcategory),
      ),
    ),
  ];
}

export function buildSearchRows(
  query: string,
  preferredCategory?: LibraryCategory,
): PickerRow[] {
  const { items, isPartial } = searchLibrary(query, preferredCategory);
  return buildSection(
    isPartial ? "No exact match · closest items" : "Matches",
    items,
  );
}

/** Returns the first alias that has a word of `query` which the item's name lacks. */
function findMatchedAlias(
  item: LibraryItem,
  query: string,
): string | undefined {
  const hasWord = (text: string, word: string): boolean =>
    matchesWordPrefixes(getSearchWords(text), [word]);
  const words = getSearchWords(query).filter(
    (word) => !hasWord(item.name, word),
  );
  return item.aliases.find((alias) =>
    words.some((word) => hasWord(alias, word)),
  );
}

/** Returns the second line of a picker row. In search results it explains the match. */
export function getItemSubtitle(item: LibraryItem, query: string): string {
  if (item.category === "suture")
    return joinDetails(item.material, item.needlePoint);
  if (query === "") return "";
  return joinDetails(
    ITEM_KIND_LABELS[item.category].singular,
    findMatchedAlias(item, query),
  );
}
