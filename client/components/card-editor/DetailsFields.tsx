import { type ReactElement, useState } from "react";

import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { FormTextField } from "@/components/FormTextField";
import { CARD_FIELD_LABELS } from "@/lib/cards/cardLabels";
import { listRecentCards } from "@/lib/cards/surgeonProfiles";
import { listDistinctLabels } from "@/lib/distinctLabels";
import { COMMON_SPECIALTIES } from "@/lib/specialties";
import { useRecordStore } from "@/stores/recordStore";

import { SurgeonProfileOffer } from "./SurgeonProfileOffer";
import type { CardFormProps } from "./types";

export function DetailsFields({ form }: CardFormProps): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="procedure"
        label={CARD_FIELD_LABELS.procedure}
        placeholder="Name of the procedure"
        autoCorrect={false}
        multiline
        submitBehavior="blurAndSubmit"
      />
      <AfterFirstFrame>
        <SurgeonFields form={form} />
        <FormTextField
          control={form.control}
          name="alertText"
          label={CARD_FIELD_LABELS.alertText}
          placeholder="Latex-free, no Foley…"
          hint="Pinned to the top of the card."
          multiline
        />
      </AfterFirstFrame>
    </>
  );
}

function SurgeonFields({ form }: CardFormProps): ReactElement {
  // Read once, so that a sync does not move a suggestion under the user's finger.
  const [recentCards] = useState(() =>
    listRecentCards(useRecordStore.getState().cards),
  );
  const surgeonNames = recentCards.map((card) => card.surgeonName);
  const specialties = recentCards.map((card) => card.specialty);
  const facilityNames = recentCards.map((card) => card.facilityName);
  return (
    <>
      <FormTextField
        control={form.control}
        name="surgeonName"
        label={CARD_FIELD_LABELS.surgeonName}
        autoCapitalize="words"
        autoCorrect={false}
        placeholder="Surgeon’s name"
        suggestions={listDistinctLabels(surgeonNames)}
      />
      <SurgeonProfileOffer form={form} recentCards={recentCards} />
      <FormTextField
        control={form.control}
        name="surgeonTitle"
        label={CARD_FIELD_LABELS.surgeonTitle}
        placeholder="Attending, fellow…"
      />
      <FormTextField
        control={form.control}
        name="specialty"
        label={CARD_FIELD_LABELS.specialty}
        autoCapitalize="words"
        autoCorrect={false}
        placeholder="Choose or type"
        suggestions={listDistinctLabels([
          ...specialties,
          ...COMMON_SPECIALTIES,
        ])}
      />
      <FormTextField
        control={form.control}
        name="facilityName"
        label={CARD_FIELD_LABELS.facilityName}
        autoCapitalize="words"
        autoCorrect={false}
        placeholder="Hospital or center"
        suggestions={listDistinctLabels(facilityNames)}
      />
    </>
  );
}
