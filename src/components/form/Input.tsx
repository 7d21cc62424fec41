import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '../../theme/ThemeProvider';
import { fonts, maxFontScales, radii, textVariants } from '../../theme/tokens';

export interface InputProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  label: string;
  hasError?: boolean;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

/** A themed text box whose border shows focus and errors. */
export function Input({
  label,
  hasError,
  onBlur,
  style,
  ref,
  selectTextOnFocus,
  ...inputProps
}: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.surfaceMuted;

  // The selection is applied asynchronously, so in an empty field it could take the first digit.
  const selectsText = selectTextOnFocus && !isFocused && Boolean(inputProps.value);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  function handleFocus(): void {
    setIsFocused(true);
    // iOS applies selectTextOnFocus only to programmatic focus, not to a tap or autoFocus.
    if (Platform.OS === 'ios' && selectsText) {
      inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
    }
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      maxFontSizeMultiplier={maxFontScales.body}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectTextOnFocus={selectsText}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: isFocused ? colors.surface : colors.surfaceMuted,
          borderColor: hasError ? colors.danger : validBorderColor,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    borderRadius: radii.field,
    borderWidth: 2,
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
  },
});
