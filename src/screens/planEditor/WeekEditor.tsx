import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { layout } from '../../components/layoutStyles';
import { TextButton } from '../../components/TextButton';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '../../domain/dates';
import { sumTargetDistances } from '../../domain/planDay';
import {
  copyWeekForward,
  countDiscardedWorkouts,
  countWeeks,
  getWeekDays,
  moveDay,
  type DraftDay,
} from '../../domain/planDraft';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { spacing } from '../../theme/tokens';
import { WeekDayList } from './WeekDayList';
import { WeekSelector } from './WeekSelector';

interface WeekEditorProps {
  /** The days of the whole plan. */
  days: DraftDay[];
  startDate: LocalDate;
  initialWeekIndex: number;
  onDaysChange: (days: DraftDay[]) => void;
  onEditDay: (day: DraftDay) => void;
}

export function WeekEditor({
  days,
  startDate,
  initialWeekIndex,
  onDaysChange,
  onEditDay,
}: WeekEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const requestConfirmation = useConfirmation();
  const showSuccess = useSuccessToast();
  const [selectedWeekIndex, setSelectedWeekIndex] = useState(initialWeekIndex);
  const weekCount = countWeeks(days);
  const weekIndex = Math.min(selectedWeekIndex, weekCount - 1);
  const dayOffset = weekIndex * DAYS_PER_WEEK;
  const weekDays = getWeekDays(days, weekIndex);
  const workoutCount = weekDays.filter((day) => day.type !== 'rest').length;
  const distanceText = formatDistance(sumTargetDistances(weekDays), 'max1');
  const summary = `${t('counts.workouts', { count: workoutCount })} · ${distanceText}`;
  const isBlankPlan = days.every((day) => day.type === 'rest');

  async function copyToLaterWeeks(): Promise<void> {
    const nextDays = copyWeekForward(days, weekIndex);
    const count = countDiscardedWorkouts(days, nextDays);
    const confirmationOptions = {
      title: t('plans.copyTitle'),
      message: t('plans.copyMessage', { count }),
      confirmLabel: t('common.overwrite'),
    };
    if (count > 0 && !(await requestConfirmation(confirmationOptions))) return;
    onDaysChange(nextDays);
    showSuccess(t('plans.copied', { count: weekCount - weekIndex - 1 }));
  }

  return (
    <View>
      <WeekSelector
        weekCount={weekCount}
        selectedIndex={weekIndex}
        onSelect={setSelectedWeekIndex}
      />
      <View style={[layout.wrappingRow, styles.summary]}>
        {isBlankPlan ? (
          <Caption>{t('plans.emptyWeekHint')}</Caption>
        ) : (
          <AppText variant="overline" color="textSecondary">
            {summary}
          </AppText>
        )}
        {!isBlankPlan && weekIndex < weekCount - 1 && (
          <TextButton variant="caption" label={t('plans.copyWeek')} onPress={copyToLaterWeeks} />
        )}
      </View>
      <WeekDayList
        key={weekIndex}
        days={weekDays}
        startDate={addDays(startDate, dayOffset)}
        onMove={(fromIndex, toIndex) =>
          onDaysChange(moveDay(days, dayOffset + fromIndex, dayOffset + toIndex))
        }
        onEditDay={onEditDay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    rowGap: 0,
  },
});
