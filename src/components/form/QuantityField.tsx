import type { ReactNode } from 'react';

import type { QuantityInput } from '../../domain/quantityInput';
import type { FormField } from '../../hooks/useAppForm';
import { LabeledField } from './LabeledField';
import { NumberInput, type NumberInputProps } from './NumberInput';

interface QuantityFieldProps extends NumberInputProps {
  field: FormField<QuantityInput>;
  hint?: string;
  isInline?: boolean;
}

export function QuantityField({
  field,
  label,
  hint,
  isInline,
  ...inputProps
}: QuantityFieldProps): ReactNode {
  const { value, error, onChange, onBlur, registerInput } = field;
  return (
    <LabeledField label={label} error={error} hint={hint} isInline={isInline}>
      <NumberInput
        ref={registerInput}
        label={label}
        value={value.text}
        hasError={error !== undefined}
        onChangeText={(text) => onChange({ text, exactValue: null })}
        onBlur={onBlur}
        {...inputProps}
      />
    </LabeledField>
  );
}
