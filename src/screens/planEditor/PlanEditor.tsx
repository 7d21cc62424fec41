import { StackActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen } from '../../components/form/FormScreen';
import { layout } from '../../components/layoutStyles';
import { addDays } from '../../domain/dates';
import { canActivatePlan, getWeekIndex } from '../../domain/plan';
import type { Workout } from '../../domain/planDay';
import type { DraftDay, PlanDraft } from '../../domain/planDraft';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormActions } from '../../hooks/useFormActions';
import { usePlanActivation } from '../../hooks/usePlanActivation';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useSavePlanMutation, type PlanDetail } from '../../store/plansApi';
import { PlanScheduleFields } from './PlanScheduleFields';
import { usePlanForm } from './usePlanForm';
import { WeekEditor } from './WeekEditor';
import { WorkoutSheet } from './WorkoutSheet';

interface PlanEditorProps {
  title: string;
  /** Null for a new plan. */
  detail: PlanDetail | null;
}

export function PlanEditor({ title, detail }: PlanEditorProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const showSuccess = useSuccessToast();
  const offerActivation = usePlanActivation();
  const [savePlan] = useSavePlanMutation();
  const [id] = useState(() => detail?.plan.id ?? randomUUID());
  const { form, days, setDays, isDirty } = usePlanForm(detail);
  const actions = useFormActions(isDirty);
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const [editedDay, setEditedDay] = useState<DraftDay | null>(null);

  async function handleSave(values: Pick<PlanDraft, 'name' | 'startDate'>): Promise<void> {
    const plan = await savePlan({ ...values, id, days }).unwrap();
    const offersActivation = plan.status !== 'archived' && canActivatePlan(plan, today);
    const isActivated = offersActivation && (await offerActivation(plan));
    actions.closeForm(detail ? undefined : StackActions.replace('PlanDetail', { planId: id }));
    showSuccess(t(isActivated ? 'plans.activated' : 'plans.saved'));
  }

  function applyWorkout(workout: Workout): void {
    setDays(days.map((day) => (day === editedDay ? { ...day, ...workout } : day)));
  }

  return (
    <>
      <View aria-hidden={editedDay !== null} collapsable={false} style={layout.fill}>
        <FormScreen
          title={title}
          saveLabel={t('plans.save')}
          actions={actions}
          onSave={form.handleSubmit(handleSave)}
        >
          <PlanScheduleFields form={form} days={days} onDaysChange={setDays} />
          <WeekEditor
            days={days}
            startDate={startDate}
            initialWeekIndex={detail ? getWeekIndex(detail.plan, today) : 0}
            onDaysChange={setDays}
            onEditDay={setEditedDay}
          />
        </FormScreen>
      </View>
      {editedDay && (
        <WorkoutSheet
          day={editedDay}
          date={addDays(startDate, days.indexOf(editedDay))}
          onApply={applyWorkout}
          onClose={() => setEditedDay(null)}
        />
      )}
    </>
  );
}
