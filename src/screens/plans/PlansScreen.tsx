import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layoutStyles';
import { ListScreen } from '../../components/ListScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { Touchable } from '../../components/Touchable';
import { useCalendar } from '../../hooks/useCalendar';
import { useGetPlanOverviewQuery } from '../../store/plansApi';
import { ActivePlanCard } from './ActivePlanCard';
import { PlanCard } from './PlanCard';

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetPlanOverviewQuery(useCalendar().today);
  const plans = query.data?.plans ?? [];
  const activePlan = plans.find((plan) => plan.status === 'active');
  const otherPlans = plans.filter((plan) => plan !== activePlan);

  function openEditor(): void {
    navigation.navigate('PlanEditor', {});
  }

  return (
    <ListScreen
      header={
        <TabHeader title={t('tabs.Plans')}>
          <Button variant="pill" icon="add" label={t('plans.new')} onPress={openEditor} />
        </TabHeader>
      }
      query={query}
      errorTitle={t('plans.loadFailed')}
      emptyState={
        <EmptyState icon="calendar" title={t('plans.emptyTitle')} message={t('plans.emptyMessage')}>
          <Button variant="soft" label={t('plans.emptyAction')} onPress={openEditor} />
        </EmptyState>
      }
      data={activePlan ? [activePlan, ...otherPlans] : otherPlans}
      renderItem={({ item: plan }) => (
        <View style={layout.stack}>
          {activePlan && plan === otherPlans[0] && <SectionHeader title={t('plans.otherPlans')} />}
          <Touchable onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}>
            {plan === activePlan ? (
              <ActivePlanCard plan={plan} currentDay={query.data?.currentDay ?? null} />
            ) : (
              <PlanCard plan={plan} />
            )}
          </Touchable>
        </View>
      )}
    />
  );
}
