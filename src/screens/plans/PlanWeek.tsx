import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DIVIDER_HEIGHT } from '../../components/Divider';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { DAYS_PER_WEEK, isInRange, type DateRange } from '../../domain/dates';
import { clampToLimits } from '../../domain/limits';
import { sumTargetDistances } from '../../domain/planDay';
import { sumBy } from '../../domain/totals';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { PlanDetail } from '../../store/plansApi';
import { maxFontScales, spacing } from '../../theme/tokens';
import { PlanDayRow } from './PlanDayRow';

interface PlanWeekProps {
  detail: PlanDetail;
  week: DateRange;
  weekIndex: number;
}

interface WeekLayout {
  rowHeight: number;
  weekHeight: number;
}

/** Every week has the same height, so the list opens at any week without measuring the others. */
export function useWeekLayout(): WeekLayout {
  const fontScale = clampToLimits(useWindowDimensions().fontScale, {
    min: 1,
    max: maxFontScales.body,
  });
  const headerHeight = Math.ceil((useIsCompact() ? 60 : 44) * fontScale);
  const rowHeight = Math.ceil(28 + 40 * fontScale);
  return { rowHeight, weekHeight: headerHeight + DAYS_PER_WEEK * (rowHeight + DIVIDER_HEIGHT) };
}

export const PlanWeek = memo(function PlanWeek({
  detail,
  week,
  weekIndex,
}: PlanWeekProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, formatDateRange, formatDistance, formatDistanceValue } = useFormatters();
  const { rowHeight, weekHeight } = useWeekLayout();
  const days = detail.days.filter((day) => isInRange(day.date, week));
  const runs = days.map((day) => detail.runs.find((run) => run.id === day.runId));
  const actualDistanceM = sumBy(runs, (run) => run?.distanceM ?? 0);
  const target = formatDistance(sumTargetDistances(days), 'max1');
  const hasStarted = week.startDate <= today || actualDistanceM > 0;

  return (
    <View style={[styles.week, { height: weekHeight }]}>
      <SectionHeader
        title={`${t('plans.week', { week: weekIndex + 1 })} · ${formatDateRange(week, 'never')}`}
        detail={
          hasStarted
            ? t('common.valueOfTarget', {
                value: formatDistanceValue(actualDistanceM, 'max1'),
                target,
              })
            : target
        }
      />
      <RowGroup>
        {days.map((day, index) => (
          <PlanDayRow
            key={day.id}
            day={day}
            run={runs[index]}
            height={rowHeight}
            onPress={() => navigation.navigate('PlanDay', { planDayId: day.id })}
          />
        ))}
      </RowGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  week: { justifyContent: 'flex-end', gap: spacing.sm },
});
