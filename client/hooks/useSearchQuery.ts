import { useDebounce } from "use-debounce";

const DELAY_MS = 50;

/** Returns the trimmed `searchText` for a search on the phone. A burst of keystrokes updates it twice. */
export function useSearchQuery(searchText: string): string {
  const [query] = useDebounce(searchText.trim(), DELAY_MS, { leading: true });
  return query;
}
