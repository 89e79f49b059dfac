import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useEffect } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Sheet } from "@/components/Sheet";
import { SuggestionChips } from "@/components/SuggestionChips";
import { confirmDiscard } from "@/hooks/useLeaveGuard";
import type { TemplateDraftActions } from "@/hooks/useTemplateDraft";
import {
  createEntrySchema,
  getEditedTexts,
  getEntryValues,
} from "@/lib/templates/entryForm";
import type { PublicEntry } from "@/lib/templates/templateDraft";
import { showUndoToast } from "@/stores/overlayStore";

interface EntrySheetProps {
  entry: PublicEntry;
  actions: TemplateDraftActions;
  onClose: () => void;
}

/** Edits the public text of one entry, or leaves the entry out. */
export function EntrySheet({
  entry,
  actions,
  onClose,
}: EntrySheetProps): ReactElement {
  const { control, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(createEntrySchema(entry)),
    defaultValues: getEntryValues(entry),
    mode: "onChange",
  });
  const { isDirty } = useFormState({ control });
  const mainText = useWatch({
    control,
    name: "text",
    disabled: !entry.suggestions,
  });
  // Publishing opens this sheet on an invalid entry, which must say what is wrong.
  useEffect(() => void trigger(), [trigger]);

  const saveTexts = handleSubmit((values) => {
    actions.editTexts(getEditedTexts(entry, values));
    onClose();
  });

  function excludeEntry(): void {
    actions.setIsIncluded(entry.key, false);
    onClose();
    showUndoToast("Left out of the template", () =>
      actions.setIsIncluded(entry.key, true),
    );
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard("This text will stay as it was.")))
      onClose();
  }

  return (
    <Sheet
      title={`Edit ${entry.label.toLowerCase()}`}
      isForm
      onClose={requestClose}
    >
      <AppText color="textMuted">
        This changes the template, not your card.
      </AppText>
      {entry.texts.map(({ name, label }) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={label}
          autoCorrect={false}
          autoCapitalize={name === "dose" ? "none" : "sentences"}
          multiline
          submitBehavior={entry.isRequired ? "blurAndSubmit" : "newline"}
        />
      ))}
      {entry.suggestions && (
        <SuggestionChips
          suggestions={entry.suggestions}
          text={mainText ?? ""}
          onSelect={(suggestion) =>
            setValue("text", suggestion, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
      {entry.texts.length > 0 && (
        <Button label="Save text" onPress={saveTexts} />
      )}
      {!entry.isRequired && (
        <Button
          variant="secondary"
          icon="eye-off"
          label="Leave out"
          onPress={excludeEntry}
        />
      )}
    </Sheet>
  );
}
