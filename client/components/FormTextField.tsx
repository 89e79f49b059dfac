import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { DictationTextField } from "./DictationTextField";
import { SuggestionChips } from "./SuggestionChips";
import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "error" | "footer" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  hasDictation?: boolean;
  /** Earlier values, offered as chips under the field. */
  suggestions?: readonly string[];
}

/** A react-hook-form text field. Typing re-renders only this field, and a failed submit focuses it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  hasDictation = true,
  suggestions,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const Input = hasDictation ? DictationTextField : TextField;
  return (
    <Input
      ref={ref}
      value={value ?? ""}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
      footer={
        suggestions && (
          <SuggestionChips
            suggestions={suggestions}
            text={value ?? ""}
            onSelect={onChange}
          />
        )
      }
    />
  );
}
