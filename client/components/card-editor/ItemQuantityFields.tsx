import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/Field";
import { Stepper } from "@/components/Stepper";
import type { CardItem } from "@/lib/cards/cardSchema";
import { LIMITS } from "@/lib/limits";
import { spacing } from "@/theme";

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function ItemQuantityFields({
  form,
}: {
  form: UseFormReturn<CardItem>;
}): ReactElement {
  const [quantity, holdQuantity] = useWatch({
    control: form.control,
    name: ["quantity", "holdQuantity"],
  });

  function stepHoldQuantity(step: number): void {
    const item = form.getValues();
    form.setValue(
      "holdQuantity",
      clampValue(item.holdQuantity + step, 0, item.quantity),
      { shouldDirty: true },
    );
  }

  function stepQuantity(step: number): void {
    form.setValue(
      "quantity",
      clampValue(form.getValues("quantity") + step, 1, LIMITS.itemQuantity),
      { shouldDirty: true },
    );
    stepHoldQuantity(0);
  }

  return (
    <View style={styles.row}>
      <Field label="Quantity">
        <Stepper
          label="quantity"
          value={quantity}
          minimum={1}
          maximum={LIMITS.itemQuantity}
          onStep={stepQuantity}
        />
      </Field>
      <Field label="Hold (unopened)">
        <Stepper
          label="hold"
          value={holdQuantity}
          minimum={0}
          maximum={quantity}
          onStep={stepHoldQuantity}
        />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
});
