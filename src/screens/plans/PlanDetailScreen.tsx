import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layoutStyles';
import { ListScreen } from '../../components/ListScreen';
import { StackHeader } from '../../components/StackHeader';
import { listWeeks } from '../../domain/dates';
import { getPlanRange, getWeekIndex } from '../../domain/plan';
import { useCalendar } from '../../hooks/useCalendar';
import type { ScreenProps } from '../../navigation/routes';
import { useGetPlanDetailQuery } from '../../store/plansApi';
import { spacing } from '../../theme/tokens';
import { ActivatePlanButton } from './ActivatePlanButton';
import { PlanCard } from './PlanCard';
import { PlanWeek, useWeekLayout } from './PlanWeek';

export function PlanDetailScreen({ navigation, route }: ScreenProps<'PlanDetail'>): ReactNode {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { weekHeight } = useWeekLayout();
  const query = useGetPlanDetailQuery(route.params.planId);
  const detail = query.isError ? null : query.data;
  const plan = detail?.plan;
  const weeks = useMemo(() => (plan ? listWeeks(getPlanRange(plan)) : []), [plan]);

  return (
    <ListScreen
      header={
        <>
          <StackHeader title={plan?.name ?? t('plans.title')}>
            {plan && (
              <IconButton
                icon="ellipsis-horizontal"
                color="primary"
                label={t('plans.actions')}
                onPress={() => navigation.navigate('PlanActions', { plan })}
              />
            )}
          </StackHeader>
          {plan && (
            <View style={[layout.stack, styles.summary]}>
              <PlanCard plan={plan} showsName={false} />
              {plan.status === 'draft' && <ActivatePlanButton plan={plan} />}
            </View>
          )}
        </>
      }
      query={query}
      errorTitle={t('plans.loadFailed')}
      emptyState={
        <EmptyState
          icon="trash"
          title={t('plans.deleted')}
          message={t('common.noLongerInJournal')}
        />
      }
      testID="plan-weeks"
      // `initialScrollIndex` applies only when the list mounts with its data.
      resetKey={weeks.length}
      data={weeks}
      keyExtractor={(week) => week.startDate}
      renderItem={({ item, index }) =>
        detail ? <PlanWeek detail={detail} week={item} weekIndex={index} /> : null
      }
      getItemLayout={(_, index) => ({ index, length: weekHeight, offset: index * weekHeight })}
      initialScrollIndex={plan && getWeekIndex(plan, route.params.focusDate ?? today)}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  list: { paddingTop: 0, gap: 0 },
});
