import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/FormTextField";
import { SuggestionChips } from "@/components/SuggestionChips";
import { CARD_FIELD_LABELS } from "@/lib/cards/cardLabels";
import { spacing } from "@/theme";

import type { CardFormProps } from "./types";

interface SuggestedTextFieldProps extends CardFormProps {
  name: "surgeonName" | "specialty" | "facilityName";
  placeholder: string;
  suggestions: readonly string[];
}

/** A card field with its earlier values one tap away. */
export function SuggestedTextField({
  form,
  name,
  placeholder,
  suggestions,
}: SuggestedTextFieldProps): ReactElement {
  const text = useWatch({ control: form.control, name });
  return (
    <View style={styles.field}>
      <FormTextField
        control={form.control}
        name={name}
        label={CARD_FIELD_LABELS[name]}
        placeholder={placeholder}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SuggestionChips
        suggestions={suggestions}
        text={text ?? ""}
        onSelect={(suggestion) =>
          form.setValue(name, suggestion, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
