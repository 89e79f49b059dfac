import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { getEntryError } from "@/lib/templates/entryForm";
import type { PublicEntry } from "@/lib/templates/templateDraft";
import { sizes, spacing } from "@/theme";

import { MarkedText } from "./MarkedText";

interface PublicEntryRowProps {
  entry: PublicEntry;
  onPress: () => void;
}

export function PublicEntryRow({
  entry,
  onPress,
}: PublicEntryRowProps): ReactElement {
  const error = getEntryError(entry);
  return (
    <Touchable
      accessibilityHint="Edits what is published"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        {entry.type !== "item" && (
          <AppText variant="label" color="textMuted">
            {entry.label}
          </AppText>
        )}
        {entry.texts
          .filter(({ value }) => value !== "")
          .map(({ key, segments }, index) => (
            <MarkedText
              key={key}
              segments={segments}
              variant={index === 0 ? "body" : "detail"}
            />
          ))}
        {error !== undefined && (
          <AppText variant="label" color="danger">
            {error}
          </AppText>
        )}
      </View>
      {entry.detail !== undefined && (
        <AppText style={styles.detail}>{entry.detail}</AppText>
      )}
      <Icon icon={Pencil} color="textMuted" size={sizes.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.primaryButton,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  detail: { maxWidth: "45%", textAlign: "right" },
});
