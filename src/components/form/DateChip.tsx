import type { ReactNode } from 'react';

import { toDeviceNoon, toLocalDate, type LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { layout } from '../layoutStyles';
import { DateTimeChip } from './DateTimeChip';

interface DateChipProps {
  label: string;
  date: LocalDate;
  maxDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** A `DateTimeChip` for a date without a time. */
export function DateChip({ label, date, maxDate, onChange }: DateChipProps): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <DateTimeChip
      mode="date"
      label={label}
      text={formatDate(date, 'shortWithWeekday')}
      value={toDeviceNoon(date)}
      maxDate={maxDate}
      onChange={(value) => onChange(toLocalDate(value))}
      style={layout.shrink}
    />
  );
}
