import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, useFormState } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ChoiceField } from "@/components/ChoiceField";
import { Field } from "@/components/Field";
import { FormTextField } from "@/components/FormTextField";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { FormScrollView } from "@/components/ScreenScrollView";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useServices } from "@/hooks/useServices";
import {
  profileSchema,
  USER_ROLE_LABELS,
  USER_ROLES,
} from "@/lib/account/profile";
import type { RootScreenProps } from "@/navigation/types";
import { getErrorMessage } from "@/stores/errorMessages";
import { updateProfile, useSessionStore } from "@/stores/sessionStore";

const ROLE_OPTIONS = USER_ROLES.map((value) => ({
  value,
  label: USER_ROLE_LABELS[value],
}));

export function ProfileScreen({
  navigation,
}: RootScreenProps<"Profile">): ReactElement {
  const { haptics } = useServices();
  const user = useSessionStore((state) => state.user);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: {
      displayName: user?.displayName ?? "",
      role: user?.role ?? "other",
    },
    resolver: zodResolver(profileSchema),
  });
  const { field: roleField } = useController({ control, name: "role" });
  const { isDirty, errors } = useFormState({ control });
  const allowLeave = useLeaveGuard({
    hasChanges: isDirty,
    message: "The changes to your profile will be lost.",
  });

  const save = useAsyncAction(
    handleSubmit(async (profile) => {
      await updateProfile(profile);
      haptics.playSuccess();
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    }),
    (error) => setError("root", { message: getErrorMessage(error) }),
  );

  return (
    <Screen>
      <ScreenHeader title="Profile" />
      <FormScrollView>
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          hint="Shown to your teams, and on the cards you change."
          autoCapitalize="words"
          autoComplete="name"
        />
        <ChoiceField
          label="Role"
          options={ROLE_OPTIONS}
          value={roleField.value}
          onChange={roleField.onChange}
        />
        <Field
          label="Email"
          hint="Used only to sign in. Your teams don’t see it."
        >
          <AppText>{user?.email}</AppText>
        </Field>
        {errors.root && (
          <Banner
            tone="danger"
            title="Your profile wasn’t saved"
            message={errors.root.message}
          />
        )}
        <Button
          label="Save profile"
          isLoading={save.isRunning}
          onPress={save.runAction}
        />
      </FormScrollView>
    </Screen>
  );
}
