import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { HeroCard } from '../../components/HeroCard';
import { layout } from '../../components/layoutStyles';
import { getPlanRange, type PlanSummary } from '../../domain/plan';
import type { PlanDay } from '../../domain/planDay';
import { useFormatters } from '../../hooks/useFormatters';
import { describePlanWeek, describeWorkout } from '../../i18n/descriptions';
import { spacing } from '../../theme/tokens';
import { PlanCompletion } from './PlanCompletion';

interface ActivePlanCardProps {
  plan: PlanSummary;
  currentDay: PlanDay | null;
}

export function ActivePlanCard({ plan, currentDay }: ActivePlanCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { today, formatDate, formatDateRange } = formatters;
  const position =
    today < plan.startDate
      ? t('plans.startsOn', { date: formatDate(plan.startDate, 'short') })
      : describePlanWeek(plan, today, t);

  return (
    <HeroCard overline={`${t('plans.statuses.active')} · ${position}`}>
      <View style={[layout.stack, styles.content]}>
        <View>
          <AppText variant="value" color="onGradient">
            {plan.name}
          </AppText>
          <Caption color="onGradient">{formatDateRange(getPlanRange(plan), 'always')}</Caption>
        </View>
        {currentDay && (
          <AppText weight="semibold" color="onGradient">
            {t('plans.todayWorkout', { workout: describeWorkout(currentDay, t, formatters) })}
          </AppText>
        )}
        <PlanCompletion plan={plan} isOnGradient />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: spacing.sm },
});
