import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn, useFormState } from "react-hook-form";

import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { confirmDiscard } from "@/hooks/useLeaveGuard";
import { useServices } from "@/hooks/useServices";
import { buildCustomItem } from "@/lib/cards/cardContent";
import { unlinkRenamedItem, upsertItem } from "@/lib/cards/cardForm";
import {
  type CardItem,
  cardItemSchema,
  ITEM_LIMIT_MESSAGE,
} from "@/lib/cards/cardSchema";
import { LIMITS } from "@/lib/limits";
import { showUndoToast } from "@/stores/overlayStore";

import type { MedicationSelection } from "../medication-lookup/LabelResults";
import type { CardForm } from "./types";
import { updateFormItems } from "./useItemEditing";

interface ItemForm {
  form: UseFormReturn<CardItem>;
  /** The name of the item that `saveAndContinue` added last. */
  addedName: string | undefined;
  applyLabel: (label: MedicationSelection) => void;
  saveAndClose: () => void;
  saveAndContinue: () => void;
  removeItem: () => void;
  requestClose: () => void;
}

/** The form of one item. Saving it writes the item into `cardForm`. */
export function useItemForm(
  cardForm: CardForm,
  item: CardItem,
  onClose: () => void,
): ItemForm {
  const { createId, haptics } = useServices();
  const form = useForm<CardItem>({
    resolver: zodResolver(cardItemSchema),
    defaultValues: item,
  });
  const { isDirty } = useFormState({ control: form.control });
  const [linkedName, setLinkedName] = useState(item.name);
  const [addedName, setAddedName] = useState<string>();

  const saveItem = useExclusiveAction((onSaved: (saved: CardItem) => void) =>
    form.handleSubmit((values) => {
      const items = upsertItem(
        cardForm.getValues("items"),
        unlinkRenamedItem(values, linkedName),
      );
      if (items.length > LIMITS.itemsPerCard) {
        form.setError("name", { message: ITEM_LIMIT_MESSAGE });
        return;
      }
      updateFormItems(cardForm, () => items);
      haptics.playSelection();
      onSaved(values);
    })(),
  );

  const requestClose = useExclusiveAction(async () => {
    if (
      !isDirty ||
      (await confirmDiscard("What you entered for this item will be lost."))
    )
      onClose();
  });

  function startNextItem({ kind, name }: CardItem): void {
    setAddedName(name);
    form.setFocus("name");
    form.reset(buildCustomItem({ id: createId(), kind, name: "" }), {
      keepFieldsRef: true,
    });
  }

  function applyLabel({ name, labelSetId }: MedicationSelection): void {
    setLinkedName(name);
    form.setValue("name", name, { shouldDirty: true, shouldValidate: true });
    form.setValue("labelSetId", labelSetId, { shouldDirty: true });
  }

  function removeItem(): void {
    const index = cardForm
      .getValues("items")
      .findIndex(({ id }) => id === item.id);
    if (index === -1) return;
    updateFormItems(cardForm, (items) =>
      items.filter(({ id }) => id !== item.id),
    );
    onClose();
    showUndoToast(`Removed ${item.name}`, () =>
      updateFormItems(cardForm, (items) => [
        ...items.slice(0, index),
        item,
        ...items.slice(index),
      ]),
    );
  }

  return {
    form,
    addedName,
    applyLabel,
    saveAndClose: () => saveItem(onClose),
    saveAndContinue: () => saveItem(startNextItem),
    removeItem,
    requestClose,
  };
}
