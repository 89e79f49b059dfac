import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import {
  createThemedStyles,
  type IconName,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  textStyles,
  useActiveColorScheme,
  useColors,
} from "@/theme";

import { Icon } from "./Icon";

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Buttons inside the box, after the text. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Shows the focus border without keyboard focus. */
  isHighlighted?: boolean;
}

/** The bordered text input that `TextField` and `SearchField` share. */
export function InputBox({
  icon,
  trailing,
  isInvalid = false,
  isHighlighted = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        (isFocused || isHighlighted) && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="textMuted" />
        </View>
      )}
      <TextInput
        cursorColor={colors.accentText}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "flex-start",
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accentText,
    boxShadow: `0 0 0 1px ${colors.accentText}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  icon: { alignSelf: "center", marginLeft: 14, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    color: colors.text,
    // A line height would misalign single-line text on iOS.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  multiline: {
    paddingTop: 13,
    paddingBottom: 13,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: "top",
  },
}));
