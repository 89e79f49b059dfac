import { type ReactElement, useState } from "react";

import { Banner } from "@/components/Banner";
import { CardFormSections } from "@/components/card-editor/CardFormSections";
import { MissingCardScreen } from "@/components/cards/MissingCardScreen";
import { Screen } from "@/components/Screen";
import { EditorHeader } from "@/components/ScreenHeader";
import { useCardEditor } from "@/hooks/useCardEditor";
import { useStoredDraft } from "@/hooks/useDraft";
import { useSupplyIndexPreload } from "@/hooks/useSupplyIndexPreload";
import type { RootScreenProps } from "@/navigation/types";
import {
  type CardDraft,
  cardDraftSchema,
  getCardDraftName,
  hasDraftChanges,
  startCardDraft,
} from "@/stores/cardDrafts";

export function CardEditorScreen({
  route,
}: RootScreenProps<"CardEditor">): ReactElement | null {
  const cardId = route.params?.cardId;
  const storedDraft = useStoredDraft(getCardDraftName(cardId), cardDraftSchema);
  // The read ends within the first frames of the screen's transition.
  if (storedDraft === undefined) return null;
  return <DraftLoader cardId={cardId} storedDraft={storedDraft} />;
}

interface DraftLoaderProps {
  cardId: string | undefined;
  storedDraft: CardDraft | null;
}

function DraftLoader({ cardId, storedDraft }: DraftLoaderProps): ReactElement {
  const [draft] = useState(() => startCardDraft(cardId, storedDraft));
  return draft ? <CardEditor initialDraft={draft} /> : <MissingCardScreen />;
}

function CardEditor({
  initialDraft,
}: {
  initialDraft: CardDraft;
}): ReactElement {
  const { form, isSaving, saveCard } = useCardEditor(initialDraft);
  useSupplyIndexPreload();
  return (
    <Screen>
      <EditorHeader
        title={initialDraft.base ? "Edit card" : "New card"}
        isSaving={isSaving}
        onSave={saveCard}
      />
      <CardFormSections
        form={form}
        notice={
          hasDraftChanges(initialDraft) && (
            <Banner
              tone="info"
              icon="history"
              title="Draft restored"
              message="You left this unfinished. Save keeps it, and Cancel discards it."
            />
          )
        }
      />
    </Screen>
  );
}
