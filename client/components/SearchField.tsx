import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";

import { IconButton } from "./IconButton";
import { InputBox } from "./InputBox";

interface SearchFieldProps {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      icon={Search}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
