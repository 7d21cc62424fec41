import type { DateRange } from '../../domain/dates';
import type { DailyTotals } from '../../domain/totals';

export interface PeriodProps {
  /** May include dates outside `range`. */
  dailyTotals: DailyTotals[];
  range: DateRange;
}
