import type { ReactElement } from "react";

import { useCanMountOffscreen } from "@/hooks/useMountStages";
import { getSearchWords, matchesWordPrefixes } from "@/lib/searchText";

import { Chip } from "./Chip";
import { ChipScroller } from "./ChipScroller";

const MAX_SUGGESTION_COUNT = 12;
const FIRST_FRAME_SUGGESTION_COUNT = 4;

interface SuggestionChipsProps {
  /** Distinct earlier values, the most useful first. */
  suggestions: readonly string[];
  /** The field's text, which narrows the suggestions. */
  text: string;
  onSelect: (suggestion: string) => void;
}

/** One-tap values under a text field. */
export function SuggestionChips({
  suggestions,
  text,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  const maxCount = useCanMountOffscreen()
    ? MAX_SUGGESTION_COUNT
    : FIRST_FRAME_SUGGESTION_COUNT;
  // A chosen suggestion is not a query: the others stay one tap away.
  const queryWords = suggestions.includes(text) ? [] : getSearchWords(text);
  const matches = suggestions
    .filter(
      (suggestion) =>
        suggestion !== text &&
        matchesWordPrefixes(getSearchWords(suggestion), queryWords),
    )
    .slice(0, maxCount);
  if (matches.length === 0) return null;
  return (
    <ChipScroller>
      {matches.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipScroller>
  );
}
