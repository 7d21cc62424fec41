import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { DurationInput } from '../../domain/duration';
import type { FormField } from '../../hooks/useAppForm';
import { LabeledField } from './LabeledField';
import { NumberInput } from './NumberInput';

interface DurationFieldProps {
  label: string;
  field: FormField<DurationInput>;
  isInline?: boolean;
}

/** Hours, minutes and seconds. Focusing the field focuses the minutes. */
export function DurationField({ label, field, isInline }: DurationFieldProps): ReactNode {
  const { value, error, onChange, onBlur, registerInput } = field;
  const { t } = useTranslation();
  const hoursRef = useRef<TextInput>(null);
  const minutesRef = useRef<TextInput>(null);
  const secondsRef = useRef<TextInput>(null);

  useEffect(() => {
    registerInput(minutesRef.current);
  }, [registerInput]);

  function handleMinutesChange(minutes: string): void {
    onChange({ ...value, minutes });
    const isDeletion = minutes.length < value.minutes.length;
    if (/^\d\d$/.test(minutes) && !isDeletion) secondsRef.current?.focus();
  }

  /** Waits one frame for the next input to take focus, and ignores a move within the field. */
  function handleBlur(): void {
    requestAnimationFrame(() => {
      const hasFocus = [hoursRef, minutesRef, secondsRef].some((ref) => ref.current?.isFocused());
      if (!hasFocus) onBlur();
    });
  }

  const inputProps = {
    keyboardType: 'number-pad',
    hasError: error !== undefined,
    onBlur: handleBlur,
  } as const;

  return (
    <LabeledField label={label} error={error} isInline={isInline}>
      <View style={styles.row}>
        <View style={styles.hours}>
          <NumberInput
            {...inputProps}
            ref={hoursRef}
            label={t('form.hours')}
            unit="h"
            value={value.hours}
            onChangeText={(hours) => onChange({ ...value, hours })}
          />
        </View>
        <View style={styles.minutes}>
          <NumberInput
            {...inputProps}
            ref={minutesRef}
            label={t('form.minutes')}
            unit="min"
            placeholder="00"
            value={value.minutes}
            onChangeText={handleMinutesChange}
          />
        </View>
        <View style={styles.seconds}>
          <NumberInput
            {...inputProps}
            ref={secondsRef}
            label={t('form.seconds')}
            unit="s"
            placeholder="00"
            value={value.seconds}
            onChangeText={(seconds) => onChange({ ...value, seconds })}
          />
        </View>
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  hours: { flex: 6.5 },
  minutes: { flex: 8.5 },
  seconds: { flex: 7 },
});
