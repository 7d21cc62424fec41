import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getRangeEndingOn } from '../../domain/dates';
import { useCalendar } from '../../hooks/useCalendar';
import type { Stats } from '../../store/statsApi';
import { DailyDistanceChart, WeeklyDistanceChart } from './DistanceCharts';
import { PaceChart } from './PaceChart';
import { RecordsCard } from './RecordsCard';
import { StreakCard } from './StreakCard';
import { TotalsCard } from './TotalsCard';

interface StatsCardsProps {
  stats: Stats;
  dayCount: number;
}

export const StatsCards = memo(function StatsCards({
  stats,
  dayCount,
}: StatsCardsProps): ReactNode {
  const { dailyTotals, records } = stats;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const range = getRangeEndingOn(useCalendar().today, dayCount);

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
});
