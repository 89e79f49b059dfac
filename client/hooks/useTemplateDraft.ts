import { useState } from "react";

import {
  INITIAL_TEMPLATE_DRAFT,
  type NameDecision,
  type ReviewedMatch,
  type TemplateDraft,
} from "@/lib/templates/templateDraft";

export interface TemplateDraftActions {
  decideMatches: (
    matches: readonly ReviewedMatch[],
    decision: NameDecision,
  ) => void;
  editTexts: (textsByKey: TemplateDraft["editedTexts"]) => void;
  setIsIncluded: (entryKey: string, isIncluded: boolean) => void;
}

export function useTemplateDraft(): [TemplateDraft, TemplateDraftActions] {
  const [draft, setDraft] = useState(INITIAL_TEMPLATE_DRAFT);

  function mergeIntoDraft<Field extends keyof TemplateDraft>(
    field: Field,
    values: TemplateDraft[Field],
  ): void {
    setDraft((current) => ({
      ...current,
      [field]: { ...current[field], ...values },
    }));
  }

  return [
    draft,
    {
      decideMatches: (matches, decision) =>
        mergeIntoDraft(
          "decisions",
          Object.fromEntries(matches.map(({ key }) => [key, decision])),
        ),
      editTexts: (textsByKey) => mergeIntoDraft("editedTexts", textsByKey),
      setIsIncluded: (entryKey, isIncluded) =>
        mergeIntoDraft("exclusions", { [entryKey]: !isIncluded }),
    },
  ];
}
