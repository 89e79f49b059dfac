import { type ReactElement, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { IconButton } from "@/components/IconButton";
import { announceMessage } from "@/hooks/useAnnouncement";
import { useServices } from "@/hooks/useServices";
import { useStableCallback } from "@/hooks/useStableCallback";
import { STEP_LIMIT_MESSAGE, type WorkflowStep } from "@/lib/cards/cardSchema";
import { LIMITS } from "@/lib/limits";
import { showToast, showUndoToast } from "@/stores/overlayStore";
import { spacing } from "@/theme";

import type { CardFormProps } from "./types";

export function StepFields({ form }: CardFormProps): ReactElement {
  const { createId } = useServices();
  const { fields, insert, remove, move } = useFieldArray({
    control: form.control,
    name: "steps",
    keyName: "key",
  });
  const [addedStepId, setAddedStepId] = useState<string>();

  function insertStep(index: number, step: WorkflowStep): void {
    if (form.getValues("steps").length < LIMITS.stepsPerCard)
      insert(index, step, { shouldFocus: false });
    else showToast({ message: STEP_LIMIT_MESSAGE, isError: true });
  }

  const addStep = useStableCallback((index: number) => {
    const id = createId();
    setAddedStepId(id);
    insertStep(index, { id, order: index, text: "" });
  });

  const moveStep = useStableCallback((fromIndex: number, toIndex: number) => {
    move(fromIndex, toIndex);
    announceMessage(`Now step ${toIndex + 1}`);
  });

  const removeStep = useStableCallback((index: number) => {
    const step = { ...form.getValues(`steps.${index}`) };
    remove(index);
    if (step.text !== "")
      showUndoToast("Step removed", () => insertStep(index, step));
  });

  return (
    <>
      {fields.map((step, index) => (
        <StepField
          key={step.key}
          form={form}
          index={index}
          isLast={index === fields.length - 1}
          isNew={step.id === addedStepId}
          onAdd={addStep}
          onMove={moveStep}
          onRemove={removeStep}
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label="Add step"
        onPress={() => addStep(fields.length)}
      />
    </>
  );
}

interface StepFieldProps extends CardFormProps, StepButtonsProps {
  isNew: boolean;
  onAdd: (index: number) => void;
}

function StepField({
  form,
  index,
  isLast,
  isNew,
  onAdd,
  onMove,
  onRemove,
}: StepFieldProps): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name={`steps.${index}.text`}
      label={`Step ${index + 1}`}
      placeholder="What happens next?"
      autoFocus={isNew}
      multiline
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => onAdd(index + 1)}
      labelTrailing={
        <StepButtons
          index={index}
          isLast={isLast}
          onMove={onMove}
          onRemove={onRemove}
        />
      }
    />
  );
}

interface StepButtonsProps {
  index: number;
  isLast: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
}

function StepButtons({
  index,
  isLast,
  onMove,
  onRemove,
}: StepButtonsProps): ReactElement {
  const name = `step ${index + 1}`;
  return (
    <View style={styles.buttons}>
      <IconButton
        variant="plain"
        icon="arrow-up"
        label={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        variant="plain"
        icon="arrow-down"
        label={`Move ${name} down`}
        isDisabled={isLast}
        onPress={() => onMove(index, index + 1)}
      />
      <IconButton
        variant="plain"
        icon="trash"
        label={`Remove ${name}`}
        onPress={() => onRemove(index)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", marginTop: -spacing.md, marginBottom: -6 },
});
