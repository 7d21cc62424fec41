import { isInRange, type DateRange, type LocalDate, type YearMonth } from './dates';

export interface Totals {
  runCount: number;
  distanceM: number;
  durationS: number;
  calories: number;
}

export interface DailyTotals extends Totals {
  date: LocalDate;
}

export interface MonthlyTotals extends Pick<Totals, 'runCount' | 'distanceM'> {
  month: YearMonth;
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function sumTotals(dailyTotals: DailyTotals[], range: DateRange): Totals {
  const days = dailyTotals.filter((day) => isInRange(day.date, range));
  return {
    runCount: sumBy(days, (day) => day.runCount),
    distanceM: sumBy(days, (day) => day.distanceM),
    durationS: sumBy(days, (day) => day.durationS),
    calories: sumBy(days, (day) => day.calories),
  };
}
