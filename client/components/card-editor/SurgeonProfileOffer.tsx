import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { toSurgeonKey } from "@/lib/cards/cardKeys";
import type { Card } from "@/lib/cards/cardSchema";
import {
  findSurgeonProfile,
  formatProfile,
  PRACTICE_FIELDS,
  PROFILE_FIELDS,
} from "@/lib/cards/surgeonProfiles";

import type { CardFormProps } from "./types";

interface SurgeonProfileOfferProps extends CardFormProps {
  recentCards: readonly Card[];
}

/** Offers the profile of a known surgeon who has just been entered, with the practice fields that are still empty. */
export function SurgeonProfileOffer({
  form,
  recentCards,
}: SurgeonProfileOfferProps): ReactElement | null {
  const surgeonName = useWatch({ control: form.control, name: "surgeonName" });
  const practiceValues = useWatch({
    control: form.control,
    name: PRACTICE_FIELDS,
  });
  const surgeonKey = toSurgeonKey(surgeonName);
  const [answeredSurgeonKey, setAnsweredSurgeonKey] = useState(surgeonKey);
  if (surgeonKey === answeredSurgeonKey) return null;
  const fields = [
    ...PROFILE_FIELDS,
    ...PRACTICE_FIELDS.filter((_, index) => !practiceValues[index]),
  ];
  const profile = findSurgeonProfile(recentCards, surgeonName, fields);
  if (Object.keys(profile).length === 0) return null;

  function applyProfile(): void {
    for (const field of fields) {
      const value = profile[field];
      if (value !== undefined)
        form.setValue(field, value, { shouldDirty: true });
    }
    setAnsweredSurgeonKey(surgeonKey);
  }

  return (
    <Banner
      tone="info"
      icon="user-round-check"
      title={`From ${surgeonName?.trim()}’s other cards`}
      message={formatProfile(profile)}
      action={{ label: "Use these details", onPress: applyProfile }}
      onDismiss={() => setAnsweredSurgeonKey(surgeonKey)}
    />
  );
}
