import { getCardContent } from "@/lib/cards/cardContent";
import { buildCard, buildCardItem } from "@test/factories/cards";
import { startStores } from "@test/startStores";

import { updateCards } from "../cardActions";
import { startCardDraft } from "../cardDrafts";
import { getCardEditBase, saveCardEdit, useRecordStore } from "../recordStore";
import { syncNow } from "../syncStore";

const item = buildCardItem();
const heldItem = { ...item, holdQuantity: 1 };
const addedItem = buildCardItem({ name: "Clip applier" });
const card = buildCard({ items: [item] });

async function startWithDraft() {
  const { api } = await startStores({ cards: [card] });
  const values = { ...getCardContent(card), items: [item, addedItem] };
  return { api, draft: { base: getCardEditBase(card.id), values } };
}

it("shows this device's later edit in a resumed draft", async () => {
  const { draft } = await startWithDraft();
  await updateCards([card.id], () => ({ items: [heldItem] }));
  await syncNow();

  const { values } = startCardDraft(card.id, draft);

  expect(values.items).toEqual([heldItem, addedItem]);
});

it("keeps an item that this device changed while the editor was open", async () => {
  const { draft } = await startWithDraft();
  await updateCards([card.id], () => ({ items: [heldItem] }));

  await saveCardEdit(draft.base, draft.values);

  const { items } = useRecordStore.getState().cards.get(card.id);
  expect(items).toEqual([heldItem, addedItem]);
});

it("keeps a resumed draft on its stale base after another device's edit", async () => {
  const { api, draft } = await startWithDraft();
  api.feed.putRecords({ cards: [{ ...card, version: 2, items: [heldItem] }] });
  await syncNow();

  expect(startCardDraft(card.id, draft)).toBe(draft);
});
