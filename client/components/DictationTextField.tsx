import { type ReactElement, useEffect, useRef, useState } from "react";

import { useDictation } from "@/hooks/useDictation";
import {
  insertDictatedText,
  type TextSelection,
} from "@/lib/insertDictatedText";

import { DictationFeedback } from "./dictation/DictationFeedback";
import { MicrophoneButton } from "./dictation/MicrophoneButton";
import { TextField, type TextFieldProps } from "./TextField";

/** A text field whose microphone inserts speech at the cursor. A multiline one takes several phrases. */
export function DictationTextField({
  onChangeText,
  trailing,
  footer,
  ...fieldProps
}: TextFieldProps): ReactElement {
  const { label, value, multiline } = fieldProps;
  // Null stands for the end of the text.
  const selectionRef = useRef<TextSelection>(null);
  const textRef = useRef(value);
  // Set only after an insertion: a selection that is always controlled makes the cursor jump.
  const [insertionCursor, setInsertionCursor] = useState<TextSelection>();

  useEffect(() => {
    // The form replaced the text, for example with a suggestion.
    if (value !== textRef.current) selectionRef.current = null;
    textRef.current = value;
  }, [value]);

  function changeText(text: string, cursor?: TextSelection): void {
    textRef.current = text;
    setInsertionCursor(cursor);
    onChangeText(text);
  }

  function insertPhrase(phrase: string): void {
    const { text, cursorIndex } = insertDictatedText(
      textRef.current,
      selectionRef.current,
      phrase,
    );
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    changeText(
      text,
      cursorIndex < text.length ? selectionRef.current : undefined,
    );
  }

  const dictation = useDictation({
    isContinuous: multiline,
    onPhrase: insertPhrase,
  });

  return (
    <TextField
      {...fieldProps}
      isHighlighted={dictation.status !== "idle"}
      selection={insertionCursor}
      onChangeText={(text) => {
        dictation.dismissError();
        changeText(text);
      }}
      onSelectionChange={({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
        setInsertionCursor(undefined);
      }}
      trailing={
        <>
          <MicrophoneButton dictation={dictation} fieldLabel={label} />
          {trailing}
        </>
      }
      footer={
        <>
          <DictationFeedback dictation={dictation} />
          {footer}
        </>
      }
    />
  );
}
