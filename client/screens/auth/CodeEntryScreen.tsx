import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { FormScrollView } from "@/components/ScreenScrollView";
import { TextField } from "@/components/TextField";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { CODE_LENGTH, extractCode } from "@/lib/auth/signInSchemas";
import type { RootScreenProps } from "@/navigation/types";
import { getErrorMessage } from "@/stores/errorMessages";
import { showToast } from "@/stores/overlayStore";
import { requestSignInCode, verifySignInCode } from "@/stores/sessionStore";
import { spacing, textStyles } from "@/theme";

export function CodeEntryScreen({
  route,
}: RootScreenProps<"CodeEntry">): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown): void {
    setErrorMessage(getErrorMessage(error));
  }

  const verify = useAsyncAction(
    (fullCode: string) => verifySignInCode(email, fullCode),
    showError,
  );
  const resend = useAsyncAction(async () => {
    await requestSignInCode(email);
    setCode("");
    setErrorMessage(undefined);
    showToast({ message: "A new code is on its way." });
  }, showError);

  function handleChangeText(text: string): void {
    const nextCode = extractCode(text, code);
    // A ninth digit must not spend another of the limited guesses.
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) verify.runAction(nextCode);
  }

  function handleSubmit(): void {
    if (code.length === CODE_LENGTH) verify.runAction(code);
    else setErrorMessage(`Enter all ${CODE_LENGTH} digits.`);
  }

  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView>
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            Check your email
          </AppText>
          <AppText color="textMuted">
            Enter the {CODE_LENGTH}-digit code we sent to{" "}
            <AppText variant="bodyStrong">{email}</AppText>.
          </AppText>
        </View>
        <TextField
          label="Sign-in code"
          hint="Not there after a minute? Look in your spam folder."
          error={errorMessage}
          value={code}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        />
        <Button
          label="Sign in"
          isLoading={verify.isRunning}
          onPress={handleSubmit}
        />
        <Button
          variant="link"
          label="Send a new code"
          isLoading={resend.isRunning}
          onPress={resend.runAction}
        />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  code: { ...textStyles.code, minHeight: 64, textAlign: "center" },
});
