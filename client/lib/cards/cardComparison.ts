import { joinDetails } from "@/lib/joinDetails";

import { formatHold, isQuantityShown } from "./cardItems";
import {
  CARD_FIELD_LABELS,
  type CardField,
  formatCardField,
  ITEM_KIND_LABELS,
  NO_DOSE_LABEL,
} from "./cardLabels";
import type { CardContent, CardItem, WorkflowStep } from "./cardSchema";

/** A null side means that this version lacks the field, item or step. */
export interface Difference {
  key: string;
  label: string;
  first: string | null;
  second: string | null;
}

export interface DifferenceSection {
  title: string;
  differences: Difference[];
}

interface Pair<Entry> {
  /** The second version's entry, or the first's where the second has none. */
  entry: Entry;
  first?: Entry;
  second?: Entry;
}

const CARD_FIELDS = Object.keys(CARD_FIELD_LABELS) as CardField[];

/** Returns what differs between two versions of a card, medications first. */
export function compareCards(
  first: CardContent,
  second: CardContent,
): DifferenceSection[] {
  const itemPairs = pairById(first.items, second.items);
  const sections = [
    {
      title: "Medications",
      differences: itemPairs.filter(isMedicationPair).map(compareItems),
    },
    { title: "Details", differences: compareFields(first, second) },
    {
      title: "Items",
      differences: itemPairs
        .filter((pair) => !isMedicationPair(pair))
        .map(compareItems),
    },
    { title: "Steps", differences: compareSteps(first.steps, second.steps) },
  ];
  return sections
    .map(({ title, differences }) => ({
      title,
      differences: differences.filter(
        (difference) => difference.first !== difference.second,
      ),
    }))
    .filter(({ differences }) => differences.length > 0);
}

export function countDifferences(
  sections: readonly DifferenceSection[],
): number {
  return sections.reduce(
    (count, section) => count + section.differences.length,
    0,
  );
}

function pairById<Entry extends { id: string }>(
  firstEntries: readonly Entry[],
  secondEntries: readonly Entry[],
): Pair<Entry>[] {
  const pairs = new Map<string, Pair<Entry>>();
  for (const entry of firstEntries)
    pairs.set(entry.id, { entry, first: entry });
  for (const entry of secondEntries)
    pairs.set(entry.id, { ...pairs.get(entry.id), entry, second: entry });
  return [...pairs.values()];
}

function isMedicationPair({ first, second }: Pair<CardItem>): boolean {
  return first?.kind === "medication" || second?.kind === "medication";
}

function compareFields(first: CardContent, second: CardContent): Difference[] {
  return CARD_FIELDS.map((field) => ({
    key: field,
    label: CARD_FIELD_LABELS[field],
    first: formatCardField(first, field),
    second: formatCardField(second, field),
  }));
}

function compareItems({ entry, first, second }: Pair<CardItem>): Difference {
  return {
    key: entry.id,
    label: entry.name,
    first: first ? describeItem(first, second ?? first) : null,
    second: second ? describeItem(second, first ?? second) : null,
  };
}

/** Includes the name and the kind only where they differ from `counterpart`'s. */
function describeItem(item: CardItem, counterpart: CardItem): string {
  return joinDetails(
    item.name !== counterpart.name && item.name,
    item.kind !== counterpart.kind && ITEM_KIND_LABELS[item.kind].singular,
    item.dose ?? (item.kind === "medication" && NO_DOSE_LABEL),
    isQuantityShown(item) && `×${item.quantity}`,
    formatHold(item),
    item.note,
  );
}

function compareSteps(
  firstSteps: readonly WorkflowStep[],
  secondSteps: readonly WorkflowStep[],
): Difference[] {
  const differences: Difference[] = pairById(firstSteps, secondSteps).map(
    ({ entry, first, second }) => ({
      key: entry.id,
      label: `Step ${(second ? secondSteps : firstSteps).indexOf(entry) + 1}`,
      first: first?.text ?? null,
      second: second?.text ?? null,
    }),
  );
  if (
    joinSharedIds(firstSteps, secondSteps) !==
    joinSharedIds(secondSteps, firstSteps)
  ) {
    differences.push({
      key: "order",
      label: "Order of steps",
      first: formatStepList(firstSteps),
      second: formatStepList(secondSteps),
    });
  }
  return differences;
}

function joinSharedIds(
  steps: readonly WorkflowStep[],
  otherSteps: readonly WorkflowStep[],
): string {
  const otherIds = new Set(otherSteps.map((step) => step.id));
  return steps
    .map((step) => step.id)
    .filter((id) => otherIds.has(id))
    .join();
}

function formatStepList(steps: readonly WorkflowStep[]): string {
  return steps.map((step, index) => `${index + 1}. ${step.text}`).join("\n");
}
