import type { TFunction } from 'i18next';

import type { LocalDate } from '../domain/dates';
import { formatDuration } from '../domain/duration';
import type { GearUsage } from '../domain/gear';
import type { GoalDraft } from '../domain/goal';
import { getWeekIndex, type Plan } from '../domain/plan';
import type { Workout } from '../domain/planDay';
import { findRace, RACE_DISTANCE_M } from '../domain/races';
import { calculateRaceTime, type RecordKind } from '../domain/records';
import type { Effort } from '../domain/units';
import type { Formatters } from './formatters';

export interface ValueWithUnit {
  value: string;
  unit?: string;
}

export function joinValueAndUnit({ value, unit }: ValueWithUnit): string {
  return unit === undefined ? value : `${value} ${unit}`;
}

export function describeGoal(goal: GoalDraft, t: TFunction, formatters: Formatters): string {
  const race = findRace(goal.raceDistanceM);
  if (race)
    return t('goals.titles.race_time', {
      race: t(`races.${race}`),
      time: formatDuration(goal.target),
    });
  if (goal.kind === 'runs_per_week') return t('goals.titles.runs_per_week', { count: goal.target });
  return t(`goals.titles.${goal.kind}`, {
    distance: formatters.formatDistance(goal.target, 'max2'),
  });
}

export function describePlanWeek(plan: Plan, date: LocalDate, t: TFunction): string {
  return t('plans.weekOfTotal', { week: getWeekIndex(plan, date) + 1, total: plan.weeks });
}

function formatTargetDuration(durationS: number): string {
  const minutes = durationS / 60;
  if (minutes >= 60) return formatDuration(durationS);
  return `${Number.isInteger(minutes) ? minutes : formatDuration(durationS)} min`;
}

export function describeWorkout(workout: Workout, t: TFunction, formatters: Formatters): string {
  const { type, targetDistanceM, targetDurationS } = workout;
  const parts: string[] = [t(`workouts.${type}`)];
  if (targetDistanceM !== null) parts.push(formatters.formatDistance(targetDistanceM, 'max2'));
  if (targetDurationS !== null) parts.push(formatTargetDuration(targetDurationS));
  return parts.join(' · ');
}

export function describeEffort(effort: Effort, t: TFunction, formatters: Formatters): string {
  return t('plans.ranSummary', {
    distance: formatters.formatDistance(effort.distanceM),
    pace: formatters.formatPace(effort),
  });
}

export function describeGearDistance(
  gear: GearUsage,
  t: TFunction,
  formatters: Formatters,
): string {
  if (gear.limitM === null) return formatters.formatDistance(gear.distanceM, 'max1');
  return t('common.valueOfTarget', {
    value: formatters.formatDistanceValue(gear.distanceM, 'max1'),
    target: formatters.formatDistance(gear.limitM, 'max1'),
  });
}

export function describeRecordValue(
  kind: RecordKind,
  run: Effort,
  formatters: Formatters,
): ValueWithUnit {
  const { distanceUnit, formatDistanceValue, formatPaceValue } = formatters;
  if (kind === 'longestRun')
    return { value: formatDistanceValue(run.distanceM), unit: distanceUnit };
  if (kind === 'fastestPace') return { value: formatPaceValue(run), unit: `/${distanceUnit}` };
  return { value: formatDuration(calculateRaceTime(run, RACE_DISTANCE_M[kind])) };
}
