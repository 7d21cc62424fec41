import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { PickerModal } from './PickerModal';
import type { DatePickerProps } from './Services';

export function IosDatePicker(props: DatePickerProps): ReactNode {
  const colors = useColors();
  const [value, setValue] = useState(props.value);

  return (
    <PickerModal onCancel={props.onCancel} onConfirm={() => props.onConfirm(value)}>
      <DateTimePicker
        mode={props.mode}
        display="inline"
        value={value}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        locale={props.localeTag}
        accentColor={colors.primary}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
        style={styles.picker}
      />
    </PickerModal>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
