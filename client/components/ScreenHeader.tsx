import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconButton } from "./IconButton";

// The header does not scroll, so a larger title would leave little room for the content.
const MAX_TITLE_SCALE = 1.5;

interface HeaderProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a pushed screen. `leading` replaces the back button. */
export function ScreenHeader({
  title,
  leading,
  trailing,
}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {leading ?? (
        <IconButton
          icon="chevron-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            isCentered
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

interface EditorHeaderProps {
  title: string;
  isSaving: boolean;
  onSave: () => void;
}

export function EditorHeader({
  title,
  isSaving,
  onSave,
}: EditorHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={isSaving ? "Saving…" : title}
      leading={
        <Button
          variant="plain"
          label="Cancel"
          onPress={() => navigation.goBack()}
        />
      }
      trailing={
        <Button
          variant="link"
          label="Save"
          isDisabled={isSaving}
          onPress={onSave}
        />
      }
    />
  );
}

/** The large title of a tab. */
export function TabHeader({
  title,
  leading,
  trailing,
}: HeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.wrapping]}>
      {leading}
      <AppText role="heading" variant="title" style={styles.largeTitle}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wrapping: { flexWrap: "wrap", rowGap: spacing.xs },
  title: { flex: 1 },
  largeTitle: { flexGrow: 1 },
  trailing: {
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
});
