import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { DayStatusBadge } from '../../components/DayStatusBadge';
import { WORKOUT_APPEARANCE } from '../../components/iconAppearances';
import { ItemSummary } from '../../components/ItemSummary';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { describeEffort, describePlanWeek, describeWorkout } from '../../i18n/descriptions';
import type { TodayWorkout } from '../../store/todayApi';
import { WorkoutActions } from './WorkoutActions';

interface WorkoutCardProps {
  workout: TodayWorkout;
  hasRunToday: boolean;
}

export function WorkoutCard({
  workout: { plan, day, run },
  hasRunToday,
}: WorkoutCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isRestDay = day.type === 'rest';
  const weekText = describePlanWeek(plan, day.date, t);
  const note = day.note || (isRestDay ? t('today.restMessage') : '');
  const isPending = day.status === 'pending';
  const planText = isPending ? `${plan.name} · ${weekText}` : plan.name;

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}>
        <ItemSummary
          {...WORKOUT_APPEARANCE[day.type]}
          title={isRestDay ? t('today.restDay') : describeWorkout(day, t, formatters)}
          subtitle={run ? describeEffort(run, t, formatters) : planText}
          badge={!isPending && <DayStatusBadge status={day.status} />}
          hasChevron={isPending}
        />
      </Touchable>
      {isPending && note !== '' && <Caption numberOfLines={3}>{note}</Caption>}
      {isPending && !isRestDay && <WorkoutActions day={day} hasRunToday={hasRunToday} />}
    </Card>
  );
}
