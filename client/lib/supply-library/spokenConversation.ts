const CONVERSATION_WORD_PATTERN =
  /(?:^| )(?:i|i'm|we|you|he|she|they|me|us|it|it's|this|that|that's|there|here|is|are|was|do|does|did|don't|not|can|could|will|what|where|when|who|why|how|at|yes|yeah|ok|okay|thanks?|sorry|good|time|minutes?|counts?|doctor|still|ready|turn|remove)(?= |$)/;
/** "Bovie on" and "table up", but not "4 in" or "pop off". */
const STATUS_CALL_PATTERN = /^\D+(?<!pop) (?:on|off|in|out|up|down|back)$/;
const WAIT_REQUEST_PATTERN = /^1 (?:sec|second|moment)$/;

/** Returns whether the normalized `text` is room conversation. `isItemName` means that each word matches one item. */
export function isConversation(text: string, isItemName: boolean): boolean {
  return (
    !/\p{L}/u.test(text) ||
    STATUS_CALL_PATTERN.test(text) ||
    WAIT_REQUEST_PATTERN.test(text) ||
    (!isItemName && CONVERSATION_WORD_PATTERN.test(text))
  );
}

/** Returns whether `phrase` can name an item without requesting it, as "hold the Bovie" does. */
export function canBeConversation(phrase: string): boolean {
  return (
    /\bno\b/i.test(phrase) ||
    (/\bthe\b/i.test(phrase) && !/\badd\b/i.test(phrase))
  );
}
