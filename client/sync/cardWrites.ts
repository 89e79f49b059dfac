/** About 250 kB a write, so that a save, a frame or the next request can start between two writes. */
const CARDS_PER_WRITE = 25;

/** Splits `cardValues`, one per card, into the groups that one storage write each holds. */
export function splitIntoWrites<Value>(
  cardValues: readonly Value[],
): Value[][] {
  const groups: Value[][] = [];
  for (let offset = 0; offset < cardValues.length; offset += CARDS_PER_WRITE)
    groups.push(cardValues.slice(offset, offset + CARDS_PER_WRITE));
  return groups;
}
