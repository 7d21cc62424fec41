import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge, type BadgeAppearance } from '../../components/Badge';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { ItemSummary } from '../../components/ItemSummary';
import { layout } from '../../components/layoutStyles';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import type { GoalStatus } from '../../domain/goal';
import { calculateExpectedProgress, type GoalProgress } from '../../domain/goalProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { describeGoal } from '../../i18n/descriptions';
import { GOAL_APPEARANCE } from './goalAppearance';
import { describeGoalPeriod, describeGoalRemainder, describeGoalValue } from './goalDescriptions';

interface GoalCardProps {
  progress: GoalProgress;
  isShownOnToday: boolean;
  onPress: () => void;
}

const STATUS_APPEARANCE: Record<GoalStatus, BadgeAppearance> = {
  active: { tone: 'blue' },
  achieved: { tone: 'secondary', icon: 'checkmark' },
  expired: { tone: 'neutral' },
};

export function GoalCard({ progress, isShownOnToday, onPress }: GoalCardProps): ReactNode {
  const { goal, status, ratio } = progress;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const expectedProgress = calculateExpectedProgress(progress, formatters.today);
  const barLabel =
    expectedProgress === undefined
      ? t('goals.progress')
      : t('goals.expectedProgress', { percent: formatters.formatPercent(expectedProgress) });

  return (
    <Touchable onPress={onPress}>
      <Card>
        <ItemSummary
          {...GOAL_APPEARANCE[goal.kind]}
          title={describeGoal(goal, t, formatters)}
          subtitle={
            isShownOnToday && goal.endDate === null
              ? t('goals.shownOnToday')
              : describeGoalPeriod(progress, t, formatters)
          }
          badge={<Badge {...STATUS_APPEARANCE[status]} label={t(`goals.statuses.${status}`)} />}
        />
        <ProgressBar
          label={barLabel}
          ratio={ratio}
          expectedProgress={expectedProgress}
          color={status === 'expired' ? 'textSecondary' : 'secondary'}
        />
        <View style={layout.spreadRow}>
          <AppText weight="semibold">{describeGoalValue(progress, t, formatters)}</AppText>
          <Caption>{describeGoalRemainder(progress, t, formatters)}</Caption>
        </View>
      </Card>
    </Touchable>
  );
}
