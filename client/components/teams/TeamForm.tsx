import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { FormScrollView } from "@/components/ScreenScrollView";
import type { TextFieldProps } from "@/components/TextField";
import { type TeamFormOptions, useTeamForm } from "@/hooks/useTeamForm";

interface TeamFormProps extends TeamFormOptions {
  title: string;
  description: string;
  submitLabel: string;
  field: Omit<TextFieldProps, "value" | "onChangeText"> & {
    hasDictation?: boolean;
  };
}

/** The one-field form that creates, joins or renames a team. It also asks a nameless user for their name. */
export function TeamForm({
  title,
  description,
  submitLabel,
  field,
  ...options
}: TeamFormProps): ReactElement {
  const { control, hasNameField, requestError, isSubmitting, submitForm } =
    useTeamForm(options);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <FormScrollView>
        <AppText color="textMuted">{description}</AppText>
        <FormTextField
          control={control}
          name="value"
          autoFocus
          onSubmitEditing={submitForm}
          {...field}
        />
        {hasNameField && (
          <FormTextField
            control={control}
            name="displayName"
            label="Your name"
            hint="Shown to your team, and on the cards you change."
            autoCapitalize="words"
            autoComplete="name"
            onSubmitEditing={submitForm}
          />
        )}
        {requestError !== undefined && (
          <Banner tone="danger" title={requestError} />
        )}
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </FormScrollView>
    </Screen>
  );
}
