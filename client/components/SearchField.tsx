import type { ReactElement } from "react";
import { type TextInputProps, useWindowDimensions } from "react-native";

import { useDictation } from "@/hooks/useDictation";

import { DictationFeedback } from "./dictation/DictationFeedback";
import { MicrophoneButton } from "./dictation/MicrophoneButton";
import { IconButton } from "./IconButton";
import { InputBox } from "./InputBox";

/** With larger text, only one word fits between the icons. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.3;

export interface SearchFieldProps extends Pick<
  TextInputProps,
  "selection" | "onSelectionChange" | "selectTextOnFocus"
> {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A search box. A dictated phrase replaces its text. */
export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
  ...selectionProps
}: SearchFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const dictation = useDictation({ onPhrase: onChangeText });
  return (
    <>
      <InputBox
        {...selectionProps}
        role="searchbox"
        aria-label={label}
        icon="search"
        placeholder={
          fontScale > MAX_PLACEHOLDER_FONT_SCALE ? "Search" : placeholder
        }
        value={value}
        onChangeText={(text) => {
          dictation.dismissError();
          onChangeText(text);
        }}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        isHighlighted={dictation.status !== "idle"}
        trailing={
          <>
            {value !== "" && (
              <IconButton
                icon="x"
                label="Clear search"
                variant="plain"
                onPress={() => onChangeText("")}
              />
            )}
            <MicrophoneButton dictation={dictation} fieldLabel="search" />
          </>
        }
      />
      <DictationFeedback dictation={dictation} />
    </>
  );
}
