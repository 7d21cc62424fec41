import { addDays, DAYS_PER_WEEK, type LocalDate } from './dates';
import type { PlanDay, PlanDayStatus, Workout } from './planDay';

/** A plan day in the editor. Its date follows from its index in the plan. */
export interface DraftDay extends Workout {
  id: string;
  isDone: boolean;
}

export interface PlanDraft {
  id: string;
  name: string;
  startDate: LocalDate;
  /** One item per date, in whole weeks. */
  days: DraftDay[];
}

const REST_WORKOUT: Workout = {
  type: 'rest',
  targetDistanceM: null,
  targetDurationS: null,
  note: '',
};

function getWorkout({ type, targetDistanceM, targetDurationS, note }: Workout): Workout {
  return { type, targetDistanceM, targetDurationS, note };
}

function isSameWorkout(first: Workout, second: Workout): boolean {
  return (
    first.type === second.type &&
    first.targetDistanceM === second.targetDistanceM &&
    first.targetDurationS === second.targetDurationS &&
    first.note === second.note
  );
}

function createRestDay(id: string): DraftDay {
  return { ...REST_WORKOUT, id, isDone: false };
}

/** Returns one item per date. A date without a stored day becomes a rest day. */
export function toDraftDays(
  dates: LocalDate[],
  storedDays: PlanDay[],
  createId: () => string,
): DraftDay[] {
  const daysByDate = new Map(storedDays.map((day) => [day.date, day]));
  return dates.map((date) => {
    const day = daysByDate.get(date);
    if (!day) return createRestDay(createId());
    return { ...getWorkout(day), id: day.id, isDone: day.status === 'done' };
  });
}

export function countWeeks(days: DraftDay[]): number {
  return days.length / DAYS_PER_WEEK;
}

export function getWeekDays(days: DraftDay[], weekIndex: number): DraftDay[] {
  return days.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK);
}

/** Returns the lowest week count that retains every done day. */
export function getMinWeekCount(days: DraftDay[]): number {
  const lastDoneIndex = days.map((day) => day.isDone).lastIndexOf(true);
  return Math.max(1, Math.ceil((lastDoneIndex + 1) / DAYS_PER_WEEK));
}

/** Truncates `days`, or appends rest days. */
export function resizeDays(
  days: DraftDay[],
  weekCount: number,
  createId: () => string,
): DraftDay[] {
  return Array.from(
    { length: weekCount * DAYS_PER_WEEK },
    (_, index) => days[index] ?? createRestDay(createId()),
  );
}

/** Moves the day at `fromIndex` to `toIndex`. Done days keep their indexes. */
export function moveDay(days: DraftDay[], fromIndex: number, toIndex: number): DraftDay[] {
  const reorderedDays = [...days];
  reorderedDays.splice(toIndex, 0, ...reorderedDays.splice(fromIndex, 1));
  const movableDays = reorderedDays.filter((day) => !day.isDone);
  return days.map((day) => (day.isDone ? day : (movableDays.shift() ?? day)));
}

/** Copies the workouts of one week to every later week, except onto done days. */
export function copyWeekForward(days: DraftDay[], weekIndex: number): DraftDay[] {
  const sourceDays = getWeekDays(days, weekIndex);
  const firstTargetIndex = (weekIndex + 1) * DAYS_PER_WEEK;
  return days.map((day, index) => {
    const sourceDay = sourceDays[index % DAYS_PER_WEEK];
    const isTarget = sourceDay && index >= firstTargetIndex && !day.isDone;
    return isTarget ? { ...day, ...getWorkout(sourceDay) } : day;
  });
}

/** Counts the workouts and annotated rest days of `days` that `nextDays` replaces or removes. */
export function countDiscardedWorkouts(days: DraftDay[], nextDays: DraftDay[]): number {
  return days.filter(
    (day, index) =>
      !isSameWorkout(day, REST_WORKOUT) && !isSameWorkout(day, nextDays[index] ?? REST_WORKOUT),
  ).length;
}

/** A missed or skipped workout that is rescheduled to today or later is pending again. */
function getEditedStatus(storedDay: PlanDay, date: LocalDate, today: LocalDate): PlanDayStatus {
  const { status } = storedDay;
  const canReopen = status === 'missed' || (status === 'skipped' && date !== storedDay.date);
  return canReopen && date >= today ? 'pending' : status;
}

/** Assigns dates to the draft's days, and carries over each stored day's status and run by id. */
export function toPlanDays(draft: PlanDraft, storedDays: PlanDay[], today: LocalDate): PlanDay[] {
  const storedDaysById = new Map(storedDays.map((day) => [day.id, day]));
  return draft.days.map((day, order) => {
    const date = addDays(draft.startDate, order);
    const storedDay = storedDaysById.get(day.id);
    const status =
      storedDay && day.type !== 'rest' ? getEditedStatus(storedDay, date, today) : 'pending';
    const runId = storedDay?.runId ?? null;
    return { id: day.id, planId: draft.id, date, order, ...getWorkout(day), status, runId };
  });
}

/** Throws if `days` moves or removes a done day of `storedDays`, or makes it a rest day. */
export function assertDoneDaysRetained(storedDays: PlanDay[], days: PlanDay[]): void {
  const daysById = new Map(days.map((day) => [day.id, day]));
  for (const { id, date } of storedDays.filter((day) => day.status === 'done')) {
    const day = daysById.get(id);
    if (day?.date !== date || day.status !== 'done') {
      throw new Error(
        `plan day ${id} must remain done on ${date}, received ${day?.status} on ${day?.date}`,
      );
    }
  }
}
