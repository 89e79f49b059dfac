import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { ChoiceField } from "@/components/ChoiceField";
import { FormTextField } from "@/components/FormTextField";
import { CARD_FIELD_LABELS, HAND_LABELS } from "@/lib/cards/cardLabels";
import { HANDS } from "@/lib/cards/cardSchema";

import type { CardFormProps } from "./types";

const HAND_OPTIONS = HANDS.map((hand) => ({
  value: hand,
  label: HAND_LABELS[hand],
}));

export function SetupFields({ form }: CardFormProps): ReactElement {
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="gloveSize"
        label={CARD_FIELD_LABELS.gloveSize}
        placeholder="Size, type, under, over"
        multiline
        submitBehavior="blurAndSubmit"
      />
      <HandField form={form} />
      <FormTextField
        control={control}
        name="music"
        label={CARD_FIELD_LABELS.music}
        placeholder="Station or genre"
      />
      <FormTextField
        control={control}
        name="positionNotes"
        label={CARD_FIELD_LABELS.positionNotes}
        placeholder="Supine, arms tucked…"
        multiline
      />
      <FormTextField
        control={control}
        name="skinPreparation"
        label={CARD_FIELD_LABELS.skinPreparation}
        placeholder="Solution and area"
        multiline
      />
    </>
  );
}

/** Tapping the selected hand again unsets it. */
function HandField({ form }: CardFormProps): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: "hand" });
  return (
    <ChoiceField
      label={CARD_FIELD_LABELS.hand}
      options={HAND_OPTIONS}
      value={value}
      onChange={(hand) => onChange(hand === value ? null : hand)}
    />
  );
}
