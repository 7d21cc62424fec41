import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { getRangeEndingOn } from '../../domain/dates';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCalendar } from '../../hooks/useCalendar';
import { useGetStatsQuery, type Stats } from '../../store/statsApi';
import { setStatsDayCount, STATS_DAY_COUNTS } from '../../store/uiSlice';
import { DailyDistanceChart, WeeklyDistanceChart } from './DistanceCharts';
import { PaceChart } from './PaceChart';
import { RecordsCard } from './RecordsCard';
import { StreakCard } from './StreakCard';
import { TotalsCard } from './TotalsCard';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const calendar = useCalendar();
  const dayCount = useAppSelector((state) => state.ui.statsDayCount);
  const range = getRangeEndingOn(calendar.today, dayCount);
  const query = useGetStatsQuery(calendar);

  function renderStats(stats: Stats): ReactNode {
    const { dailyTotals, records } = stats;
    if (records.longestRun === null) {
      return (
        <EmptyState
          icon="stats-chart"
          title={t('stats.emptyTitle')}
          message={t('stats.emptyMessage')}
        >
          <Button
            variant="soft"
            label={t('run.add')}
            onPress={() => navigation.navigate('RunForm', {})}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <TotalsCard dailyTotals={dailyTotals} range={range} />
        <DailyDistanceChart dailyTotals={dailyTotals} range={range} />
        <PaceChart dailyTotals={dailyTotals} range={range} />
        <WeeklyDistanceChart dailyTotals={dailyTotals} />
        <StreakCard stats={stats} />
        <RecordsCard records={records} />
      </>
    );
  }

  return (
    <Screen header={<TabHeader title={t('tabs.Stats')} />}>
      <SegmentedControl
        label={t('stats.period')}
        values={STATS_DAY_COUNTS}
        selectedValue={dayCount}
        getLabel={(count) => t('counts.days', { count })}
        onChange={(count) => dispatch(setStatsDayCount(count))}
      />
      <QueryView query={query} errorTitle={t('stats.loadFailed')}>
        {renderStats}
      </QueryView>
    </Screen>
  );
}
