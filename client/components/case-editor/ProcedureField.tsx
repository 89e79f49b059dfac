import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";
import type { CaseFormControl } from "@/hooks/useCaseForm";

interface ProcedureFieldProps {
  control: CaseFormControl;
  recentProcedures: readonly string[];
}

/** Procedure names are long, so earlier ones appear only as completions of typed text. */
export function ProcedureField({
  control,
  recentProcedures,
}: ProcedureFieldProps): ReactElement {
  const text = useWatch({ control, name: "procedure" });
  const isPartial = text !== "" && !recentProcedures.includes(text);
  return (
    <FormTextField
      control={control}
      name="procedure"
      label="Procedure"
      autoCorrect={false}
      multiline
      submitBehavior="blurAndSubmit"
      suggestions={isPartial ? recentProcedures : []}
    />
  );
}
