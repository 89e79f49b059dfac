import { randomUUID } from "node:crypto";

import { buildCardData, EMPTY_CARD_CONTENT } from "@/lib/cards/cardContent";
import type {
  Card,
  CardContent,
  CardItem,
  WorkflowStep,
} from "@/lib/cards/cardSchema";

export const TEST_USER_ID = "00000000-0000-4000-8000-000000000001";

export function buildCardItem(overrides: Partial<CardItem> = {}): CardItem {
  return {
    id: randomUUID(),
    kind: "supply",
    libraryItemId: null,
    name: "Specimen bag",
    quantity: 1,
    holdQuantity: 0,
    dose: null,
    note: null,
    labelSetId: null,
    ...overrides,
  };
}

export function buildSteps(...texts: string[]): WorkflowStep[] {
  return texts.map((text, order) => ({ id: randomUUID(), order, text }));
}

export function buildCardContent(
  overrides: Partial<CardContent> = {},
): CardContent {
  return {
    ...EMPTY_CARD_CONTENT,
    procedure: "Laparoscopic cholecystectomy",
    surgeonName: "Dr. Rivera",
    ...overrides,
  };
}

export function buildCard(overrides: Partial<Card> = {}): Card {
  return {
    ...buildCardData(buildCardContent()),
    id: randomUUID(),
    ownerId: TEST_USER_ID,
    version: 1,
    updatedAt: "2027-01-04T08:00:00.000Z",
    ...overrides,
  };
}

export function toCardMap(cards: readonly Card[]): Map<string, Card> {
  return new Map(cards.map((card) => [card.id, card]));
}
