import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ListGroup } from "@/components/ListGroup";
import { Panel } from "@/components/Panel";
import { formatOpenAndHold, groupItemsByKind } from "@/lib/cards/cardItems";
import {
  ITEM_KIND_LABELS,
  type LabelledValue,
  listFilledFields,
} from "@/lib/cards/cardLabels";
import type { CardContent } from "@/lib/cards/cardSchema";
import { spacing } from "@/theme";

import { ItemList } from "./ItemList";
import { StepList } from "./StepList";

interface CardSection {
  title: string;
  detail?: string;
  content: ReactElement;
}

/** Returns the card's non-empty sections in reading order. */
export function buildCardSections(
  card: Pick<
    CardContent,
    "positionNotes" | "skinPreparation" | "items" | "steps" | "notes"
  >,
  onPressItem?: (itemId: string) => void,
): CardSection[] {
  const sections: CardSection[] = [];
  const setupFields = listFilledFields(card, [
    "positionNotes",
    "skinPreparation",
  ]);
  if (setupFields.length > 0) {
    sections.push({
      title: "Setup",
      content: <FieldList fields={setupFields} />,
    });
  }
  for (const { kind, items } of groupItemsByKind(card.items)) {
    sections.push({
      title: ITEM_KIND_LABELS[kind].plural,
      detail: formatOpenAndHold(items),
      content: <ItemList items={items} onPressItem={onPressItem} />,
    });
  }
  if (card.steps.length > 0) {
    sections.push({ title: "Steps", content: <StepList steps={card.steps} /> });
  }
  if (card.notes !== "") {
    sections.push({
      title: "Notes",
      content: (
        <Panel>
          <AppText selectable>{card.notes}</AppText>
        </Panel>
      ),
    });
  }
  return sections;
}

function FieldList({ fields }: { fields: LabelledValue[] }): ReactElement {
  return (
    <ListGroup>
      {fields.map(({ label, value }) => (
        <View key={label} style={styles.field}>
          <AppText variant="overline" color="textMuted">
            {label}
          </AppText>
          <AppText>{value}</AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  field: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
