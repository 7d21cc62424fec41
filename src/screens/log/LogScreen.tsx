import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layoutStyles';
import { ListScreen } from '../../components/ListScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunDeletion } from '../../hooks/useRunDeletion';
import { useGetLogInfiniteQuery } from '../../store/logApi';
import { listLogItems, type LogItem } from './logItems';
import { MonthFilter } from './MonthFilter';
import { RunListItem } from './RunListItem';

export function LogScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatMonth } = useFormatters();
  const month = useAppSelector((state) => state.ui.logMonth);
  const query = useGetLogInfiniteQuery(month);
  const items = useMemo(() => listLogItems(query.data?.pages ?? []), [query.data]);
  const deleteRun = useRunDeletion();
  const { runAction } = useAsyncAction();
  const openRowRef = useRef<SwipeableMethods>(null);

  const handleOpen = useCallback(
    (runId: string) => navigation.navigate('RunDetail', { runId }),
    [navigation],
  );
  const handleDelete = useCallback(
    (runId: string) => runAction(() => deleteRun(runId)),
    [deleteRun, runAction],
  );

  function openRunForm(): void {
    navigation.navigate('RunForm', {});
  }

  function renderItem({ item }: { item: LogItem }): ReactElement {
    if (item.type === 'run') {
      return (
        <RunListItem
          run={item.run}
          holdsRecord={item.holdsRecord}
          openRowRef={openRowRef}
          onOpen={handleOpen}
          onDelete={handleDelete}
        />
      );
    }
    const { runCount, distanceM } = item.totals;
    return (
      <SectionHeader
        title={formatMonth(item.totals.month, 'withYear')}
        detail={`${t('counts.runs', { count: runCount })} · ${formatDistance(distanceM, 'max1')}`}
      />
    );
  }

  return (
    <ListScreen
      header={
        <>
          <TabHeader title={t('tabs.Log')}>
            <Button variant="pill" icon="add" label={t('run.add')} onPress={openRunForm} />
          </TabHeader>
          {(month !== null || items.length > 0) && <MonthFilter />}
        </>
      }
      query={query}
      errorTitle={t('log.loadFailed')}
      emptyState={
        <EmptyState
          icon="journal"
          title={
            month
              ? t('log.emptyMonthTitle', { month: formatMonth(month, 'withYear') })
              : t('log.emptyTitle')
          }
          message={t(month ? 'log.emptyMonthMessage' : 'log.emptyMessage')}
        >
          <Button variant="soft" label={t('log.emptyAction')} onPress={openRunForm} />
        </EmptyState>
      }
      testID="run-list"
      resetKey={month}
      data={items}
      renderItem={renderItem}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      contentContainerStyle={layout.tightStack}
    />
  );
}
