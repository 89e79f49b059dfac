import type { ItemCounts } from "./itemAdditions";
import { getSearchTerms, isUnitTerm, joinNeedleCodes } from "./searchTerms";

export interface PhraseInterpretation extends ItemCounts {
  /** The words that describe the item. */
  query: string;
  /** The number can be a size that the library does not list, as in "36 bougie". */
  canQuantityBeSize?: boolean;
}

/** A smaller number before a singular noun is usually a count, as in "2 Surgicel". */
const MIN_UNLISTED_SIZE = 4;

const LEADING_HOLD_PATTERN = /^(?:(?:on )?hold|have available) /;
const TRAILING_HOLD_PATTERN =
  / (?:(?:on|to|and) )?(?:hold|available|unopened|standby)$/;
/** "open 2 hold 1" and "2 open 1 hold". */
const OPEN_AND_HOLD_PATTERN =
  / (?:open (\d+)(?: and)? hold (\d+)|(\d+) open(?: and)? (\d+)(?: on)? hold)$/;
/** After "and" or "plus" the count is in addition to the quantity; otherwise it is part of it. */
const HOLD_COUNT_PATTERN =
  / (and |plus )?(?:hold (\d+)|(\d+) on hold)( more)?$/;
const TRAILING_QUANTITY_PATTERN =
  / (?:times |quantity |(?<! \d+ )[x×] ?|[x×])(\d+)$/;
const LEADING_NUMBER_PATTERN =
  /^([1-9]\d*)( ?x| times| more| (?:packs?|packets?|box(?:es)?|pairs?|rolls?) of| of)? (.+)/;

/** Returns each way to split `text` into a quantity and an item. "2 Vicryl" has two. */
function splitQuantity(
  text: string,
): Omit<PhraseInterpretation, "holdQuantity">[] {
  const trailingMatch = TRAILING_QUANTITY_PATTERN.exec(text);
  if (trailingMatch) {
    return [
      {
        quantity: Number(trailingMatch[1]),
        query: text.slice(0, trailingMatch.index),
      },
    ];
  }

  const withoutQuantity = { quantity: 1, query: text };
  const [, digits, quantityMarker, query] =
    LEADING_NUMBER_PATTERN.exec(text) ?? [];
  const [firstTerm, secondTerm = ""] = getSearchTerms(text);
  // "4 by 4" and "5 mm" start with a size.
  if (query === undefined || firstTerm !== digits || isUnitTerm(secondTerm))
    return [withoutQuantity];

  const quantity = Number(digits);
  if (quantityMarker) return [{ quantity, query }];
  const canQuantityBeSize = quantity >= MIN_UNLISTED_SIZE && !/s\b/.test(query);
  return [withoutQuantity, { quantity, query, canQuantityBeSize }];
}

/** Splits `text` into its other words and a function that applies its hold clause to a quantity. */
function splitHoldClause(
  text: string,
): [string, (quantity: number) => ItemCounts] {
  const openAndHold = OPEN_AND_HOLD_PATTERN.exec(text);
  if (openAndHold) {
    const holdQuantity = Number(openAndHold[2] ?? openAndHold[4]);
    const quantity = Number(openAndHold[1] ?? openAndHold[3]) + holdQuantity;
    return [
      text.slice(0, openAndHold.index),
      () => ({ quantity, holdQuantity }),
    ];
  }

  const holdCount = HOLD_COUNT_PATTERN.exec(text);
  if (holdCount) {
    const holdQuantity = Number(holdCount[2] ?? holdCount[3]);
    const isAdditional = Boolean(holdCount[1] ?? holdCount[4]);
    return [
      text.slice(0, holdCount.index),
      (quantity) => ({
        quantity: isAdditional
          ? quantity + holdQuantity
          : Math.max(quantity, holdQuantity),
        holdQuantity,
      }),
    ];
  }

  const remainder = text
    .replace(LEADING_HOLD_PATTERN, "")
    .replace(TRAILING_HOLD_PATTERN, "");
  return [
    remainder,
    (quantity) => ({
      quantity,
      holdQuantity: remainder === text ? 0 : quantity,
    }),
  ];
}

/** Returns the possible meanings of `text`, which is in lower case with its numbers as digits. */
export function interpretQuantities(text: string): PhraseInterpretation[] {
  // The 1 of "CT 1 on hold" belongs to the needle.
  const [remainder, applyHoldClause] = splitHoldClause(joinNeedleCodes(text));
  return splitQuantity(remainder)
    .map((split) => ({ ...split, ...applyHoldClause(split.quantity) }))
    .filter(({ quantity, query }) => quantity > 0 && /\p{L}/u.test(query));
}
