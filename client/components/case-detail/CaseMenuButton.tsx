import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { useCaseStatusChange } from "@/hooks/useCaseStatusChange";
import type { Case, CaseStatus } from "@/lib/cases/caseSchema";
import { canApplyStatusAction } from "@/lib/cases/caseStatus";
import { deleteCase, restoreCase } from "@/stores/caseActions";
import {
  type MenuAction,
  requestConfirmation,
  showMenu,
  showUndoToast,
} from "@/stores/overlayStore";

const STATUS_ACTIONS = [
  { action: "reopen", label: "Reopen case", icon: "rotate-ccw" },
  { action: "cancel", label: "Cancel case", icon: "ban" },
] as const;

interface CaseMenuButtonProps {
  surgicalCase: Case;
  status: CaseStatus;
}

export function CaseMenuButton({
  surgicalCase,
  status,
}: CaseMenuButtonProps): ReactElement {
  const navigation = useNavigation();
  const changeStatus = useCaseStatusChange(surgicalCase);
  const { id: caseId, procedure } = surgicalCase;

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this case?",
      message: `“${procedure}”, its timeline and its pick list will be removed from your schedule and log.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps `MissingCaseScreen` out of the closing transition.
    navigation.goBack();
    await deleteCase(caseId);
    showUndoToast("Case deleted", () => restoreCase(caseId));
  }

  const actions: MenuAction[] = [
    {
      label: "Edit case",
      icon: "pencil",
      onPress: () => navigation.navigate("CaseEditor", { caseId }),
    },
    ...STATUS_ACTIONS.filter(({ action }) =>
      canApplyStatusAction(action, status),
    ).map(({ action, ...item }) => ({
      ...item,
      onPress: () => changeStatus(action),
    })),
    {
      label: "Delete case",
      icon: "trash",
      isDestructive: true,
      onPress: confirmAndDelete,
    },
  ];
  return (
    <IconButton
      icon="ellipsis"
      label="Case actions"
      onPress={() => showMenu({ title: "Case actions", actions })}
    />
  );
}
