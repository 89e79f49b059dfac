import { type ReactElement, useEffect } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Dialog } from "@/stores/overlayStore";
import { createThemedStyles, radii, spacing } from "@/theme";

export function DialogView({ dialog }: { dialog: Dialog }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAndroidBack(dialog.onCancel);
  useAnnouncement(`${dialog.title} ${dialog.message}`);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={dialog.title}
      collapsable={false}
      onAccessibilityEscape={dialog.onCancel}
      style={[
        styles.scrim,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.dialog}>
          <AppText role="heading" variant="section">
            {dialog.title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {dialog.message}
          </AppText>
          {dialog.buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
          <Button
            variant="secondary"
            label={dialog.cancelLabel}
            onPress={dialog.onCancel}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.md },
}));
