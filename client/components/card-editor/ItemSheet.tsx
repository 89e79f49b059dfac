import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { MedicationLookupSheet } from "@/components/medication-lookup/MedicationLookupSheet";
import { Sheet } from "@/components/Sheet";
import type { CardItem } from "@/lib/cards/cardSchema";
import { spacing } from "@/theme";

import { ItemKindField } from "./ItemKindField";
import { ItemQuantityFields } from "./ItemQuantityFields";
import type { CardForm } from "./types";
import { useItemForm } from "./useItemForm";

interface ItemSheetProps {
  cardForm: CardForm;
  /** An item of the card, or a new one. */
  item: CardItem;
  onClose: () => void;
}

export function ItemSheet({
  cardForm,
  item,
  onClose,
}: ItemSheetProps): ReactElement {
  const { form, addedName, ...actions } = useItemForm(cardForm, item, onClose);
  const [isNew] = useState(
    () => !cardForm.getValues("items").some(({ id }) => id === item.id),
  );
  const [lookupQuery, setLookupQuery] = useState<string | null>(null);
  const isMedication = item.kind === "medication";
  const noun = isMedication ? "medication" : "item";

  return (
    <>
      <Sheet
        title={`${isNew ? "New" : "Edit"} ${noun}`}
        isForm
        onClose={actions.requestClose}
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          hint={addedName && `Added ${addedName}.`}
          autoCorrect={false}
          multiline
          submitBehavior="blurAndSubmit"
        />
        {isMedication ? (
          <>
            <Button
              variant="link"
              icon="search"
              label="Look up label"
              style={styles.lookup}
              onPress={() => setLookupQuery(form.getValues("name"))}
            />
            <FormTextField
              control={form.control}
              name="dose"
              label="Dose"
              autoCapitalize="none"
              autoCorrect={false}
              multiline
              submitBehavior="blurAndSubmit"
            />
          </>
        ) : (
          <ItemKindField control={form.control} />
        )}
        <ItemQuantityFields form={form} />
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          multiline
        />
        <Button
          label={isNew ? "Add to card" : `Save ${noun}`}
          onPress={actions.saveAndClose}
        />
        {isNew ? (
          <Button
            variant="secondary"
            label="Add, then start another"
            onPress={actions.saveAndContinue}
          />
        ) : (
          <Button
            variant="danger"
            icon="trash"
            label="Remove from card"
            onPress={actions.removeItem}
          />
        )}
      </Sheet>
      {lookupQuery !== null && (
        <MedicationLookupSheet
          initialQuery={lookupQuery}
          onSelect={(label) => {
            actions.applyLabel(label);
            setLookupQuery(null);
          }}
          onClose={() => setLookupQuery(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lookup: { alignSelf: "flex-start", marginVertical: -spacing.sm },
});
