import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Read by screen readers. */
  label: string;
  isInvalid?: boolean;
  /** Shows the text as a time, and opens the numeric keypad. */
  isTime?: boolean;
}

/** A bare text box. `TextField` adds a visible label and an error message. */
export function Input({ label, isInvalid, isTime, onFocus, onBlur, style, ...rest }: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      inputMode={isTime ? 'decimal' : undefined}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE.text}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.action}
      {...rest}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        isTime && rest.value !== '' && styles.time,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.control,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  time: { color: colors.time, fontFamily: fonts.semibold, fontVariant: ['tabular-nums'] },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.alert, color: colors.alert },
});
