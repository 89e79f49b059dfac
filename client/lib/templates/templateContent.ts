import { unlinkRenamedItem } from "@/lib/cards/cardForm";
import type { CardContent } from "@/lib/cards/cardSchema";

import type { PublicEntry } from "./templateDraft";
import type { TemplateContent } from "./templateSchema";

/** Builds the template. All free text comes from `entries`, so none bypasses the preview. */
export function buildTemplateContent(
  card: CardContent,
  entries: readonly PublicEntry[],
): TemplateContent {
  const entriesByKey = new Map(entries.map((entry) => [entry.key, entry]));
  const isIncluded = ({ id }: { id: string }) => entriesByKey.has(id);
  const getText = (entryKey: string, textName = "text") =>
    entriesByKey.get(entryKey)?.texts.find(({ name }) => name === textName)
      ?.value ?? "";

  return {
    title: getText("title"),
    specialty: getText("specialty"),
    payload: {
      procedure: getText("procedure"),
      alertText: getText("alertText") || null,
      gloveSize: getText("gloveSize") || null,
      hand: entriesByKey.has("hand") ? card.hand : null,
      music: getText("music") || null,
      positionNotes: getText("positionNotes") || null,
      skinPreparation: getText("skinPreparation") || null,
      notes: getText("notes"),
      items: card.items.filter(isIncluded).map((item) => ({
        // A library id can spell out the old name.
        ...unlinkRenamedItem(
          { ...item, name: getText(item.id, "name") },
          item.name,
        ),
        dose: getText(item.id, "dose") || null,
        note: getText(item.id, "note") || null,
      })),
      steps: card.steps
        .filter(isIncluded)
        .map(({ id }, order) => ({ id, order, text: getText(id) })),
    },
  };
}
