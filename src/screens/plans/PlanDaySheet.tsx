import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { DayStatusBadge } from '../../components/DayStatusBadge';
import { WORKOUT_APPEARANCE } from '../../components/iconAppearances';
import { ItemSummary } from '../../components/ItemSummary';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { describeWorkout } from '../../i18n/descriptions';
import type { ScreenProps } from '../../navigation/routes';
import { useGetPlanDayDetailQuery, type PlanDayDetail } from '../../store/plansApi';
import { PlanDayActions } from './PlanDayActions';

export function PlanDaySheet({ navigation, route }: ScreenProps<'PlanDay'>): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const query = useGetPlanDayDetailQuery(route.params.planDayId);

  function renderDetail(detail: PlanDayDetail): ReactNode {
    const { day } = detail;
    return (
      <>
        <ItemSummary
          {...WORKOUT_APPEARANCE[day.type]}
          title={describeWorkout(day, t, formatters)}
          subtitle={formatters.formatDate(day.date, 'longWithWeekday')}
          badge={day.status !== 'pending' && <DayStatusBadge status={day.status} />}
          isHeading
        />
        {day.note !== '' && <AppText>{day.note}</AppText>}
        {day.type === 'rest' ? (
          <AppText color="textSecondary">{t('today.restMessage')}</AppText>
        ) : (
          <PlanDayActions detail={detail} />
        )}
      </>
    );
  }

  return (
    <Sheet label={t('run.planWorkout')} onClose={() => navigation.goBack()}>
      <QueryView query={query} errorTitle={t('plans.loadFailed')}>
        {(detail) => detail && renderDetail(detail)}
      </QueryView>
    </Sheet>
  );
}
