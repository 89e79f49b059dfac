import { ITEM_KIND_LABELS } from "@/lib/cards/cardLabels";
import { joinDetails } from "@/lib/joinDetails";
import { getSearchWords, matchesWordPrefixes } from "@/lib/searchText";
import type { ListSection } from "@/lib/sectionRows";

import {
  findLibraryItem,
  LIBRARY_ITEMS,
  type LibraryCategory,
  type LibraryItem,
} from "./libraryItems";
import { searchLibrary } from "./searchLibrary";

const RECENT_TITLE = "Recently added";
const MAX_RECENT_ITEM_COUNT = 40;
const MAX_RECENT_ITEMS_PER_CATEGORY = 4;

export type PickerFilter = LibraryCategory | "recent";

export function prependRecentId(
  recentIds: readonly string[],
  id: string,
): string[] {
  return [...new Set([id, ...recentIds])].slice(0, MAX_RECENT_ITEM_COUNT);
}

/** Returns the recent items of `filter`, then its items by subcategory. */
export function buildBrowseSections(
  filter: PickerFilter,
  recentIds: readonly string[],
): ListSection<LibraryItem>[] {
  const recentItems = recentIds.flatMap((id) => findLibraryItem(id) ?? []);
  if (filter === "recent") return [{ title: RECENT_TITLE, items: recentItems }];

  const isInCategory = (item: LibraryItem): boolean => item.category === filter;
  const items = LIBRARY_ITEMS.filter(isInCategory);
  const subcategories = [...new Set(items.map((item) => item.subcategory))];
  return [
    {
      title: RECENT_TITLE,
      items: recentItems
        .filter(isInCategory)
        .slice(0, MAX_RECENT_ITEMS_PER_CATEGORY),
    },
    ...subcategories.map((subcategory) => ({
      title: subcategory,
      items: items.filter((item) => item.subcategory === subcategory),
    })),
  ];
}

export function buildSearchSections(
  query: string,
  preferredCategory?: LibraryCategory,
): ListSection<LibraryItem>[] {
  const { items, isPartial } = searchLibrary(query, preferredCategory);
  return [
    { title: isPartial ? "No exact match · closest items" : "Matches", items },
  ];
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
