import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layoutStyles';
import { ListScreen } from '../../components/ListScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { hasGoalEnded } from '../../domain/goal';
import { calculateExpectedProgress } from '../../domain/goalProgress';
import { useCalendar } from '../../hooks/useCalendar';
import type { ScreenProps } from '../../navigation/routes';
import { useGetGoalOverviewQuery } from '../../store/goalsApi';
import { GoalCard } from './GoalCard';

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>): ReactNode {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const query = useGetGoalOverviewQuery(calendar);
  const goals = query.data?.goals ?? [];
  const openGoals = goals.filter(({ goal }) => !hasGoalEnded(goal, calendar.today));
  const endedGoals = goals.filter(({ goal }) => hasGoalEnded(goal, calendar.today));
  const hasMarker = goals.some(
    (progress) => calculateExpectedProgress(progress, calendar.today) !== undefined,
  );

  function openNewGoalForm(): void {
    navigation.navigate('GoalForm', {});
  }

  return (
    <ListScreen
      header={
        <StackHeader title={t('goals.title')}>
          <TextButton label={t('common.add')} onPress={openNewGoalForm} />
        </StackHeader>
      }
      query={query}
      errorTitle={t('goals.loadFailed')}
      emptyState={
        <EmptyState icon="flag" title={t('goals.emptyTitle')} message={t('goals.emptyMessage')}>
          <Button variant="soft" label={t('goals.add')} onPress={openNewGoalForm} />
        </EmptyState>
      }
      ListFooterComponent={
        hasMarker ? <Caption align="center">{t('goals.markerHint')}</Caption> : null
      }
      data={[...openGoals, ...endedGoals]}
      keyExtractor={({ goal }) => goal.id}
      renderItem={({ item }) => (
        <View style={layout.stack}>
          {item === endedGoals[0] && <SectionHeader title={t('goals.ended')} />}
          <GoalCard
            progress={item}
            isShownOnToday={item.goal.id === query.data?.weeklyGoalId}
            onPress={() => navigation.navigate('GoalForm', { goal: item.goal })}
          />
        </View>
      )}
    />
  );
}
