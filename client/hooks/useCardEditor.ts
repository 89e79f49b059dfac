import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import {
  type FieldErrors,
  useForm,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";

import { cardFormSchema } from "@/lib/cards/cardForm";
import type { CardContent } from "@/lib/cards/cardSchema";
import { createCard } from "@/stores/cardActions";
import {
  type CardDraft,
  getCardDraftName,
  hasDraftChanges,
} from "@/stores/cardDrafts";
import {
  dismissToast,
  runAndReportError,
  showToast,
} from "@/stores/overlayStore";
import { saveCardEdit } from "@/stores/recordStore";

import { useAsyncAction } from "./useAsyncAction";
import { useDraftAutosave } from "./useDraft";
import { useLeaveGuard } from "./useLeaveGuard";
import { useProfileUpdateOffer } from "./useProfileUpdateOffer";
import { useServices } from "./useServices";

interface CardEditor {
  form: UseFormReturn<CardContent>;
  isSaving: boolean;
  saveCard: () => void;
}

/** The card editor's form, with its autosave, leave guard and save. */
export function useCardEditor(initialDraft: CardDraft): CardEditor {
  const { base } = initialDraft;
  const navigation = useNavigation();
  const { createId, haptics } = useServices();
  // A save that is retried after a failure must not create a second card.
  const [newCardId] = useState(createId);
  const offerProfileUpdate = useProfileUpdateOffer();
  const form = useForm<CardContent>({
    resolver: zodResolver(cardFormSchema, undefined, { mode: "sync" }),
    defaultValues: initialDraft.values,
  });
  const { isDirty } = useFormState({ control: form.control });
  const { saveDraft, clearDraft } = useDraftAutosave(
    getCardDraftName(base?.card.id),
  );
  const allowLeave = useLeaveGuard({
    hasChanges: isDirty || hasDraftChanges(initialDraft),
    message: base
      ? "Your changes to this card will be lost."
      : "This new card will be lost.",
    onDiscard: clearDraft,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft({ base, values }),
      }),
    [form, base, saveDraft],
  );

  async function storeCard(content: CardContent): Promise<void> {
    await (base ? saveCardEdit(base, content) : createCard(newCardId, content));
    haptics.playSuccess();
    dismissToast();
    allowLeave();
    navigation.dispatch(
      base
        ? StackActions.pop()
        : StackActions.replace("CardDetail", { cardId: newCardId }),
    );
    runAndReportError(clearDraft);
    if (base) runAndReportError(() => offerProfileUpdate(base.card, content));
  }

  function reportErrors(errors: FieldErrors<CardContent>): void {
    haptics.playWarning();
    // The list of items has no input that could take the focus and show its error.
    if (errors.items?.message)
      showToast({ message: errors.items.message, isError: true });
  }

  const save = useAsyncAction(() =>
    form.handleSubmit(storeCard, reportErrors)(),
  );
  return { form, isSaving: save.isRunning, saveCard: save.runAction };
}
