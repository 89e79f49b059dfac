import type { ReactElement } from "react";

import { Field, type FieldProps } from "./Field";
import { InputBox, type InputBoxProps } from "./InputBox";

export interface TextFieldProps extends FieldProps, InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A labelled input without a microphone: email addresses, codes and numbers. */
export function TextField({
  label,
  error,
  hint,
  labelTrailing,
  footer,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      labelTrailing={labelTrailing}
      footer={footer}
    >
      <InputBox
        aria-label={label}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </Field>
  );
}
