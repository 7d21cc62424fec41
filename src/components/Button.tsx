import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing, type TextVariant } from '../theme/tokens';
import { tones, type ColorPair } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';
import { Touchable } from './Touchable';

interface ButtonAppearance extends ColorPair {
  textVariant: TextVariant;
  minHeight: number;
  borderRadius: number;
}

const REGULAR_SIZE = { textVariant: 'body', minHeight: 48, borderRadius: radii.button } as const;

const VARIANTS = {
  filled: {
    ...REGULAR_SIZE,
    foreground: 'onPrimary',
    background: 'primary',
    textVariant: 'heading',
    minHeight: 54,
  },
  soft: { ...REGULAR_SIZE, ...tones.primary },
  neutral: { ...REGULAR_SIZE, ...tones.neutral, foreground: 'text' },
  destructive: { ...REGULAR_SIZE, ...tones.danger },
  pill: {
    ...tones.primary,
    textVariant: 'caption',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
} as const satisfies Record<string, ButtonAppearance>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
}

export function Button({ label, onPress, variant = 'filled', icon }: ButtonProps): ReactNode {
  const { foreground, background, textVariant, minHeight, borderRadius } = VARIANTS[variant];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[layout.tightRow, styles.button, { backgroundColor, minHeight, borderRadius }]}
    >
      {icon && <Icon name={icon} color={foreground} size={variant === 'filled' ? 22 : 18} />}
      <AppText
        variant={textVariant}
        weight="bold"
        color={foreground}
        align="center"
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
