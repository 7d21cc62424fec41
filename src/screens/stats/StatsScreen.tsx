import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCalendar } from '../../hooks/useCalendar';
import { useGetStatsQuery } from '../../store/statsApi';
import { setStatsDayCount, STATS_DAY_COUNTS } from '../../store/uiSlice';
import { StatsCards } from './StatsCards';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dayCount = useAppSelector((state) => state.ui.statsDayCount);
  const query = useGetStatsQuery(useCalendar());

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
        {(stats) => <StatsCards stats={stats} dayCount={dayCount} />}
      </QueryView>
    </Screen>
  );
}
