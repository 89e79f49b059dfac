import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { type Control, useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { hasErrorStatus } from "@/api/errors";
import { memberNameSchema, type Team } from "@/lib/teams/teamSchema";
import { getErrorMessage } from "@/stores/errorMessages";
import { updateProfile, useSessionStore } from "@/stores/sessionStore";

import { useAsyncAction } from "./useAsyncAction";
import { useLeaveGuard } from "./useLeaveGuard";
import { usePaidAction } from "./usePaidAction";
import { useServices } from "./useServices";
import { useTeamCache } from "./useTeams";

export interface TeamFormOptions {
  fieldSchema: z.ZodString;
  initialValue?: string;
  sendRequest: (value: string) => Promise<Team>;
  /** Leaves the screen. Not called if the user already has. */
  onSuccess: (team: Team) => void;
}

interface TeamFormState {
  control: Control<{ value: string; displayName: string }>;
  hasNameField: boolean;
  requestError: string | undefined;
  isSubmitting: boolean;
  submitForm: () => void;
}

export function useTeamForm({
  fieldSchema,
  initialValue = "",
  sendRequest,
  onSuccess,
}: TeamFormOptions): TeamFormState {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const runPaidAction = usePaidAction();
  const { putTeam } = useTeamCache();
  // The field stays after the name is saved, in case the team request then fails.
  const [hasNameField] = useState(
    useSessionStore((state) => !state.user?.displayName),
  );
  const nameSchema = hasNameField ? memberNameSchema : z.string();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { value: initialValue, displayName: "" },
    resolver: zodResolver(
      z.object({ value: fieldSchema, displayName: nameSchema }),
    ),
  });
  const { isDirty, errors } = useFormState({ control });
  const allowLeave = useLeaveGuard({
    hasChanges: isDirty,
    message: "What you entered will be lost.",
  });

  async function saveTeam(value: string, displayName: string): Promise<void> {
    if (hasNameField) await updateProfile({ displayName });
    const team = await sendRequest(value);
    putTeam(team);
    haptics.playSuccess();
    allowLeave();
    if (navigation.isFocused()) onSuccess(team);
  }

  const { runAction, isRunning } = useAsyncAction(
    handleSubmit(({ value, displayName }) =>
      runPaidAction("teams", () => saveTeam(value, displayName)),
    ),
    // A 404 is about the field's value, such as an unknown invite code.
    (error) =>
      setError(hasErrorStatus(error, 404) ? "value" : "root", {
        message: getErrorMessage(error),
      }),
  );
  return {
    control,
    hasNameField,
    requestError: errors.root?.message,
    isSubmitting: isRunning,
    submitForm: () => runAction(),
  };
}
