import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useColors } from '../../theme/ThemeProvider';
import { FieldRow } from './FieldRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps): ReactNode {
  const colors = useColors();

  function handleChange(nextValue: boolean): void {
    void selectionAsync();
    onChange(nextValue);
  }

  return (
    <FieldRow label={label} hint={hint}>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={handleChange}
        disabled={isDisabled}
        accessibilityState={{ disabled: isDisabled }}
        trackColor={{ false: colors.border, true: colors.secondary }}
        ios_backgroundColor={colors.border}
        thumbColor={colors.onGradient}
      />
    </FieldRow>
  );
}
