import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { DateTimeField } from "@/components/DateTimeField";
import { WrappingRow } from "@/components/WrappingRow";
import type { CaseFormControl } from "@/hooks/useCaseForm";

export function StartFields({
  control,
}: {
  control: CaseFormControl;
}): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "startAt" });
  const valueProps = {
    value: new Date(value),
    onChange: (start: Date) => onChange(start.toISOString()),
  };
  return (
    <WrappingRow>
      <DateTimeField
        label="Date"
        mode="date"
        error={fieldState.error?.message}
        {...valueProps}
      />
      <DateTimeField label="Start time" mode="time" {...valueProps} />
    </WrappingRow>
  );
}
