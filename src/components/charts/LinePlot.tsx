import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

import { sumBy } from '../../domain/totals';
import { useColors } from '../../theme/ThemeProvider';
import type { PlotProps } from './chartTypes';
import { PLOT_HEIGHT, SERIES_ONLY_PROPS } from './plotLayout';

const MAX_MARKER_SIZE = 10;

export function LinePlot({ points, slotCount, slotWidth, selectedIndex }: PlotProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const markerSize = Math.min(MAX_MARKER_SIZE, slotWidth);

  // Only real points are passed, each with its distance to the next, so no value is interpolated.
  const series = points.map(({ slotIndex, heightRatio }, index) => ({
    value: heightRatio,
    spacing: ((points[index + 1]?.slotIndex ?? slotIndex) - slotIndex) * slotWidth,
  }));

  // The library closes the filled area from its uniform spacing, not from that of each point.
  const meanSpacing = sumBy(series, (point) => point.spacing) / (series.length - 1);

  function renderGradient(): ReactNode {
    return (
      <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={colors.secondary} stopOpacity={0.2} />
        <Stop offset="1" stopColor={colors.secondary} stopOpacity={0.04} />
      </LinearGradient>
    );
  }

  return (
    <>
      {points.length > 1 && (
        <LineChart
          {...SERIES_ONLY_PROPS}
          data={series}
          width={slotCount * slotWidth}
          initialSpacing={((points[0]?.slotIndex ?? 0) + 0.5) * slotWidth}
          spacing={meanSpacing}
          endSpacing={slotWidth / 2}
          color={colors.secondary}
          thickness={2.5}
          hideDataPoints
          areaChart
          areaGradientId={gradientId}
          areaGradientComponent={renderGradient}
        />
      )}
      {points.map(({ slotIndex, heightRatio }) => (
        <View
          key={slotIndex}
          testID="chart-marker"
          style={[
            styles.marker,
            {
              left: (slotIndex + 0.5) * slotWidth - markerSize / 2,
              bottom: heightRatio * PLOT_HEIGHT - markerSize / 2,
              width: markerSize,
              height: markerSize,
              borderColor: colors.secondary,
              backgroundColor: slotIndex === selectedIndex ? colors.secondary : colors.surface,
            },
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', borderRadius: MAX_MARKER_SIZE, borderWidth: 2 },
});
