import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ProgressBar } from '../../components/ProgressBar';
import { ValueText } from '../../components/ValueText';
import { listDates } from '../../domain/dates';
import type { GoalProgress } from '../../domain/goalProgress';
import { sumTotals } from '../../domain/totals';
import { useFormatters } from '../../hooks/useFormatters';
import type { TodaySummary } from '../../store/todayApi';
import { spacing } from '../../theme/tokens';
import { WeekDayMarker } from './WeekDayMarker';

interface WeekCardProps {
  summary: TodaySummary;
  showsDays: boolean;
}

export function WeekCard({ summary, showsDays }: WeekCardProps): ReactNode {
  const { week, dailyTotals, weeklyGoal } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { distanceUnit, formatDistance, formatDistanceValue } = useFormatters();
  const { distanceM } = sumTotals(dailyTotals, week);

  function describeTarget({ goal, value, status }: GoalProgress): string {
    const remainder =
      status === 'achieved'
        ? t('goals.statuses.achieved')
        : t('goals.toGo', { amount: formatDistanceValue(goal.target - value, 'max2') });
    return `${t('common.ofTarget', { target: formatDistance(goal.target, 'max2') })} · ${remainder}`;
  }

  return (
    <Card>
      <CardHeader title={t('today.thisWeek')}>
        <ValueText
          variant="heading"
          value={formatDistanceValue(distanceM, 'max2')}
          unit={weeklyGoal ? describeTarget(weeklyGoal) : distanceUnit}
          hasMutedUnit
        />
      </CardHeader>
      {weeklyGoal && (
        <ProgressBar label={t('goals.kinds.weekly_distance')} ratio={weeklyGoal.ratio} />
      )}
      {showsDays && (
        <View style={styles.days}>
          {listDates(week).map((date) => (
            <WeekDayMarker
              key={date}
              date={date}
              distanceM={dailyTotals.find((day) => day.date === date)?.distanceM}
            />
          ))}
        </View>
      )}
      {!weeklyGoal && (
        <Button
          variant="soft"
          label={t('today.setGoal')}
          onPress={() => navigation.navigate('GoalForm', {})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -spacing.xs },
});
