import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampToLimits } from '../../domain/limits';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { AxisLabel } from './AxisLabel';

interface ChartTooltipProps {
  text: string;
  anchorX: number;
  plotWidth: number;
}

/** A label above the selected slot, kept within the plot, with a guide line down to the axis. */
export function ChartTooltip({ text, anchorX, plotWidth }: ChartTooltipProps): ReactNode {
  const backgroundColor = useColors().inverseSurface;
  const [width, handleLayout] = useLayoutSize('width');
  const translateX = clampToLimits(anchorX - width / 2, { min: 0, max: plotWidth - width });
  return (
    <>
      <View style={[styles.guide, { left: anchorX - 0.5, backgroundColor }]} />
      <View
        onLayout={handleLayout}
        style={[
          styles.label,
          { backgroundColor, opacity: width > 0 ? 1 : 0, transform: [{ translateX }] },
        ]}
      >
        <AxisLabel color="onInverseSurface">{text}</AxisLabel>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', top: 0, bottom: 0, width: 1, opacity: 0.35, zIndex: -1 },
  label: {
    position: 'absolute',
    top: -spacing.sm,
    left: 0,
    borderRadius: radii.pill,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
