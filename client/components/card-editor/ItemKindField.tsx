import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { ChipBar } from "@/components/ChipBar";
import { Field } from "@/components/Field";
import { ITEM_KIND_LABELS } from "@/lib/cards/cardLabels";
import type { CardItem, ItemKind } from "@/lib/cards/cardSchema";
import { LIBRARY_CATEGORIES } from "@/lib/supply-library/libraryItems";

const KIND_OPTIONS = LIBRARY_CATEGORIES.map((kind: ItemKind) => ({
  value: kind,
  label: ITEM_KIND_LABELS[kind].singular,
}));

export function ItemKindField({
  control,
}: {
  control: Control<CardItem>;
}): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: "kind" });
  return (
    <Field label="Kind">
      <ChipBar
        label="Kind"
        options={KIND_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
