import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { createThemedStyles, radii, spacing } from "@/theme";

interface PickerFrameProps {
  title: string;
  canConfirm?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/**
 * A title, Cancel and Done around an inline picker. It is a modal and not a `Sheet`,
 * whose pan gesture would compete with the picker's wheels.
 */
export function PickerFrame({
  title,
  canConfirm = true,
  onConfirm,
  onCancel,
  children,
}: PickerFrameProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onCancel}
        />
        <ScrollView
          testID="date-time-picker"
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.panel}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <Button variant="link" label="Cancel" onPress={onCancel} />
          </View>
          <View style={styles.picker}>{children}</View>
          <Button label="Done" isDisabled={!canConfirm} onPress={onConfirm} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: colors.scrim,
  },
  panel: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 480,
    maxHeight: "92%",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  picker: { alignItems: "center" },
}));
