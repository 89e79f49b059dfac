import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BrandMark } from "@/components/BrandMark";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Icon } from "@/components/Icon";
import { Screen } from "@/components/Screen";
import { FormScrollView } from "@/components/ScreenScrollView";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { emailFormSchema } from "@/lib/auth/signInSchemas";
import type { RootScreenProps } from "@/navigation/types";
import { getErrorMessage } from "@/stores/errorMessages";
import { requestSignInCode, useSessionStore } from "@/stores/sessionStore";
import { spacing } from "@/theme";

const WELCOME_TEXT = {
  title: "Every surgeon’s setup, in your pocket.",
  message: "Preference cards and your case log, with or without a signal.",
};

const EXPIRED_TEXT = {
  title: "Sign in again to keep syncing.",
  message: "Your cards, cases and unsynced changes are still on this phone.",
};

export function SignInScreen({
  navigation,
}: RootScreenProps<"SignIn">): ReactElement {
  const isCompact = useIsShortScreen();
  const expiredUser = useSessionStore((state) => state.user);
  const { title, message } = expiredUser ? EXPIRED_TEXT : WELCOME_TEXT;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: expiredUser?.email ?? "" },
  });
  const submit = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await requestSignInCode(email);
      navigation.navigate("CodeEntry", { email });
    }),
    (error) => setError("email", { message: getErrorMessage(error) }),
  );

  return (
    <Screen>
      <FormScrollView contentContainerStyle={styles.content}>
        <View style={styles.form}>
          <BrandMark size={64} />
          <View style={styles.introduction}>
            <AppText role="heading" variant={isCompact ? "title" : "display"}>
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
          </View>
          <FormTextField
            control={control}
            name="email"
            label="Email"
            placeholder="you@example.org"
            hasDictation={false}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            onSubmitEditing={() => submit.runAction()}
          />
          <Button
            label="Email me a code"
            isLoading={submit.isRunning}
            onPress={submit.runAction}
          />
          {expiredUser && (
            <Button
              variant="secondary"
              label="Keep working offline"
              onPress={() => navigation.goBack()}
            />
          )}
          <AppText variant="detail" color="textMuted" isCentered>
            No password. The code works for 10 minutes.
          </AppText>
        </View>
        <View style={styles.footer}>
          <Icon name="shield-check" color="textMuted" size="sm" />
          <AppText variant="detail" color="textMuted" style={styles.footerText}>
            Scrubset never asks for patient information.
          </AppText>
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    paddingHorizontal: spacing.xl,
  },
  form: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.lg,
    paddingTop: spacing.lg,
  },
  introduction: { gap: spacing.md, marginVertical: spacing.sm },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  footerText: { flexShrink: 1 },
});
