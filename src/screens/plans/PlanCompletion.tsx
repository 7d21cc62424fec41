import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { layout } from '../../components/layoutStyles';
import { ProgressBar } from '../../components/ProgressBar';
import { calculateCompletion, type PlanSummary } from '../../domain/plan';
import { useFormatters } from '../../hooks/useFormatters';

interface PlanCompletionProps {
  plan: PlanSummary;
  isOnGradient?: boolean;
}

const GRADIENT_BAR_COLORS = { color: 'onGradient', trackColor: 'onGradientMuted' } as const;

export function PlanCompletion({ plan, isOnGradient }: PlanCompletionProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const ratio = calculateCompletion(plan);
  return (
    <View style={layout.tightStack}>
      <ProgressBar
        label={t('plans.completion')}
        ratio={ratio}
        {...(isOnGradient && GRADIENT_BAR_COLORS)}
      />
      <View style={layout.spreadRow}>
        <Caption color={isOnGradient ? 'onGradient' : 'textSecondary'}>
          {t('plans.doneOfTotal', { done: plan.doneCount, count: plan.workoutCount })}
        </Caption>
        <AppText weight="bold" color={isOnGradient ? 'onGradient' : 'text'}>
          {formatPercent(ratio)}
        </AppText>
      </View>
    </View>
  );
}
