import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { AppText, type AppTextProps } from '../AppText';

const CHARACTER_WIDTH = 7;
const LABEL_GAP = 9;

/** Returns a width that fits the longest of `labels`, with a gap to its neighbour. */
export function useLabelWidth(labels: string[]): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const maxLength = Math.max(...labels.map((label) => label.replace(/[.,]/g, '').length));
  return (maxLength * CHARACTER_WIDTH + LABEL_GAP) * fontScale;
}

export function AxisLabel(props: AppTextProps): ReactNode {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
  );
}
