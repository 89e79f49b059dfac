import type { ReactElement } from "react";

import { TextField, type TextFieldProps } from "./TextField";

export function DictationTextField(props: TextFieldProps): ReactElement {
  return <TextField {...props} />;
}
