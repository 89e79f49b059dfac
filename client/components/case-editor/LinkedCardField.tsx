import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { getSpecialtyStyle } from "@/components/specialtyStyle";
import { useCard } from "@/hooks/useCard";
import type { CaseFormMethods } from "@/hooks/useCaseForm";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import type { Card } from "@/lib/cards/cardSchema";
import { getLinkedCardFields } from "@/lib/cases/linkedCard";
import { joinDetails } from "@/lib/joinDetails";
import { spacing } from "@/theme";

import { CardPickerSheet } from "./CardPickerSheet";

const LINKED_FIELDS = [
  "cardId",
  "procedure",
  "surgeonName",
  "specialty",
] as const;

export function LinkedCardField({
  form,
}: {
  form: CaseFormMethods;
}): ReactElement {
  const card = useCard(useWatch({ control: form.control, name: "cardId" }));
  // On a small phone, or with large text, the procedure needs the icon's width.
  const hasIcon = !useIsShortScreen();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function linkCard(selectedCard: Card): void {
    const values = getLinkedCardFields(selectedCard);
    for (const name of LINKED_FIELDS)
      form.setValue(name, values[name] ?? "", { shouldDirty: true });
    form.clearErrors(LINKED_FIELDS);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListGroup>
        {card ? (
          <View style={styles.row}>
            <View style={styles.card}>
              <ListRow
                title={card.procedure}
                subtitle={joinDetails("Linked card", card.surgeonName)}
                leading={
                  hasIcon && <IconTile {...getSpecialtyStyle(card.specialty)} />
                }
                onPress={() => setIsPickerOpen(true)}
              />
            </View>
            <IconButton
              icon="x"
              variant="plain"
              label="Unlink card"
              onPress={() =>
                form.setValue("cardId", null, { shouldDirty: true })
              }
            />
          </View>
        ) : (
          <ListRow
            title="Link a card"
            subtitle="Fills in the case and adds a pick list"
            leading={<IconTile icon="link" />}
            hasChevron
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <CardPickerSheet
          onSelect={linkCard}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  // The button's own padding replaces the row's.
  card: { flex: 1, marginRight: -spacing.lg },
});
