import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { COMPACT_FONT_SCALE, fonts, spacing, textVariants } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Caption } from '../Caption';
import { Input, type InputProps } from './Input';

export interface NumberInputProps extends InputProps {
  unit: string;
}

/**
 * A large number with its unit, centred together. The input fills the box so that all of it is a
 * touch target; an invisible copy of the text positions the unit.
 */
export function NumberInput({
  value,
  unit,
  placeholder = '0',
  ...inputProps
}: NumberInputProps): ReactNode {
  const [unitWidth, handleUnitLayout] = useLayoutSize('width');
  const numberStyle = [styles.number, !value && styles.placeholder];
  return (
    <View>
      <Input
        value={value}
        placeholder={placeholder}
        keyboardType="decimal-pad"
        selectTextOnFocus
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[numberStyle, styles.input, { paddingRight: unitWidth }]}
        {...inputProps}
      />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
        <AppText
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[numberStyle, styles.spacer]}
        >
          {value || placeholder}
        </AppText>
        <View onLayout={handleUnitLayout} style={styles.unit}>
          <Caption weight="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {unit}
          </Caption>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  number: {
    fontFamily: fonts.extraBold,
    fontSize: textVariants.title.fontSize,
    fontVariant: ['tabular-nums'],
  },
  placeholder: { fontFamily: fonts.regular },
  input: { height: 56, paddingLeft: 0, paddingVertical: 0, textAlign: 'center' },
  overlay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  spacer: { flexShrink: 1, opacity: 0 },
  unit: { paddingLeft: spacing.xs, paddingTop: spacing.md },
});
