import type { ComponentType, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getAxisRatio, listTicks } from '../../domain/chartAxis';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useColors } from '../../theme/ThemeProvider';
import { layout } from '../layoutStyles';
import { AxisLabel, useLabelWidth } from './AxisLabel';
import { ChartTooltip } from './ChartTooltip';
import type { ChartScale, ChartSlot, PlotPoint, PlotProps } from './chartTypes';
import { PLOT_HEIGHT, PLOT_TOP_PADDING } from './plotLayout';
import { TimeAxis } from './TimeAxis';

interface ChartFrameProps {
  /** At least one slot has a point. */
  slots: ChartSlot[];
  scale: ChartScale;
  Plot: ComponentType<PlotProps>;
  selectedIndex: number | null;
  onSelect: (slotIndex: number) => void;
}

const TICK_ROW_HEIGHT = 20;

function findNearestSlotIndex(points: PlotPoint[], touchedIndex: number): number {
  return points
    .map((point) => point.slotIndex)
    .reduce((nearest, index) =>
      Math.abs(index - touchedIndex) < Math.abs(nearest - touchedIndex) ? index : nearest,
    );
}

/** Draws both axes around `Plot`, and selects the point nearest to a touch. */
export function ChartFrame({
  slots,
  scale,
  Plot,
  selectedIndex,
  onSelect,
}: ChartFrameProps): ReactNode {
  const colors = useColors();
  const [plotWidth, handlePlotLayout] = useLayoutSize('width');
  const slotWidth = plotWidth / slots.length;
  const axis = scale.calculateAxis(slots.flatMap((slot) => slot.point?.value ?? []));
  const ticks = listTicks(axis);
  const axisWidth = useLabelWidth(ticks.map(scale.formatTick));
  const selectedPoint = selectedIndex === null ? null : slots[selectedIndex]?.point;

  function getHeightRatio(value: number): number {
    return scale.isInverted ? 1 - getAxisRatio(value, axis) : getAxisRatio(value, axis);
  }

  const points = slots.flatMap(({ point }, slotIndex) =>
    point ? { slotIndex, value: point.value, heightRatio: getHeightRatio(point.value) } : [],
  );

  return (
    <View>
      <View style={styles.plotArea}>
        {ticks.map((tick) => (
          <View
            key={tick}
            style={[
              styles.tickRow,
              { bottom: getHeightRatio(tick) * PLOT_HEIGHT - TICK_ROW_HEIGHT / 2 },
            ]}
          >
            <AxisLabel align="right" style={[styles.tickLabel, { width: axisWidth }]}>
              {scale.formatTick(tick)}
            </AxisLabel>
            <View style={[styles.gridLine, { backgroundColor: colors.border }]} />
          </View>
        ))}
        <View
          testID="chart-plot"
          onLayout={handlePlotLayout}
          style={[layout.fill, { marginLeft: axisWidth }]}
        >
          <View style={[StyleSheet.absoluteFill, styles.series]}>
            {plotWidth > 0 && (
              <Plot
                points={points}
                slotCount={slots.length}
                slotWidth={slotWidth}
                selectedIndex={selectedIndex}
              />
            )}
            {selectedPoint && selectedIndex !== null && (
              <ChartTooltip
                text={selectedPoint.description}
                anchorX={(selectedIndex + 0.5) * slotWidth}
                plotWidth={plotWidth}
              />
            )}
          </View>
          <View style={styles.touchColumns}>
            {slots.map((_, slotIndex) => (
              <Pressable
                key={slotIndex}
                testID="chart-slot"
                accessible={false}
                tabIndex={-1}
                onPress={() => onSelect(findNearestSlotIndex(points, slotIndex))}
                style={layout.fill}
              />
            ))}
          </View>
        </View>
      </View>
      <View style={{ marginLeft: axisWidth }}>
        <TimeAxis labels={slots.map((slot) => slot.axisLabel)} slotWidth={slotWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plotArea: { height: PLOT_HEIGHT + PLOT_TOP_PADDING },
  tickRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TICK_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tickLabel: { right: 6 },
  gridLine: { flex: 1, height: 1 },
  series: { pointerEvents: 'none' },
  touchColumns: { flex: 1, flexDirection: 'row' },
});
