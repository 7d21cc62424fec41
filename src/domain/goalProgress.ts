import {
  addDays,
  countDays,
  getMonth,
  getMonthRange,
  getWeekRange,
  toLocalDate,
  type Calendar,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from './dates';
import { hasGoalEnded, type Goal, type GoalStatus } from './goal';
import { sumTotals, type DailyTotals } from './totals';

/** Absorbs the error of storing miles as whole metres. */
const TOLERANCE_M_PER_RUN = 1;

export interface GoalProgress {
  goal: Goal;
  status: GoalStatus;
  /** In the unit of `goal.target`. It is 0 for a race goal without a qualifying run. */
  value: number;
  /** From 0 to 1. */
  ratio: number;
  /** The week or month that `value` covers. Null for a race goal. */
  period: DateRange | null;
}

function getPeriod(goal: Goal, date: LocalDate, weekStart: WeekStart): DateRange {
  return goal.kind === 'monthly_distance'
    ? getMonthRange(getMonth(date))
    : getWeekRange(date, weekStart);
}

/** Lists the current period, or for an ended goal every period since creation, newest first. */
function listPeriods(goal: Goal, { today, weekStart }: Calendar): DateRange[] {
  if (goal.endDate === null) return [getPeriod(goal, today, weekStart)];

  const finalPeriod = { ...getPeriod(goal, goal.endDate, weekStart), endDate: goal.endDate };
  if (today < finalPeriod.startDate) return [getPeriod(goal, today, weekStart)];
  if (today <= finalPeriod.endDate) return [finalPeriod];

  const creationDate = toLocalDate(goal.createdAt);
  const periods = [finalPeriod];
  let period = finalPeriod;
  while (period.startDate > creationDate) {
    period = getPeriod(goal, addDays(period.startDate, -1), weekStart);
    periods.push(period);
  }
  return periods;
}

function getStatus(goal: Goal, isMet: boolean, today: LocalDate): GoalStatus {
  if (isMet) return 'achieved';
  return hasGoalEnded(goal, today) ? 'expired' : 'active';
}

/** Returns the dates whose runs determine the status of a weekly or monthly goal. */
export function getEvaluationRange(goal: Goal, calendar: Calendar): DateRange {
  return listPeriods(goal, calendar).reduce((range, earlierPeriod) => ({
    startDate: earlierPeriod.startDate,
    endDate: range.endDate,
  }));
}

/** Evaluates a weekly or monthly goal. An ended goal reports its best period. */
export function evaluatePeriodGoal(
  goal: Goal,
  dailyTotals: DailyTotals[],
  calendar: Calendar,
): GoalProgress {
  function evaluatePeriod(period: DateRange): GoalProgress {
    const { runCount, distanceM } = sumTotals(dailyTotals, period);
    const countsRuns = goal.kind === 'runs_per_week';
    const value = countsRuns ? runCount : distanceM;
    const tolerance = countsRuns ? 0 : runCount * TOLERANCE_M_PER_RUN;
    const isMet = value + tolerance >= goal.target;
    const status = getStatus(goal, isMet, calendar.today);
    return { goal, status, value, ratio: isMet ? 1 : value / goal.target, period };
  }

  return listPeriods(goal, calendar)
    .map(evaluatePeriod)
    .reduce((best, candidate) => (candidate.ratio > best.ratio ? candidate : best));
}

export function evaluateRaceGoal(
  goal: Goal,
  bestTimeS: number | null,
  today: LocalDate,
): GoalProgress {
  const ratio = bestTimeS === null ? 0 : Math.min(1, goal.target / bestTimeS);
  const status = getStatus(goal, ratio === 1, today);
  return { goal, status, value: bestTimeS ?? 0, ratio, period: null };
}

/** For an active distance goal, returns the ratio that an even effort reaches by tonight. */
export function calculateExpectedProgress(
  { goal, status, period }: GoalProgress,
  today: LocalDate,
): number | undefined {
  if (period === null || status !== 'active' || goal.kind === 'runs_per_week') return undefined;
  return countDays({ startDate: period.startDate, endDate: today }) / countDays(period);
}

export function listNewlyAchievedGoals(
  previousProgress: GoalProgress[],
  currentProgress: GoalProgress[],
): Goal[] {
  const previousStatuses = new Map(previousProgress.map(({ goal, status }) => [goal.id, status]));
  return currentProgress
    .filter(({ goal, status }) => status === 'achieved' && previousStatuses.get(goal.id) !== status)
    .map(({ goal }) => goal);
}
