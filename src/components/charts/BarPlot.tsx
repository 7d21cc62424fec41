import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useFormatters } from '../../hooks/useFormatters';
import { useColors } from '../../theme/ThemeProvider';
import { AxisLabel, useLabelWidth } from './AxisLabel';
import type { PlotProps } from './chartTypes';
import { PLOT_HEIGHT, SERIES_ONLY_PROPS } from './plotLayout';

const MAX_BAR_WIDTH = 26;
const BAR_WIDTH_RATIO = 0.66;
/** Keeps a short run visible beside an outlier. */
const MIN_HEIGHT_RATIO = 0.025;

export function BarPlot({ points, slotCount, slotWidth, selectedIndex }: PlotProps): ReactNode {
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const valueLabels = points.map(({ value }) =>
    formatNumber(value, value < 100 ? 'max1' : 'integer'),
  );
  const showsValues = useLabelWidth(valueLabels) <= slotWidth && selectedIndex === null;

  const bars = Array.from({ length: slotCount }, (_, slotIndex) => {
    const point = points.find((candidate) => candidate.slotIndex === slotIndex);
    return {
      value: point ? Math.max(MIN_HEIGHT_RATIO, point.heightRatio) : 0,
      frontColor: slotIndex === selectedIndex ? colors.text : colors.chartBar,
    };
  });

  return (
    <>
      <View style={{ marginLeft: (slotWidth - barWidth) / 2 }}>
        <BarChart
          {...SERIES_ONLY_PROPS}
          data={bars}
          width={slotCount * slotWidth}
          barWidth={barWidth}
          spacing={slotWidth - barWidth}
          initialSpacing={0}
          endSpacing={0}
          barBorderTopLeftRadius={barWidth / 3}
          barBorderTopRightRadius={barWidth / 3}
          disablePress
        />
      </View>
      {showsValues &&
        points.map(({ slotIndex, heightRatio }, index) => (
          <AxisLabel
            key={slotIndex}
            color="text"
            align="center"
            style={[
              styles.value,
              {
                left: slotIndex * slotWidth,
                width: slotWidth,
                bottom: heightRatio * PLOT_HEIGHT,
                backgroundColor: colors.surface,
              },
            ]}
          >
            {valueLabels[index]}
          </AxisLabel>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  value: { position: 'absolute', marginBottom: 3 },
});
