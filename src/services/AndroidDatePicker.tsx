import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from './Services';

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDatePicker(props: DatePickerProps): null {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: props.uses24HourClock,
      onValueChange: (_event, value) => props.onConfirm(value),
      onDismiss: props.onCancel,
    });
  }

  const openDateDialog = useEffectEvent(() => {
    const onDateChosen = props.mode === 'datetime' ? openTimeDialog : props.onConfirm;
    DateTimePickerAndroid.open({
      mode: 'date',
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      // The library numbers Sunday as 0.
      firstDayOfWeek: props.weekStart === 7 ? 0 : 1,
      onValueChange: (_event, value) => onDateChosen(value),
      onDismiss: props.onCancel,
    });
  });

  useEffect(() => openDateDialog(), []);

  return null;
}
