import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { getPrintMenuActions } from "@/components/export/printMenuActions";
import { IconButton } from "@/components/IconButton";
import type { CardActions } from "@/hooks/useCardActions";
import { useCardPermissions } from "@/hooks/useCardPermissions";
import { useCardSharingActions } from "@/hooks/useCardSharingActions";
import { useHasPaidPlan } from "@/hooks/useHasPaidPlan";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useCardPrintActions } from "@/hooks/usePrintActions";
import { useStartCaseNow } from "@/hooks/useStartCaseNow";
import type { Card } from "@/lib/cards/cardSchema";
import { type MenuAction, showMenu } from "@/stores/overlayStore";

interface CardHeaderActionsProps {
  card: Card;
  actions: CardActions;
}

export function CardHeaderActions({
  card,
  actions,
}: CardHeaderActionsProps): ReactElement {
  const startCase = useStartCaseNow(card);
  const menuActions = useCardMenuActions(card, actions);
  return (
    <>
      <Button
        variant="pill"
        icon="play"
        label="Start now"
        isLoading={startCase.isRunning}
        onPress={startCase.runAction}
      />
      <IconButton
        icon="ellipsis"
        label="Card actions"
        onPress={() =>
          showMenu({ title: "Card actions", actions: menuActions })
        }
      />
    </>
  );
}

function useCardMenuActions(card: Card, actions: CardActions): MenuAction[] {
  const navigation = useNavigation();
  const { canEdit, canDelete, canShare, canUnshare } = useCardPermissions(card);
  const sharingActions = useCardSharingActions(card);
  const printActions = useCardPrintActions(card);
  const hasPaidPlan = useHasPaidPlan();
  const runPaidAction = usePaidAction();

  const menuActions: (MenuAction | false)[] = [
    { label: "Duplicate", icon: "copy", onPress: actions.openDuplicate },
    canEdit && {
      label: "Mark as checked",
      icon: "badge-check",
      onPress: actions.markChecked,
    },
    ...sharingActions,
    (canShare || canUnshare) && {
      label: "Publish as template",
      icon: "globe",
      badge: hasPaidPlan ? undefined : "Premium",
      onPress: () =>
        runPaidAction("publish-template", async () =>
          navigation.navigate("PublishTemplate", { cardId: card.id }),
        ),
    },
    ...getPrintMenuActions(printActions),
    canDelete && {
      label: "Delete",
      icon: "trash",
      isDestructive: true,
      onPress: actions.confirmDelete,
    },
  ];
  return menuActions.filter((action) => action !== false);
}
