import { MILESTONE_LABELS } from "@/lib/cases/caseLabels";
import type {
  Case,
  Milestone,
  MilestoneDraft,
  MilestoneType,
} from "@/lib/cases/caseSchema";
import {
  isWithinMilestoneWindow,
  MILESTONE_WINDOW_MESSAGE,
} from "@/lib/cases/milestoneTime";
import { findLatestMilestone } from "@/lib/cases/timeline";
import type { DateFormat } from "@/lib/dateFormat";
import { editCase } from "@/stores/caseActions";
import {
  addMilestone,
  deleteMilestone,
  editMilestone,
} from "@/stores/milestoneActions";
import { showDialog, showUndoToast } from "@/stores/overlayStore";

import { useDateFormat } from "./useDateFormat";
import { useExclusiveAction } from "./useExclusiveAction";
import { useServices } from "./useServices";

type WindowChoice = "move" | "enter";

const WINDOW_CHOICE_LABELS: Record<WindowChoice, string> = {
  move: "Move case to now",
  enter: "Enter an earlier time",
};

/** Returns the recommended choice first. Moving a started case would count the time since its entries as duration. */
function listWindowChoices(
  isPastCase: boolean,
  hasEntries: boolean,
): WindowChoice[] {
  if (!isPastCase) return ["move"];
  return hasEntries ? ["enter", "move"] : ["move", "enter"];
}

function promptForWindow(
  { startAt }: Case,
  hasEntries: boolean,
  now: Date,
  { formatDateTime }: DateFormat,
): Promise<WindowChoice | null> {
  return showDialog<WindowChoice>({
    title: `This case is set for ${formatDateTime(startAt)}`,
    message: hasEntries
      ? `${MILESTONE_WINDOW_MESSAGE} Moving the case leaves its logged times as they are.`
      : MILESTONE_WINDOW_MESSAGE,
    choices: listWindowChoices(new Date(startAt) < now, hasEntries).map(
      (value, index) => ({
        value,
        label: WINDOW_CHOICE_LABELS[value],
        variant: index === 0 ? "primary" : "secondary",
      }),
    ),
  });
}

function promptForDuplicate(
  { type, at }: Milestone,
  { formatTime }: DateFormat,
): Promise<"replace" | "add" | null> {
  return showDialog({
    title: "Replace or add?",
    message: `${MILESTONE_LABELS[type]} is already logged at ${formatTime(at)}.`,
    choices: [
      { label: "Replace", value: "replace", variant: "primary" },
      { label: "Add another", value: "add", variant: "secondary" },
    ],
  });
}

interface RecorderOptions {
  surgicalCase: Case;
  timeline: readonly Milestone[];
  /** Opens the milestone editor: to label a custom entry or to enter an earlier time. */
  onEdit: (draft: MilestoneDraft) => void;
}

/** Returns the handler of a milestone button. It records the time of the tap, not of the last prompt. */
export function useMilestoneRecorder({
  surgicalCase,
  timeline,
  onEdit,
}: RecorderOptions): (type: MilestoneType) => void {
  const { haptics } = useServices();
  const dateFormat = useDateFormat();
  const { id: caseId, startAt } = surgicalCase;

  async function storeMilestone(
    { id: replacedId, ...values }: MilestoneDraft,
    isCaseMoved: boolean,
  ): Promise<void> {
    const { type, at } = values;
    const replaced = timeline.find(({ id }) => id === replacedId);
    if (isCaseMoved) await editCase(caseId, { startAt: at });
    if (replaced) await editMilestone(replaced.id, { at });
    const id = replaced?.id ?? (await addMilestone({ ...values, caseId }));
    haptics.playSuccess();
    if (type === "custom") {
      onEdit({ ...values, id });
      return;
    }
    showUndoToast(
      `${MILESTONE_LABELS[type]} at ${dateFormat.formatTime(at)}`,
      async () => {
        if (replaced) await editMilestone(id, { at: replaced.at });
        else await deleteMilestone({ id, caseId });
        if (isCaseMoved) await editCase(caseId, { startAt });
      },
    );
  }

  async function recordMilestone(type: MilestoneType): Promise<void> {
    const now = new Date();
    const windowChoice = isWithinMilestoneWindow(now, startAt)
      ? "keep"
      : await promptForWindow(
          surgicalCase,
          timeline.length > 0,
          now,
          dateFormat,
        );
    if (windowChoice === null) return;

    const duplicate =
      type === "custom" ? undefined : findLatestMilestone(timeline, type);
    const duplicateChoice = duplicate
      ? await promptForDuplicate(duplicate, dateFormat)
      : "add";
    if (duplicateChoice === null) return;

    const replaced = duplicateChoice === "replace" ? duplicate : undefined;
    const draft = {
      id: replaced?.id,
      type,
      label: null,
      at: now.toISOString(),
    };
    if (windowChoice === "enter")
      onEdit({ ...draft, at: (replaced ?? timeline.at(-1))?.at ?? startAt });
    else await storeMilestone(draft, windowChoice === "move");
  }

  return useExclusiveAction(recordMilestone);
}
