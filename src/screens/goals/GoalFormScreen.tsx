import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateChip } from '../../components/form/DateChip';
import { DeleteButton } from '../../components/form/DeleteButton';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { Select } from '../../components/form/Select';
import { SwitchRow } from '../../components/form/SwitchRow';
import { RowGroup } from '../../components/RowGroup';
import { addDays } from '../../domain/dates';
import { GOAL_KINDS } from '../../domain/goal';
import { useFormField } from '../../hooks/useAppForm';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormActions } from '../../hooks/useFormActions';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteGoalMutation, useSaveGoalMutation } from '../../store/goalsApi';
import { GOAL_APPEARANCE } from './goalAppearance';
import { GoalTargetFields } from './GoalTargetFields';
import { useGoalForm, type GoalFormOutput } from './useGoalForm';

const SUGGESTED_DURATION_DAYS = 84;

export function GoalFormScreen({ route }: ScreenProps<'GoalForm'>): ReactNode {
  const { goal } = route.params;
  const { t } = useTranslation();
  const { today } = useCalendar();
  const showSuccess = useSuccessToast();
  const [saveGoal] = useSaveGoalMutation();
  const [deleteGoal] = useDeleteGoalMutation();
  const [id] = useState(() => goal?.id ?? randomUUID());
  const form = useGoalForm(goal);
  const actions = useFormActions(form.formState.isDirty);
  const kindField = useFormField(form, 'kind');
  const endDateField = useFormField(form, 'endDate');
  const kindOptions = GOAL_KINDS.map((kind) => ({
    value: kind,
    label: t(`goals.kinds.${kind}`),
    appearance: GOAL_APPEARANCE[kind],
  }));
  const suggestedEndDate = goal?.endDate ?? addDays(today, SUGGESTED_DURATION_DAYS);

  async function handleSave(output: GoalFormOutput): Promise<void> {
    await saveGoal({ ...output, id }).unwrap();
    actions.closeForm();
    showSuccess(t('goals.saved'));
  }

  async function handleDelete(): Promise<void> {
    await deleteGoal(id).unwrap();
    actions.closeForm();
    showSuccess(t('goals.deleted'));
  }

  return (
    <FormScreen
      title={t(goal ? 'goals.edit' : 'goals.add')}
      saveLabel={t('goals.save')}
      actions={actions}
      onSave={form.handleSubmit(handleSave)}
    >
      <RowGroup>
        <FieldRow label={t('form.type')}>
          <Select
            label={t('form.type')}
            options={kindOptions}
            value={kindField.value}
            onChange={kindField.onChange}
          />
        </FieldRow>
      </RowGroup>
      <GoalTargetFields form={form} kind={kindField.value} autoFocus={!goal} />
      <RowGroup>
        <SwitchRow
          label={t('goals.setEndDate')}
          value={endDateField.value !== null}
          onChange={(hasEndDate) => endDateField.onChange(hasEndDate ? suggestedEndDate : null)}
        />
        {endDateField.value !== null && (
          <FieldRow label={t('goals.endDate')} error={endDateField.error}>
            <DateChip
              label={t('goals.endDate')}
              date={endDateField.value}
              onChange={endDateField.onChange}
            />
          </FieldRow>
        )}
      </RowGroup>
      {goal && <DeleteButton subject="goals" actions={actions} onDelete={handleDelete} />}
    </FormScreen>
  );
}
