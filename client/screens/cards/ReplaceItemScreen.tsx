import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { AppText } from "@/components/AppText";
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
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { useServices } from "@/hooks/useServices";
import { useTeamName } from "@/hooks/useTeamName";
import { NO_SURGEON_LABEL } from "@/lib/cards/cardLabels";
import { listActiveCards } from "@/lib/cards/cardList";
import type { Card, CardItem } from "@/lib/cards/cardSchema";
import {
  buildReplacement,
  findCardsWithItem,
  listReplacedDoses,
  replaceItem,
  replacementFormSchema,
} from "@/lib/cards/itemReplacement";
import { formatCount } from "@/lib/formatCount";
import { joinDetails } from "@/lib/joinDetails";
import { getCardPermissions } from "@/lib/teams/cardPermissions";
import type { RootScreenProps } from "@/navigation/types";
import { updateCards } from "@/stores/cardActions";
import { showUndoToast } from "@/stores/overlayStore";

export function ReplaceItemScreen({
  route,
}: RootScreenProps<"ReplaceItem">): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Replace item" />
      <AfterFirstFrame>
        <ReplaceItemForm item={route.params.item} />
      </AfterFirstFrame>
    </Screen>
  );
}

function ReplaceItemForm({ item }: { item: CardItem }): ReactElement {
  const navigation = useNavigation();
  const { createId } = useServices();
  const access = useCardAccess();
  const allCards = useScreenRecords((state) => state.cards);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const form = useForm({
    resolver: zodResolver(replacementFormSchema),
    defaultValues: { name: "", dose: null },
  });
  const { isDirty } = useFormState({ control: form.control });
  const allowLeave = useLeaveGuard({
    hasChanges: isDirty,
    message: "The replacement that you entered will be lost.",
  });

  const cards = findCardsWithItem(listActiveCards(allCards), item).filter(
    (card) => getCardPermissions(card, access).canEdit,
  );
  const cardIds = cards.map(({ id }) => id);
  const selectedIds = cardIds.filter((id) => !excludedIds.has(id));
  const isAllSelected = selectedIds.length === cardIds.length;

  const submit = useAsyncAction(
    form.handleSubmit(async (values) => {
      const replacement = buildReplacement(item, values);
      const undo = await updateCards(selectedIds, (card) => ({
        items: replaceItem(card.items, item, replacement, createId),
      }));
      allowLeave();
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
    <>
      <GroupedList
        sections={[
          { title: `On ${formatCount(cards.length, "card")}`, items: cards },
        ]}
        titleVariant="overline"
        getKey={(card) => card.id}
        renderItem={(card) => (
          <AffectedCardRow
            card={card}
            item={item}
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
          onPress={submit.runAction}
        />
      </BottomBar>
    </>
  );
}

interface AffectedCardRowProps {
  card: Card;
  item: CardItem;
  isChecked: boolean;
  onToggle: () => void;
}

function AffectedCardRow({
  card,
  item,
  ...checkRowProps
}: AffectedCardRowProps): ReactElement {
  const teamName = useTeamName(card.teamId);
  return (
    <CheckRow
      title={card.procedure}
      subtitle={joinDetails(card.surgeonName ?? NO_SURGEON_LABEL, teamName)}
      {...checkRowProps}
    >
      {listReplacedDoses(card, item).map((dose, index) => (
        <AppText key={index} variant="detail">
          Now: {dose}
        </AppText>
      ))}
    </CheckRow>
  );
}
