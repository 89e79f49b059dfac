import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { BadgeRow } from "@/components/BadgeRow";
import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { GoBackButton } from "@/components/GoBackButton";
import { GroupedList } from "@/components/GroupedList";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { useCardAccess } from "@/hooks/useCardPermissions";
import { useNow } from "@/hooks/useNow";
import { useScreenRecords } from "@/hooks/useScreenRecords";
import { NO_SURGEON_LABEL } from "@/lib/cards/cardLabels";
import {
  type DeletedCard,
  listDeletedCards,
  RETENTION_DAYS,
} from "@/lib/cards/deletedCards";
import { formatCount } from "@/lib/formatCount";
import { getCardPermissions } from "@/lib/teams/cardPermissions";
import { restoreCard } from "@/stores/cardActions";
import { runAndReportError, showToast } from "@/stores/overlayStore";
import { spacing } from "@/theme";

const WARNING_DAYS = 3;

export function RecentlyDeletedScreen(): ReactElement {
  const access = useCardAccess();
  const now = useNow();
  const cards = useScreenRecords((state) => state.cards);
  const deletedCards = listDeletedCards(cards, now).filter(
    ({ card }) => getCardPermissions(card, access).canDelete,
  );

  return (
    <Screen>
      <ScreenHeader title="Recently deleted" />
      {deletedCards.length === 0 ? (
        <ScreenScrollView>
          <EmptyView
            icon="trash"
            title="Nothing deleted"
            message={`A card that you delete waits here for ${RETENTION_DAYS} days.`}
          >
            <GoBackButton />
          </EmptyView>
        </ScreenScrollView>
      ) : (
        <GroupedList
          sections={[
            {
              title: formatCount(deletedCards.length, "card"),
              items: deletedCards,
            },
          ]}
          titleVariant="overline"
          getKey={({ card }) => card.id}
          renderItem={(deletedCard) => <DeletedCardRow {...deletedCard} />}
        >
          <AppText color="textMuted">
            After {RETENTION_DAYS} days a deleted card is gone for good.
          </AppText>
        </GroupedList>
      )}
    </Screen>
  );
}

function DeletedCardRow({ card, remainingDays }: DeletedCard): ReactElement {
  async function handleRestore(): Promise<void> {
    await restoreCard(card.id);
    showToast({ message: `Restored ${card.procedure}` });
  }

  return (
    <ListRow
      title={card.procedure}
      subtitle={card.surgeonName ?? NO_SURGEON_LABEL}
    >
      <View style={styles.footer}>
        <BadgeRow>
          <Badge
            label={`${formatCount(remainingDays, "day")} left`}
            color={remainingDays <= WARNING_DAYS ? "warning" : "textMuted"}
          />
          {card.conflictOfId !== null && <Badge label="Conflicted copy" />}
        </BadgeRow>
        <Button
          variant="link"
          label="Restore"
          accessibilityLabel={`Restore ${card.procedure}`}
          onPress={() => runAndReportError(handleRestore)}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginBottom: -spacing.sm,
  },
});
