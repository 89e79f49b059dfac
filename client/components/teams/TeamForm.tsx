import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { FormScrollView } from "@/components/ScreenScrollView";
import type { TextFieldProps } from "@/components/TextField";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useServices } from "@/hooks/useServices";
import { useTeamCache } from "@/hooks/useTeams";
import { memberNameSchema, type Team } from "@/lib/teams/teamSchema";
import { getErrorMessage } from "@/stores/errorMessages";
import { updateProfile, useSessionStore } from "@/stores/sessionStore";

interface TeamFormProps {
  title: string;
  description: string;
  submitLabel: string;
  field: Pick<
    TextFieldProps,
    "label" | "placeholder" | "autoCapitalize" | "autoCorrect" | "style"
  > & { hasDictation?: boolean };
  fieldSchema: z.ZodString;
  initialValue?: string;
  sendRequest: (value: string) => Promise<Team>;
  /** Leaves the screen. */
  onSuccess: (team: Team) => void;
}

/** The one-field form that creates, joins or renames a team. It also asks a nameless user for their name. */
export function TeamForm({
  title,
  description,
  submitLabel,
  field,
  fieldSchema,
  initialValue = "",
  sendRequest,
  onSuccess,
}: TeamFormProps): ReactElement {
  const { haptics } = useServices();
  const runPaidAction = usePaidAction();
  const { putTeam } = useTeamCache();
  // The field stays after the name is saved, in case the team request then fails.
  const [isNameMissing] = useState(
    useSessionStore((state) => !state.user?.displayName),
  );
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { value: initialValue, displayName: "" },
    resolver: zodResolver(
      z.object({
        value: fieldSchema,
        displayName: isNameMissing ? memberNameSchema : z.string(),
      }),
    ),
  });
  const { isDirty, errors } = useFormState({ control });
  const allowLeave = useLeaveGuard({
    hasChanges: isDirty,
    message: "What you entered will be lost.",
  });

  const submit = useAsyncAction(
    handleSubmit(({ value, displayName }) =>
      runPaidAction("teams", async () => {
        if (isNameMissing) await updateProfile({ displayName });
        const team = await sendRequest(value);
        putTeam(team);
        haptics.playSuccess();
        allowLeave();
        onSuccess(team);
      }),
    ),
    (error) => setError("root", { message: getErrorMessage(error) }),
  );

  return (
    <Screen>
      <ScreenHeader title={title} />
      <FormScrollView>
        <AppText color="textMuted">{description}</AppText>
        <FormTextField
          control={control}
          name="value"
          autoFocus
          onSubmitEditing={() => submit.run()}
          {...field}
        />
        {isNameMissing && (
          <FormTextField
            control={control}
            name="displayName"
            label="Your name"
            hint="Shown to your team, and on the cards you change."
            autoCapitalize="words"
            autoComplete="name"
            onSubmitEditing={() => submit.run()}
          />
        )}
        {errors.root?.message !== undefined && (
          <Banner tone="danger" title={errors.root.message} />
        )}
        <Button
          label={submitLabel}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      </FormScrollView>
    </Screen>
  );
}
