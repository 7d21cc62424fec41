import moment from 'moment';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerModal } from '../../src/services/PickerModal';
import type { DatePickerProps } from '../../src/services/Services';
import { useColors } from '../../src/theme/ThemeProvider';
import { fonts, radii, spacing, textVariants } from '../../src/theme/tokens';

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const inputRef = useRef<HTMLInputElement>(null);
  const hasTime = props.mode === 'datetime';
  const pattern = hasTime ? moment.HTML5_FMT.DATETIME_LOCAL : moment.HTML5_FMT.DATE;

  function confirmValue(): void {
    const input = inputRef.current;
    if (input?.reportValidity()) props.onConfirm(moment(input.value, pattern).toDate());
  }

  return (
    <PickerModal onCancel={props.onCancel} onConfirm={confirmValue}>
      <input
        ref={inputRef}
        required
        aria-label={t(hasTime ? 'run.dateAndTime' : 'form.date')}
        type={hasTime ? 'datetime-local' : 'date'}
        defaultValue={moment(props.value).format(pattern)}
        min={moment(props.minimumDate).format(pattern)}
        max={moment(props.maximumDate).format(pattern)}
        style={{
          margin: spacing.lg,
          marginTop: 0,
          padding: spacing.lg,
          border: 0,
          borderRadius: radii.field,
          background: colors.surfaceMuted,
          color: colors.text,
          fontFamily: fonts.bold,
          fontSize: textVariants.heading.fontSize,
        }}
      />
    </PickerModal>
  );
}
