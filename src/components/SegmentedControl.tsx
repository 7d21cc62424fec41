import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

const TRACK_INSET = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();

  function selectValue(value: Value): void {
    void selectionAsync();
    onChange(value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant="caption"
                weight="bold"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.field },
  segment: { flexGrow: 1, minWidth: 56, minHeight: MIN_TOUCH_SIZE, padding: TRACK_INSET },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field - TRACK_INSET,
    paddingHorizontal: spacing.md,
  },
});
