import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import {
  fonts,
  maxFontScales,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
