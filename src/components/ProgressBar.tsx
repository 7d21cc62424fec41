import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  ratio: number;
  /** Draws a marker at this ratio. */
  expectedProgress?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  ratio,
  expectedProgress,
  color = 'secondary',
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.min(1, ratio) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      {percent > 0 && (
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      )}
      {expectedProgress !== undefined && (
        <View
          style={[
            styles.marker,
            {
              left: `${expectedProgress * 100}%`,
              backgroundColor: colors.text,
              borderColor: colors.surface,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, minWidth: 10, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: 5,
    marginLeft: -3,
    borderWidth: 1.5,
    borderRadius: 2,
  },
});
