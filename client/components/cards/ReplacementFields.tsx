import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";
import { FormTextField } from "@/components/FormTextField";
import { Panel } from "@/components/Panel";
import type { CardItem } from "@/lib/cards/cardSchema";
import type { ReplacementForm } from "@/lib/cards/itemReplacement";
import { searchLibrary } from "@/lib/supply-library/searchLibrary";

const MAX_SUGGESTION_COUNT = 8;

interface ReplacementFieldsProps {
  item: CardItem;
  form: UseFormReturn<ReplacementForm>;
}

export function ReplacementFields({
  item,
  form,
}: ReplacementFieldsProps): ReactElement {
  return (
    <>
      <Panel>
        <AppText variant="overline" color="textMuted">
          Replace
        </AppText>
        <AppText variant="heading">{item.name}</AppText>
        <AppText variant="detail" color="textMuted">
          Each card keeps its quantity, hold and note.
        </AppText>
      </Panel>
      <FormTextField
        control={form.control}
        name="name"
        label="Replace with"
        autoCorrect={false}
      />
      {item.kind === "medication" ? (
        <FormTextField
          control={form.control}
          name="dose"
          label="Dose"
          hint="Goes on every ticked card. The old doses are removed."
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <LibrarySuggestions form={form} />
      )}
    </>
  );
}

function LibrarySuggestions({
  form,
}: Pick<ReplacementFieldsProps, "form">): ReactElement | null {
  const name = useWatch({ control: form.control, name: "name" });
  const libraryItems = searchLibrary(name).items.slice(0, MAX_SUGGESTION_COUNT);
  if (
    libraryItems.length === 0 ||
    libraryItems.some((libraryItem) => libraryItem.name === name)
  )
    return null;
  return (
    <ChipScroller>
      {libraryItems.map((libraryItem) => (
        <Chip
          key={libraryItem.id}
          label={libraryItem.name}
          onPress={() =>
            form.setValue("name", libraryItem.name, { shouldValidate: true })
          }
        />
      ))}
    </ChipScroller>
  );
}
