import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { ReplacementFields } from "@/components/cards/ReplacementFields";
import { CheckRow } from "@/components/CheckRow";
import { GroupedList } from "@/components/GroupedList";
import { ListGroup } from "@/components/ListGroup";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCardAccess } from "@/hooks/useCardPermissions";
import { NO_SURGEON_LABEL } from "@/lib/cards/cardLabels";
import { listActiveCards } from "@/lib/cards/cardList";
import {
  buildReplacement,
  findCardsWithItem,
  replaceItem,
  replacementFormSchema,
} from "@/lib/cards/itemReplacement";
import { formatCount } from "@/lib/formatCount";
import { getCardPermissions } from "@/lib/teams/cardPermissions";
import type { RootScreenProps } from "@/navigation/types";
import { updateCards } from "@/stores/cardActions";
import { showUndoToast } from "@/stores/overlayStore";
import { useRecordStore } from "@/stores/recordStore";
import { getServices } from "@/stores/runtime";

export function ReplaceItemScreen({
  navigation,
  route,
}: RootScreenProps<"ReplaceItem">): ReactElement {
  const { item } = route.params;
  const access = useCardAccess();
  const allCards = useRecordStore((state) => state.cards);
  const cards = findCardsWithItem(listActiveCards(allCards), item).filter(
    (card) => getCardPermissions(card, access).canEdit,
  );
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const cardIds = cards.map(({ id }) => id);
  const selectedIds = cardIds.filter((id) => !excludedIds.has(id));
  const isAllSelected = selectedIds.length === cardIds.length;
  const form = useForm({
    resolver: zodResolver(replacementFormSchema),
    defaultValues: { name: "", dose: null },
  });

  const submit = useAsyncAction(
    form.handleSubmit(async (values) => {
      const replacement = buildReplacement(values);
      const undo = await updateCards(selectedIds, (card) => ({
        items: replaceItem(
          card.items,
          item,
          replacement,
          getServices().createId,
        ),
      }));
      navigation.goBack();
      showUndoToast(
        `Replaced on ${formatCount(selectedIds.length, "card")}`,
        undo,
      );
    }),
  );

  function toggleCard(cardId: string): void {
    setExcludedIds((current) => {
      const next = new Set(current);
      if (!next.delete(cardId)) next.add(cardId);
      return next;
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Replace item" />
      <GroupedList
        sections={[
          { title: `On ${formatCount(cards.length, "card")}`, items: cards },
        ]}
        titleVariant="overline"
        getKey={(card) => card.id}
        renderItem={(card) => (
          <CheckRow
            title={card.procedure}
            subtitle={card.surgeonName ?? NO_SURGEON_LABEL}
            isChecked={!excludedIds.has(card.id)}
            onToggle={() => toggleCard(card.id)}
          />
        )}
      >
        <ReplacementFields item={item} form={form} />
        <ListGroup>
          <CheckRow
            title="All cards"
            isChecked={isAllSelected}
            onToggle={() =>
              setExcludedIds(new Set(isAllSelected ? cardIds : []))
            }
          />
        </ListGroup>
      </GroupedList>
      <BottomBar>
        <Button
          label={`Replace on ${formatCount(selectedIds.length, "card")}`}
          isDisabled={selectedIds.length === 0}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      </BottomBar>
    </Screen>
  );
}
