import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { BadgeRow } from "@/components/BadgeRow";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { getSpecialtyStyle } from "@/components/specialtyStyle";
import { useTeamName } from "@/hooks/useTeamName";
import { formatCardSize } from "@/lib/cards/cardItems";
import type { Card } from "@/lib/cards/cardSchema";
import { joinDetails } from "@/lib/joinDetails";
import { useHasUnseenUpdate } from "@/stores/seenCardStore";
import { useSyncStore } from "@/stores/syncStore";

interface CardRowProps {
  card: Card;
  onPress: (cardId: string) => void;
}

export function CardRow({ card, onPress }: CardRowProps): ReactElement {
  const teamName = useTeamName(card.teamId);
  const hasUnseenUpdate = useHasUnseenUpdate(card);
  const isRejected = useSyncStore((state) =>
    state.rejections.some(({ id }) => id === card.id),
  );
  return (
    <ListRow
      title={card.procedure}
      subtitle={joinDetails(formatCardSize(card), teamName)}
      leading={<IconTile {...getSpecialtyStyle(card.specialty)} />}
      onPress={() => onPress(card.id)}
    >
      <BadgeRow>
        {hasUnseenUpdate && <Badge label="Updated" color="info" />}
        {card.conflictOfId !== null && (
          <Badge label="Conflicted copy" color="warning" icon="git-compare" />
        )}
        {isRejected && (
          <Badge label="Not synced" color="danger" icon="cloud-alert" />
        )}
      </BadgeRow>
    </ListRow>
  );
}
