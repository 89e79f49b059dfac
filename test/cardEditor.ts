import { screen } from "@testing-library/react-native";

import type { Card } from "@/lib/cards/cardSchema";

import { buildCard } from "./factories/cards";
import { pressButton } from "./interactions";
import { renderApp, type RenderAppOptions } from "./renderApp";

export async function openNewCard(options?: RenderAppOptions) {
  const device = await renderApp(options);
  await pressButton("New card");
  await screen.findByLabelText("General notes");
  return device;
}

export async function openEditor(
  overrides?: Partial<Card>,
  otherCards: Card[] = [],
) {
  const card = buildCard(overrides);
  const device = await renderApp({ cards: [card, ...otherCards] });
  await pressButton(new RegExp(card.procedure));
  await pressButton("Edit");
  await screen.findByLabelText("General notes");
  return device;
}
