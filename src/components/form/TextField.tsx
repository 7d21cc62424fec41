import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FormField } from '../../hooks/useAppForm';
import { spacing } from '../../theme/tokens';
import { Input, type InputProps } from './Input';
import { LabeledField } from './LabeledField';

interface TextFieldProps extends InputProps {
  field: FormField<string>;
  isInline?: boolean;
}

export function TextField({ field, label, isInline, ...inputProps }: TextFieldProps): ReactNode {
  const { value, error, onChange, onBlur, registerInput } = field;
  return (
    <LabeledField label={label} error={error} isInline={isInline}>
      <Input
        ref={registerInput}
        label={label}
        value={value}
        hasError={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, paddingHorizontal: spacing.md, paddingVertical: 10 },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
