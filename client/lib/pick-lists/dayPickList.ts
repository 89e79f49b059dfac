import { type Card, type CardItem, ITEM_KINDS } from "@/lib/cards/cardSchema";
import type { Case, PickStatus } from "@/lib/cases/caseSchema";
import { isActiveStatus } from "@/lib/cases/caseStatus";
import { findLinkedCard } from "@/lib/cases/linkedCard";
import { toLabelKey } from "@/lib/labelKey";

import { buildPickList, PICK_SECTIONS, type PickLine } from "./pickList";

/** One line of one case's pick list. */
export interface CasePickLine {
  surgicalCase: Case;
  line: PickLine;
}

/** `quantity` is the sum over `sources`. `item.note` is null: each source has its own. */
export interface DayPickLine extends PickLine {
  sources: CasePickLine[];
}

// Doses are compared exactly, so two strengths of a drug are never summed.
function getDayLineKey({ section, item }: PickLine): string {
  return JSON.stringify([section, toLabelKey(item.name), item.dose]);
}

function combineStatuses(
  first: PickStatus | null,
  second: PickStatus | null,
): PickStatus | null {
  if (first === "missing" || second === "missing") return "missing";
  return first === second ? first : null;
}

function addSource(
  dayLines: Map<string, DayPickLine>,
  source: CasePickLine,
): void {
  const { line } = source;
  const key = getDayLineKey(line);
  const dayLine = dayLines.get(key);
  if (dayLine) {
    dayLine.quantity += line.quantity;
    dayLine.status = combineStatuses(dayLine.status, line.status);
    dayLine.sources.push(source);
  } else {
    const item = { ...line.item, note: null };
    dayLines.set(key, { ...line, key, item, sources: [source] });
  }
}

/** Returns the items of the linked card; a completed or cancelled case needs none. */
export function listItemsToPick(
  surgicalCase: Case,
  cards: ReadonlyMap<string, Card>,
): CardItem[] {
  if (!isActiveStatus(surgicalCase.status)) return [];
  return findLinkedCard(surgicalCase, cards)?.items ?? [];
}

/** Sums equal items over the `dayCases` that still need them. */
export function buildDayPickList(
  dayCases: readonly Case[],
  cards: ReadonlyMap<string, Card>,
): DayPickLine[] {
  const dayLines = new Map<string, DayPickLine>();
  for (const surgicalCase of dayCases) {
    const items = listItemsToPick(surgicalCase, cards);
    for (const line of buildPickList(items, surgicalCase.pickStatuses)) {
      addSource(dayLines, { surgicalCase, line });
    }
  }
  return Array.from(dayLines.values()).sort(
    (first, second) =>
      PICK_SECTIONS.indexOf(first.section) -
        PICK_SECTIONS.indexOf(second.section) ||
      ITEM_KINDS.indexOf(first.item.kind) -
        ITEM_KINDS.indexOf(second.item.kind),
  );
}

/** Returns the sources that a status change on `dayLine` applies to: a partly picked line keeps its picked ones. */
export function selectAffectedSources(dayLine: DayPickLine): CasePickLine[] {
  if (dayLine.status === "picked") return dayLine.sources;
  return dayLine.sources.filter(({ line }) => line.status !== "picked");
}
