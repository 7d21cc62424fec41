import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { getEndOfDay, toDeviceNoon, type LocalDate } from '../../domain/dates';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCovered } from '../../hooks/useIsCovered';
import { useServices } from '../../hooks/useServices';
import type { DatePickerProps } from '../../services/Services';
import { Chip } from '../Chip';
import type { TouchableProps } from '../Touchable';

interface DateTimeChipProps
  extends Pick<DatePickerProps, 'mode' | 'value'>, Pick<TouchableProps, 'style'> {
  label: string;
  text: string;
  maxDate?: LocalDate;
  isSelected?: boolean;
  onChange: (value: Date) => void;
}

const MIN_PICKER_DATE = '1950-01-01';
const MAX_PICKER_DATE = '2099-12-31';

/** A chip that opens the platform's date picker. */
export function DateTimeChip({
  label,
  text,
  mode,
  value,
  maxDate = MAX_PICKER_DATE,
  onChange,
  ...chipProps
}: DateTimeChipProps): ReactNode {
  const { DatePicker } = useServices();
  const { weekStart } = useCalendar();
  const { localeTag, uses24HourClock } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isCovered = useIsCovered();
  if (isCovered && isOpen) setIsOpen(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(nextValue: Date): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Chip
        aria-label={`${label}: ${text}`}
        icon="calendar-outline"
        label={text}
        onPress={openPicker}
        {...chipProps}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value}
          minimumDate={toDeviceNoon(MIN_PICKER_DATE)}
          maximumDate={getEndOfDay(maxDate)}
          weekStart={weekStart}
          localeTag={localeTag}
          uses24HourClock={uses24HourClock}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
