import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { Badge } from "@/components/Badge";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { CardContentView } from "@/components/cards/CardContentView";
import { CardFreshness } from "@/components/cards/CardFreshness";
import { CardHeaderActions } from "@/components/cards/CardHeaderActions";
import { ConflictBanner } from "@/components/cards/ConflictBanner";
import { MissingCardScreen } from "@/components/cards/MissingCardScreen";
import { RejectionBanner } from "@/components/cards/RejectionBanner";
import { UpdateBanner } from "@/components/cards/UpdateBanner";
import { HoldSuggestions } from "@/components/pick-lists/HoldSuggestions";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ReadOnlyBanner } from "@/components/teams/ReadOnlyBanner";
import { useCard } from "@/hooks/useCard";
import { useCardActions } from "@/hooks/useCardActions";
import { useCardPermissions } from "@/hooks/useCardPermissions";
import { useNow } from "@/hooks/useNow";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useTeamName } from "@/hooks/useTeamName";
import { formatLastUpdate, formatSurgeon } from "@/lib/cards/cardLabels";
import type { Card } from "@/lib/cards/cardSchema";
import { joinDetails } from "@/lib/joinDetails";
import type { RootScreenProps } from "@/navigation/types";
import { showMenu } from "@/stores/overlayStore";

export function CardDetailScreen({
  route,
}: RootScreenProps<"CardDetail">): ReactElement {
  const card = useCard(route.params.cardId);
  return card ? (
    <CardDetail key={card.id} card={card} />
  ) : (
    <MissingCardScreen />
  );
}

function CardDetail({ card }: { card: Card }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const teamName = useTeamName(card.teamId);
  const { canEdit, readOnlyReason } = useCardPermissions(card);
  const actions = useCardActions(card);
  const cardId = card.id;

  const openItemMenu = useStableCallback((itemId: string) => {
    const item = card.items.find(({ id }) => id === itemId);
    if (!item) return;
    showMenu({
      title: item.name,
      actions: [
        {
          label: "Replace this item on other cards",
          icon: "replace",
          onPress: () => navigation.navigate("ReplaceItem", { item }),
        },
      ],
    });
  });

  return (
    <Screen>
      <ScreenHeader
        trailing={<CardHeaderActions card={card} actions={actions} />}
      />
      <CardContentView
        card={card}
        subtitle={joinDetails(formatSurgeon(card), formatLastUpdate(card, now))}
        badges={
          <>
            {teamName !== undefined && <Badge icon="users" label={teamName} />}
            {card.facilityName !== null && (
              <Badge icon="hospital" label={card.facilityName} />
            )}
          </>
        }
        notices={
          <>
            <RejectionBanner recordId={cardId} />
            <ConflictBanner card={card} />
            <UpdateBanner card={card} />
            {readOnlyReason && (
              <ReadOnlyBanner
                reason={readOnlyReason}
                onDuplicate={actions.openDuplicate}
              />
            )}
            <AfterFirstFrame>
              <HoldSuggestions card={card} canEdit={canEdit} />
            </AfterFirstFrame>
          </>
        }
        footer={
          <CardFreshness
            verifiedAt={card.verifiedAt}
            onMarkChecked={canEdit ? actions.markChecked : undefined}
          />
        }
        onPressItem={canEdit ? openItemMenu : undefined}
      />
      <BottomBar
        secondary={
          canEdit && (
            <Button
              variant="secondary"
              icon="pencil"
              label="Edit"
              onPress={() => navigation.navigate("CardEditor", { cardId })}
            />
          )
        }
      >
        <Button
          icon="calendar-days"
          label="Schedule case"
          onPress={() => navigation.navigate("CaseEditor", { cardId })}
        />
      </BottomBar>
    </Screen>
  );
}
