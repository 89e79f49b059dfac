import { randomUUID } from "node:crypto";

import type { Template } from "@/api/templates";
import type { CardContent } from "@/lib/cards/cardSchema";
import { buildCard } from "@test/factories/cards";
import { buildTemplatePayload } from "@test/factories/templates";

import type { TestAccount } from "./accounts";
import { pushRecords } from "./records";

/** Creates a card as `author`, who needs a paid plan, and publishes it under its procedure. */
export async function publishCard(author: TestAccount, content: Partial<CardContent>): Promise<Template> {
  const card = buildCard({ specialty: "General", ...content, id: randomUUID() });
  await pushRecords(author, { cards: [card] });
  const { data } = await author.api.post("/templates", {
    id: randomUUID(),
    sourceCardId: card.id,
    title: card.procedure,
    specialty: card.specialty,
    payload: buildTemplatePayload(content),
  });
  return data;
}
