import type { TFunction } from 'i18next';

import { addDays, countDays, getMonth } from '../../domain/dates';
import { formatDuration } from '../../domain/duration';
import { hasGoalEnded } from '../../domain/goal';
import type { GoalProgress } from '../../domain/goalProgress';
import type { Formatters } from '../../i18n/formatters';

export function describeGoalPeriod(
  { goal, period }: GoalProgress,
  t: TFunction,
  formatters: Formatters,
): string {
  if (goal.endDate !== null) {
    const date = formatters.formatDate(goal.endDate, 'long');
    return t(hasGoalEnded(goal, formatters.today) ? 'goals.endedOn' : 'goals.until', { date });
  }
  if (period === null) return t('goals.noEndDate');
  return goal.kind === 'monthly_distance'
    ? formatters.formatMonth(getMonth(period.startDate), 'long')
    : formatters.formatDateRange(period, 'never');
}

export function describeGoalValue(
  { goal, value }: GoalProgress,
  t: TFunction,
  formatters: Formatters,
): string {
  if (goal.kind === 'race_time') {
    return value === 0 ? t('goals.noRaceTime') : t('goals.best', { time: formatDuration(value) });
  }
  if (goal.kind === 'runs_per_week') return t('goals.runsOfTarget', { value, count: goal.target });
  return t('common.valueOfTarget', {
    value: formatters.formatDistanceValue(value, 'max2'),
    target: formatters.formatDistance(goal.target, 'max2'),
  });
}

export function describeGoalRemainder(
  { goal, status, value, period }: GoalProgress,
  t: TFunction,
  formatters: Formatters,
): string {
  const { today, formatDate, formatDatePart, formatDateRange, formatDistance } = formatters;
  if (period === null) {
    return status === 'active' && value > 0
      ? t('goals.toTakeOff', { time: formatDuration(value - goal.target) })
      : '';
  }
  if (hasGoalEnded(goal, today)) return formatDateRange(period, 'never');

  if (status === 'achieved') {
    if (period.endDate === goal.endDate) return '';
    const nextDate = addDays(period.endDate, 1);
    const date =
      goal.kind === 'monthly_distance'
        ? formatDate(nextDate, 'long')
        : formatDatePart(nextDate, 'weekday');
    return t('goals.startsAgain', { date });
  }

  const remainder = goal.target - value;
  const amount =
    goal.kind === 'runs_per_week'
      ? t('counts.runs', { count: remainder })
      : formatDistance(remainder, 'max2');
  const dayCount = countDays({ startDate: today, endDate: period.endDate });
  return `${t('goals.toGo', { amount })} · ${t('goals.daysLeft', { count: dayCount })}`;
}
