import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '../../theme/ThemeProvider';
import { fonts, maxFontScales, radii, textVariants } from '../../theme/tokens';

export interface InputProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  label: string;
  hasError?: boolean;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

/** A themed text box whose border shows focus and errors. */
export function Input({ label, hasError, onBlur, style, ...inputProps }: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.surfaceMuted;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={maxFontScales.body}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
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
