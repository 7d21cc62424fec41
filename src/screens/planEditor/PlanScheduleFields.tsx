import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DateChip } from '../../components/form/DateChip';
import { FieldRow } from '../../components/form/FieldRow';
import { Select } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layoutStyles';
import { RowGroup } from '../../components/RowGroup';
import { getPlanRange, PLAN_WEEKS } from '../../domain/plan';
import {
  countDiscardedWorkouts,
  countWeeks,
  getMinWeekCount,
  resizeDays,
  type DraftDay,
} from '../../domain/planDraft';
import { useFormField } from '../../hooks/useAppForm';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import type { PlanForm } from './usePlanForm';

interface PlanScheduleFieldsProps {
  form: PlanForm;
  days: DraftDay[];
  onDaysChange: (days: DraftDay[]) => void;
}

/** Name, start date and number of weeks. */
export function PlanScheduleFields({
  form,
  days,
  onDaysChange,
}: PlanScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const requestConfirmation = useConfirmation();
  const nameField = useFormField(form, 'name');
  const startDateField = useFormField(form, 'startDate');
  const hasDoneDay = days.some((day) => day.isDone);
  const weekCount = countWeeks(days);
  const { endDate } = getPlanRange({ startDate: startDateField.value, weeks: weekCount });
  const minWeekCount = getMinWeekCount(days);
  const weekCountOptions = Array.from(
    { length: PLAN_WEEKS.max - minWeekCount + 1 },
    (_, index) => ({ value: minWeekCount + index, label: String(minWeekCount + index) }),
  );

  async function changeWeekCount(nextWeekCount: number): Promise<void> {
    const nextDays = resizeDays(days, nextWeekCount, randomUUID);
    const count = countDiscardedWorkouts(days, nextDays);
    const confirmationOptions = {
      title: t('plans.shortenTitle'),
      message: t('plans.shortenMessage', { count }),
      confirmLabel: t('plans.shortenConfirm'),
    };
    if (count === 0 || (await requestConfirmation(confirmationOptions))) onDaysChange(nextDays);
  }

  return (
    <RowGroup>
      <View style={styles.name}>
        <TextField
          field={nameField}
          label={t('form.name')}
          placeholder={t('plans.namePlaceholder')}
        />
      </View>
      <FieldRow
        label={t('plans.startDate')}
        hint={hasDoneDay ? t('plans.startDateFixed') : undefined}
      >
        {hasDoneDay ? (
          <AppText color="textSecondary" align="right" style={layout.shrink}>
            {formatDate(startDateField.value, 'shortWithWeekday')}
          </AppText>
        ) : (
          <DateChip
            label={t('plans.startDate')}
            date={startDateField.value}
            onChange={startDateField.onChange}
          />
        )}
      </FieldRow>
      <FieldRow
        label={t('plans.weeks')}
        hint={t('plans.endsOn', { date: formatDate(endDate, 'longWithWeekday') })}
      >
        <View style={layout.tightRow}>
          <IconButton
            icon="remove"
            label={t('plans.fewerWeeks')}
            isFilled
            isDisabled={weekCount <= minWeekCount}
            onPress={() => changeWeekCount(weekCount - 1)}
          />
          <Select
            label={t('plans.weeks')}
            options={weekCountOptions}
            value={weekCount}
            onChange={changeWeekCount}
            fitsContent
          />
          <IconButton
            icon="add"
            label={t('plans.moreWeeks')}
            isFilled
            isDisabled={weekCount >= PLAN_WEEKS.max}
            onPress={() => changeWeekCount(weekCount + 1)}
          />
        </View>
      </FieldRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  name: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
