import { StackActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../components/form/DeleteButton';
import { FormScreen } from '../../components/form/FormScreen';
import { QueryView } from '../../components/QueryView';
import { getMonth } from '../../domain/dates';
import { getStartDate } from '../../domain/startTime';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormActions } from '../../hooks/useFormActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunDeletion } from '../../hooks/useRunDeletion';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { describeGoal } from '../../i18n/descriptions';
import { useGetRunDateDataQuery, useSaveRunMutation, type RunFormData } from '../../store/runsApi';
import { revealLogMonth } from '../../store/uiSlice';
import { EffortFields } from './EffortFields';
import { JournalFields } from './JournalFields';
import { RunOptionFields } from './RunOptionFields';
import { StartTimeField } from './StartTimeField';
import { useRunForm, type RunFormOutput } from './useRunForm';

interface RunEditorProps {
  title: string;
  data: RunFormData;
}

export function RunEditor({ title, data }: RunEditorProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const showSuccess = useSuccessToast();
  const [saveRun] = useSaveRunMutation();
  const deleteRun = useRunDeletion();
  const [id] = useState(() => data.storedRun?.id ?? randomUUID());
  const form = useRunForm(data);
  const actions = useFormActions(form.formState.isDirty);
  const startedAt = useWatch({ control: form.control, name: 'startedAt' });
  const dateQuery = useGetRunDateDataQuery(getStartDate(startedAt));

  async function handleSave(output: RunFormOutput): Promise<void> {
    const { beatenRecords, achievedGoals, wearAlert } = await saveRun({ ...output, id }).unwrap();
    if (!data.storedRun) dispatch(revealLogMonth(getMonth(output.startedAt)));
    const [mainRecord, ...otherRecords] = beatenRecords;
    actions.closeForm(
      mainRecord && StackActions.replace('NewRecord', { mainRecord, otherRecords }),
    );

    const details: string[] = achievedGoals.map((goal) =>
      t('goals.achievedAlert', { goal: describeGoal(goal, t, formatters) }),
    );
    if (wearAlert)
      details.push(t(`gear.alerts.${wearAlert.warning}`, { name: wearAlert.gearName }));
    showSuccess(t('run.saved'), details);
  }

  async function handleDelete(): Promise<void> {
    await deleteRun(id);
    // The run's detail screen is below the form.
    actions.closeForm(StackActions.pop(2));
  }

  return (
    <FormScreen
      title={title}
      saveLabel={t('run.save')}
      actions={actions}
      onSave={form.handleSubmit(handleSave)}
    >
      <EffortFields form={form} data={data} dateData={dateQuery.data} />
      <StartTimeField form={form} initialPlanDay={data.initialPlanDay} />
      <QueryView query={dateQuery} errorTitle={t('run.optionsLoadFailed')}>
        {(dateData) => <RunOptionFields form={form} data={data} dateData={dateData} />}
      </QueryView>
      <JournalFields form={form} />
      {data.storedRun && <DeleteButton subject="run" actions={actions} onDelete={handleDelete} />}
    </FormScreen>
  );
}
