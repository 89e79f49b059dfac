import { type ReactElement, useRef, useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";
import { DictationTextField } from "@/components/DictationTextField";
import { Sheet } from "@/components/Sheet";
import { WrappingRow } from "@/components/WrappingRow";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { confirmDiscard } from "@/hooks/useLeaveGuard";
import { useServices } from "@/hooks/useServices";
import { getMilestoneLabel } from "@/lib/cases/caseLabels";
import {
  type Case,
  type MilestoneDraft,
  milestoneLabelSchema,
} from "@/lib/cases/caseSchema";
import {
  isWithinMilestoneWindow,
  MILESTONE_WINDOW_MESSAGE,
} from "@/lib/cases/milestoneTime";
import {
  addMilestone,
  deleteMilestone,
  editMilestone,
  restoreMilestone,
} from "@/stores/milestoneActions";
import { showUndoToast } from "@/stores/overlayStore";

import { MilestoneTimeFields } from "./MilestoneTimeFields";

const COMMON_LABELS = [
  "Anesthesia ready",
  "Tourniquet up",
  "Tourniquet down",
  "Specimen out",
  "Implant in",
  "Counts correct",
];

interface MilestoneSheetProps {
  surgicalCase: Case;
  draft: MilestoneDraft;
  onClose: () => void;
}

export function MilestoneSheet(props: MilestoneSheetProps): ReactElement {
  const hasChangesRef = useRef(false);
  const requestClose = useExclusiveAction(async () => {
    const canClose =
      !hasChangesRef.current ||
      (await confirmDiscard("Your changes to this entry will be lost."));
    if (canClose) props.onClose();
  });
  return (
    <Sheet title={getMilestoneLabel(props.draft)} isForm onClose={requestClose}>
      <MilestoneForm
        {...props}
        onChange={() => {
          hasChangesRef.current = true;
        }}
      />
    </Sheet>
  );
}

function MilestoneForm({
  surgicalCase,
  draft,
  onChange,
  onClose,
}: MilestoneSheetProps & { onChange: () => void }): ReactElement {
  const { haptics } = useServices();
  const { id: caseId, startAt } = surgicalCase;
  const [changes, setChanges] = useState<{ at?: string; label?: string }>({});
  const { id, type, at, label } = { ...draft, ...changes };
  const parsedLabel = milestoneLabelSchema.safeParse(label);
  const isTimeValid =
    (id !== undefined && at === draft.at) ||
    isWithinMilestoneWindow(new Date(at), startAt);

  function applyChange(change: typeof changes): void {
    setChanges((current) => ({ ...current, ...change }));
    onChange();
  }

  const saveMilestone = useExclusiveAction(async () => {
    if (!parsedLabel.success || !isTimeValid) return;
    // Only edited fields are written, so a field that synced meanwhile keeps its value.
    const edits =
      changes.label === undefined
        ? changes
        : { ...changes, label: parsedLabel.data };
    if (id) await editMilestone(id, edits);
    else await addMilestone({ caseId, type, at, label: parsedLabel.data });
    haptics.playSuccess();
    onClose();
  });

  return (
    <>
      {type === "custom" && (
        <LabelField
          value={label ?? ""}
          error={parsedLabel.error?.issues[0]?.message}
          onChange={(text) => applyChange({ label: text })}
        />
      )}
      <MilestoneTimeFields
        value={new Date(at)}
        startAt={startAt}
        onChange={(time) => applyChange({ at: time.toISOString() })}
      />
      {!isTimeValid && (
        <Banner
          tone="danger"
          title="Too far from the start"
          message={MILESTONE_WINDOW_MESSAGE}
        />
      )}
      <WrappingRow>
        {id !== undefined && (
          <DeleteButton
            id={id}
            caseId={caseId}
            label={getMilestoneLabel(draft)}
            onDeleted={onClose}
          />
        )}
        <Button
          label="Save entry"
          isDisabled={!parsedLabel.success || !isTimeValid}
          onPress={saveMilestone}
        />
      </WrappingRow>
    </>
  );
}

interface LabelFieldProps {
  value: string;
  error: string | undefined;
  onChange: (label: string) => void;
}

function LabelField({ value, error, onChange }: LabelFieldProps): ReactElement {
  return (
    <>
      <DictationTextField
        label="Label"
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <ChipScroller>
        {COMMON_LABELS.map((label) => (
          <Chip key={label} label={label} onPress={() => onChange(label)} />
        ))}
      </ChipScroller>
    </>
  );
}

interface DeleteButtonProps {
  id: string;
  caseId: string;
  label: string;
  onDeleted: () => void;
}

function DeleteButton({
  label,
  onDeleted,
  ...key
}: DeleteButtonProps): ReactElement {
  const removeMilestone = useExclusiveAction(async () => {
    await deleteMilestone(key);
    onDeleted();
    showUndoToast(`${label} deleted`, () => restoreMilestone(key));
  });
  return (
    <Button
      variant="danger"
      icon="trash"
      label="Delete"
      accessibilityLabel="Delete entry"
      onPress={removeMilestone}
    />
  );
}
