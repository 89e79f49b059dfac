import { toLabelKey } from "@/lib/labelKey";
import { getSearchWords } from "@/lib/searchText";

import type { Card } from "./cardSchema";

const HONORIFICS = new Set(["dr", "doctor", "prof", "professor"]);

interface CardKeys {
  surgeonKey: string;
  procedureKey: string;
  specialtyKey: string;
  searchWords: string[];
}

const keysByCard = new WeakMap<Card, CardKeys>();

/** Returns the same key for "Dr. Núñez", "dr nunez" and "Nunez", and "" without a name. */
export function toSurgeonKey(surgeonName: string | null): string {
  const words = getSearchWords(surgeonName ?? "").filter(
    (word) => !HONORIFICS.has(word),
  );
  return words.length > 0 ? words.join(" ") : toLabelKey(surgeonName ?? "");
}

/** Returns the card's normalized search and sort keys, computed once per card object. */
export function getCardKeys(card: Card): CardKeys {
  let keys = keysByCard.get(card);
  if (!keys) {
    keys = {
      surgeonKey: toSurgeonKey(card.surgeonName),
      procedureKey: toLabelKey(card.procedure),
      specialtyKey: toLabelKey(card.specialty ?? ""),
      searchWords: getSearchWords(
        `${card.procedure} ${card.surgeonName ?? ""}`,
      ),
    };
    keysByCard.set(card, keys);
  }
  return keys;
}
