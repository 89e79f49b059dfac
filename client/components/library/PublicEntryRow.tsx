import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { getEntryError } from "@/lib/templates/entryForm";
import type { PublicEntry } from "@/lib/templates/templateDraft";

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
  const isItem = entry.type === "item";
  return (
    <ListRow
      accessibilityHint="Edits what is published"
      trailing={
        <>
          {isItem && <AppText style={styles.detail}>{entry.detail}</AppText>}
          <Icon name="pencil" color="textMuted" size="sm" />
        </>
      }
      onPress={onPress}
    >
      {!isItem && (
        <AppText variant="label" color="textMuted">
          {entry.label}
        </AppText>
      )}
      {!isItem && entry.detail !== undefined && (
        <AppText>{entry.detail}</AppText>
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
    </ListRow>
  );
}

const styles = StyleSheet.create({
  detail: { maxWidth: "45%", textAlign: "right" },
});
