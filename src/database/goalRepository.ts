import { getCurrentTimestamp, getToday, type Calendar, type LocalDate } from '../domain/dates';
import { findWeeklyGoal, type Goal, type GoalDraft } from '../domain/goal';
import {
  evaluatePeriodGoal,
  evaluateRaceGoal,
  getEvaluationRange,
  type GoalProgress,
} from '../domain/goalProgress';
import { calculateRaceTime } from '../domain/records';
import type { Database } from './Database';
import { findFastestRun, listDailyTotals } from './runStatistics';
import { getSettings, updateSettings } from './settingsRepository';
import { upsertRows } from './statements';

const GOALS_TABLE = {
  name: 'goals',
  columns: ['id', 'kind', 'target', 'raceDistanceM', 'endDate', 'createdAt'],
} as const;

/** Lists newest first. */
function listGoals(database: Database): Promise<Goal[]> {
  return database.getAllAsync<Goal>(
    'SELECT * FROM goals ORDER BY julianday(createdAt) DESC, id',
    [],
  );
}

export async function getGoalProgress(
  database: Database,
  goal: Goal,
  calendar: Calendar,
): Promise<GoalProgress> {
  if (goal.raceDistanceM === null) {
    const dailyTotals = await listDailyTotals(database, getEvaluationRange(goal, calendar));
    return evaluatePeriodGoal(goal, dailyTotals, calendar);
  }
  const fastestRun = await findFastestRun(database, goal.raceDistanceM, goal.endDate);
  const bestTimeS = fastestRun && calculateRaceTime(fastestRun, goal.raceDistanceM);
  return evaluateRaceGoal(goal, bestTimeS, calendar.today);
}

/** Lists newest first. */
export async function listGoalProgress(
  database: Database,
  calendar: Calendar,
): Promise<GoalProgress[]> {
  const progress: GoalProgress[] = [];
  for (const goal of await listGoals(database)) {
    progress.push(await getGoalProgress(database, goal, calendar));
  }
  return progress;
}

/** Finds the weekly distance goal that Today shows. */
export async function findCurrentWeeklyGoal(
  database: Database,
  today: LocalDate,
): Promise<Goal | null> {
  const { weeklyGoalId } = await getSettings(database);
  return findWeeklyGoal(await listGoals(database), weeklyGoalId, today) ?? null;
}

async function updateWeeklyGoalId(database: Database): Promise<void> {
  const newestGoal = findWeeklyGoal(await listGoals(database), null, getToday());
  await updateSettings(database, { weeklyGoalId: newestGoal?.id ?? null });
}

export function upsertGoals(database: Database, goals: Goal[]): Promise<void> {
  return upsertRows(database, GOALS_TABLE, goals);
}

export async function saveGoal(database: Database, draft: GoalDraft): Promise<void> {
  const storedGoal = await database.getFirstAsync<Goal>('SELECT * FROM goals WHERE id = ?', [
    draft.id,
  ]);
  const createdAt = storedGoal?.createdAt ?? getCurrentTimestamp();
  await upsertGoals(database, [{ ...draft, createdAt }]);
  await updateWeeklyGoalId(database);
}

export async function deleteGoal(database: Database, id: string): Promise<void> {
  await database.runAsync('DELETE FROM goals WHERE id = ?', [id]);
  await updateWeeklyGoalId(database);
}
