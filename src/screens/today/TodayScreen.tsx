import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DistanceHero } from '../../components/DistanceHero';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { sumTotals } from '../../domain/totals';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetTodaySummaryQuery, type TodaySummary } from '../../store/todayApi';
import { spacing, TOAST_HEIGHT } from '../../theme/tokens';
import { WeekCard } from './WeekCard';
import { WorkoutCard } from './WorkoutCard';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, distanceUnit, formatDate, formatNumber, formatPaceValue } = useFormatters();
  const dayPeriod = useAppSelector((state) => getDayPeriod(state.ui.hour));
  const hasUndoToast = useAppSelector((state) => state.ui.toast?.undoRun !== undefined);
  const query = useGetTodaySummaryQuery(useCalendar());

  function renderSummary(summary: TodaySummary): ReactNode {
    const totals = sumTotals(summary.dailyTotals, { startDate: today, endDate: today });
    const { currentDayCount, longestDayCount } = summary.streaks;
    const hasRuns = longestDayCount > 0;
    return (
      <>
        <DistanceHero
          overline={t('today.distance')}
          distanceM={totals.distanceM}
          metrics={[
            {
              label: t('metrics.averagePace'),
              value: formatPaceValue(totals),
              unit: `/${distanceUnit}`,
            },
            { label: t('metrics.calories'), value: formatNumber(totals.calories), unit: 'kcal' },
            {
              label: t('metrics.streak'),
              icon: 'flame',
              value: formatNumber(currentDayCount),
              unit: t('units.day', { count: currentDayCount }),
            },
          ]}
        />
        {!hasRuns && (
          <EmptyState
            icon="footsteps"
            title={t('today.emptyTitle')}
            message={t('today.emptyMessage')}
          />
        )}
        <WeekCard summary={summary} showsDays={hasRuns} />
        {summary.workout && (
          <WorkoutCard workout={summary.workout} hasRunToday={totals.runCount > 0} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('tabs.Today')}
          caption={`${t(`today.greetings.${dayPeriod}`)} · ${formatDate(today, 'longWithWeekday')}`}
        >
          <Logo size={40} />
        </TabHeader>
      }
      footer={
        <View style={hasUndoToast && styles.aboveToast}>
          <Button
            icon="add"
            label={t('run.add')}
            onPress={() => navigation.navigate('RunForm', {})}
          />
        </View>
      }
    >
      <QueryView query={query} errorTitle={t('today.loadFailed')}>
        {renderSummary}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  aboveToast: { marginBottom: TOAST_HEIGHT + spacing.sm },
});
