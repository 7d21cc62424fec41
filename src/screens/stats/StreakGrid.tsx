import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AxisLabel } from '../../components/charts/AxisLabel';
import { getMonth, listDates, listWeeks, type LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import type { PeriodProps } from './PeriodProps';

const MIN_OPACITY = 0.3;
const FULL_OPACITY_DISTANCE_M = 12_000;
const CELL_GAP = 3;

/** One column per week and one cell per day. A longer distance gives a stronger colour. */
export const StreakGrid = memo(function StreakGrid({ range, dailyTotals }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { today, formatMonth } = useFormatters();
  const weeks = listWeeks(range);
  const distancesByDate = new Map(dailyTotals.map((day) => [day.date, day.distanceM]));

  function getCellStyle(date: LocalDate): ViewStyle {
    const distanceM = distancesByDate.get(date);
    if (distanceM === undefined) {
      return { backgroundColor: date > today ? colors.surface : colors.surfaceMuted };
    }
    const intensity = Math.min(1, distanceM / FULL_OPACITY_DISTANCE_M);
    return {
      backgroundColor: colors.chartBar,
      opacity: MIN_OPACITY + (1 - MIN_OPACITY) * intensity,
    };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('stats.gridSummary', { count: dailyTotals.length, weekCount: weeks.length })}
    >
      <View style={styles.grid}>
        {weeks.map((week) => (
          <View key={week.startDate} style={styles.week}>
            {listDates(week).map((date) => (
              <View key={date} style={[styles.cell, getCellStyle(date)]} />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.months}>
        {weeks.map(({ startDate, endDate }, index) => {
          const month = getMonth(endDate);
          if (startDate > `${month}-01`) return null;
          const isAtTrailingEdge = index >= weeks.length - 2;
          const position: ViewStyle = isAtTrailingEdge
            ? { right: 0 }
            : { left: `${(index / weeks.length) * 100}%` };
          return (
            <AxisLabel key={month} style={[styles.month, position]}>
              {formatMonth(month, 'short')}
            </AxisLabel>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: CELL_GAP },
  week: { flex: 1, gap: CELL_GAP },
  cell: { aspectRatio: 1, borderRadius: 4 },
  months: { height: 22 },
  month: { position: 'absolute', top: spacing.sm },
});
