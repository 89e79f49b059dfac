export interface TextSelection {
  start: number;
  end: number;
}

const ENDS_WITH_OPENER_PATTERN = /(^|[\s([{“‘/#])$/;
/** The point of ".5" is not punctuation. */
const STARTS_WITH_CLOSER_PATTERN = /^($|[\s)\]}”’/,;:!?%]|\.(?!\d))/;

function getSeparator(left: string, right: string): string {
  return ENDS_WITH_OPENER_PATTERN.test(left) ||
    STARTS_WITH_CLOSER_PATTERN.test(right)
    ? ""
    : " ";
}

/**
 * Replaces `selection` of `text` with `phrase`, or appends it when `selection` is null.
 * It adds the spaces that separate words and changes nothing else.
 */
export function insertDictatedText(
  text: string,
  selection: TextSelection | null,
  phrase: string,
): { text: string; cursorIndex: number } {
  const before = text.slice(0, selection?.start);
  const after = selection ? text.slice(selection.end) : "";
  const textToCursor = before + getSeparator(before, phrase) + phrase;
  return {
    text: textToCursor + getSeparator(phrase, after) + after,
    cursorIndex: textToCursor.length,
  };
}
