import { DAYS_PER_WEEK, listDates, type DateRange, type LocalDate } from '../../domain/dates';
import type { Formatters } from '../../i18n/formatters';
import type { ChartSlot } from './chartTypes';

interface DailyValue {
  value: number;
  /** The value with its unit. */
  text: string;
}

/** Returns one slot for each date of `range`. A date without an item has no point. */
export function listDailySlots<Item extends { date: LocalDate }>(
  range: DateRange,
  items: Item[],
  formatters: Formatters,
  getValue: (item: Item) => DailyValue,
): ChartSlot[] {
  const { formatDate, formatDatePart } = formatters;
  const dates = listDates(range);
  const showsWeekdays = dates.length <= DAYS_PER_WEEK;

  return dates.map((date) => {
    const axisLabel = showsWeekdays
      ? formatDatePart(date, 'shortWeekday')
      : formatDate(date, 'short', 'never');
    const item = items.find((candidate) => candidate.date === date);
    if (!item) return { axisLabel, point: null };

    const { value, text } = getValue(item);
    const description = `${formatDate(date, 'shortWithWeekday', 'never')} · ${text}`;
    return { axisLabel, point: { value, description } };
  });
}
