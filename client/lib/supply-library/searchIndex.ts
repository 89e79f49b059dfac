import SearchableMap from "minisearch/SearchableMap";

import { runInBatches } from "@/lib/runInBatches";

import { LIBRARY_ITEMS, type LibraryItem } from "./libraryItems";
import { getSearchTerms, isNumericTerm } from "./searchTerms";

const NAME_WEIGHT = 1;
const ALIAS_WEIGHT = 0.8;
const CONTEXT_WEIGHT = 0.5;
const ITEMS_PER_BATCH = 20;

export interface IndexedItem {
  item: LibraryItem;
  libraryIndex: number;
  sizeTerms: readonly string[];
  /** Without `sizeTerms`. */
  nameTerms: readonly string[];
  aliasTerms: readonly (readonly string[])[];
  counterpartTerms: readonly string[];
}

/** Maps each item that contains a term to the weight of its best field. */
export type Postings = Map<IndexedItem, number>;

export interface SearchIndex {
  postingsByTerm: SearchableMap<Postings>;
  /** Maps adjacent terms written as one word, such as "beanbag", to those terms. */
  termsByCompound: Map<string, string[]>;
}

const searchIndex: SearchIndex = {
  postingsByTerm: new SearchableMap(),
  termsByCompound: new Map(),
};
// The items of a group repeat its aliases, material and subcategory.
const termsByText = new Map<string, string[]>();
let indexedCount = 0;

function indexText(text: string): string[] {
  const cachedTerms = termsByText.get(text);
  if (cachedTerms) return cachedTerms;

  const terms = getSearchTerms(text);
  termsByText.set(text, terms);
  for (let index = 1; index < terms.length; index++) {
    const pair = terms.slice(index - 1, index + 1);
    const compound = pair.join("");
    if (!isNumericTerm(compound))
      searchIndex.termsByCompound.set(compound, pair);
  }
  return terms;
}

/** Returns "7.0" for "7" and the reverse, and "0.5" for "1/2". On a suture, "2.0" means 2-0 instead. */
function getDecimalVariants({ item, sizeTerms }: IndexedItem): string[] {
  if (item.category === "suture") return [];
  return sizeTerms.flatMap((term) => [
    term.replace(/^\d$/, "$&.0"),
    term.replace(/\.0$/, ""),
    term.replace(/1\/2/g, "0.5").replace(/1\/4/g, "0.25"),
  ]);
}

function addPostings(
  indexedItem: IndexedItem,
  terms: readonly string[],
  weight: number,
): void {
  for (const term of terms) {
    const postings = searchIndex.postingsByTerm.fetch(term, () => new Map());
    postings.set(indexedItem, Math.max(weight, postings.get(indexedItem) ?? 0));
  }
}

function indexItem(item: LibraryItem, libraryIndex: number): void {
  const sizeTerms = indexText(item.size ?? "");
  const fullNameTerms = indexText(item.name);
  const indexedItem: IndexedItem = {
    item,
    libraryIndex,
    sizeTerms,
    nameTerms: fullNameTerms.filter((term) => !sizeTerms.includes(term)),
    aliasTerms: item.aliases.map(indexText),
    counterpartTerms: item.counterparts.flatMap(indexText),
  };
  const contextTerms = [
    item.category,
    item.subcategory,
    item.needlePoint ? `${item.needlePoint} needle` : "",
  ].flatMap(indexText);

  addPostings(indexedItem, fullNameTerms, NAME_WEIGHT);
  addPostings(indexedItem, getDecimalVariants(indexedItem), NAME_WEIGHT);
  addPostings(indexedItem, indexedItem.aliasTerms.flat(), ALIAS_WEIGHT);
  addPostings(indexedItem, indexText(item.material ?? ""), ALIAS_WEIGHT);
  addPostings(indexedItem, indexedItem.counterpartTerms, ALIAS_WEIGHT);
  addPostings(indexedItem, contextTerms, CONTEXT_WEIGHT);
}

function indexNextItems(count: number): void {
  for (const item of LIBRARY_ITEMS.slice(indexedCount, indexedCount + count)) {
    indexItem(item, indexedCount++);
  }
}

/** Builds the index in batches that are too short to delay a tap. Returns a function that cancels. */
export function startIndexing(): () => void {
  return runInBatches(() => {
    indexNextItems(ITEMS_PER_BATCH);
    return indexedCount < LIBRARY_ITEMS.length;
  });
}

/** Returns the complete index, after adding any items that `startIndexing` has not reached. */
export function getSearchIndex(): SearchIndex {
  indexNextItems(LIBRARY_ITEMS.length);
  return searchIndex;
}
