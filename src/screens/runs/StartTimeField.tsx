import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/Caption';
import { Chip } from '../../components/Chip';
import { DateTimeChip } from '../../components/form/DateTimeChip';
import { FieldError } from '../../components/form/FieldError';
import { layout } from '../../components/layoutStyles';
import { addDays, type LocalDate } from '../../domain/dates';
import type { PlanDay } from '../../domain/planDay';
import {
  getStartDate,
  setStartDate,
  setWallClock,
  toWallClock,
  type StartTime,
} from '../../domain/startTime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormField } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import type { RunForm } from './useRunForm';

interface StartTimeFieldProps {
  form: RunForm;
  initialPlanDay: PlanDay | null;
}

interface WorkoutSelection {
  planDayId: string;
  date: LocalDate;
}

export const StartTimeField = memo(function StartTimeField({
  form,
  initialPlanDay,
}: StartTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { today, formatDate, formatClockTime } = useFormatters();
  const { value: startedAt, error, onChange } = useFormField(form, 'startedAt');
  const planDayField = useFormField(form, 'planDayId');
  const [clearedSelection, setClearedSelection] = useState<WorkoutSelection | null>(null);
  const date = getStartDate(startedAt);
  const presets = [
    { label: t('run.today'), date: today },
    { label: t('run.yesterday'), date: addDays(today, -1) },
  ];
  const unlinkMessage =
    clearedSelection && planDayField.value === null ? t('run.workoutCleared') : undefined;
  useAnnouncement(unlinkMessage);

  /** Clears a workout that is not on `nextDate`, and selects it again when the date returns. */
  function updateWorkout(nextDate: LocalDate): void {
    const planDayId = planDayField.value;
    const isWorkoutDate = planDayId === initialPlanDay?.id && nextDate === initialPlanDay.date;
    if (clearedSelection?.date === nextDate) {
      planDayField.onChange(clearedSelection.planDayId);
      setClearedSelection(null);
    } else if (planDayId !== null && !isWorkoutDate) {
      planDayField.onChange(null);
      setClearedSelection({ planDayId, date });
    }
  }

  function changeStartTime(nextStartedAt: StartTime): void {
    const nextDate = getStartDate(nextStartedAt);
    if (nextDate !== date) updateWorkout(nextDate);
    onChange(nextStartedAt);
    void form.trigger('startedAt');
  }

  return (
    <View style={layout.tightStack}>
      <View style={layout.wrappingRow}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.date === date}
            onPress={() => changeStartTime(setStartDate(startedAt, preset.date))}
            style={styles.chip}
          />
        ))}
        <DateTimeChip
          mode="datetime"
          label={t('run.dateAndTime')}
          text={`${formatDate(date, 'short')} · ${formatClockTime(startedAt)}`}
          value={toWallClock(startedAt)}
          maxDate={date > today ? date : today}
          isSelected={presets.every((preset) => preset.date !== date)}
          onChange={(wallClock) => changeStartTime(setWallClock(startedAt, wallClock))}
          style={styles.chip}
        />
      </View>
      <FieldError message={error} />
      {unlinkMessage !== undefined && (
        <Caption weight="semibold" color="accent">
          {unlinkMessage}
        </Caption>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
