import type { ItemKind } from "@/lib/cards/cardSchema";
import { toLabelKey } from "@/lib/labelKey";
import { LIBRARY_ITEMS } from "@/lib/supply-library/libraryItems";

import { createAliasLookup } from "./aliasLookup";

/** A "card" row carries only the card's own fields, so that a card with no items has a row. */
export type RowKind = ItemKind | "step" | "card";

const SUTURE_PATTERN =
  /(^|[\s(])\d{1,2}[-/]0(?![\d.%])|\b(vicryl|monocryl|prolene|pds|ethibond|ethilon|chromic|v-loc|stratafix)\b(?! mesh)/i;
const INSTRUMENT_PATTERN =
  /\b(forceps|scissors|retractors?|clamps?|needle (holder|driver)s?|rongeurs?)\b/i;

export const findRowKind = createAliasLookup<RowKind>([
  ["card", "card"],
  ["step", "step, steps, workflow, procedure steps"],
  ["positioning", "positioning, positioning aids, positioning equipment"],
  ["equipment", "equipment"],
  [
    "instrument",
    "instrument, instruments, instrumentation, tray, trays, instrument trays, instrument sets",
  ],
  ["drape", "drape, drapes, draping, drapes packs, drapes and packs"],
  [
    "supply",
    "supply, supplies, disposable, disposables, soft goods, consumables",
  ],
  ["suture", "suture, sutures, sutures needles, sutures and needles"],
  ["implant", "implant, implants"],
  ["medication", "medication, medications, med, meds, drug, drugs, pharmacy"],
  ["dressing", "dressing, dressings"],
]);

/** Returns whether `text` names a kind of item, or the steps. */
export function isSectionKind(text: string): boolean {
  const kind = findRowKind(text)?.value;
  return kind !== undefined && kind !== "card";
}

let libraryKindsByName: Map<string, ItemKind> | undefined;

/** Returns the kind of an item whose file states none. */
export function inferItemKind(name: string, hasDose: boolean): ItemKind {
  if (hasDose) return "medication";
  libraryKindsByName ??= new Map(
    LIBRARY_ITEMS.map((item) => [toLabelKey(item.name), item.category]),
  );
  const libraryKind = libraryKindsByName.get(toLabelKey(name));
  if (libraryKind) return libraryKind;
  if (INSTRUMENT_PATTERN.test(name)) return "instrument";
  return SUTURE_PATTERN.test(name) ? "suture" : "supply";
}
