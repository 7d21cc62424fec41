import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/form/DeleteButton';
import { FormScreen } from '../../components/form/FormScreen';
import { useFormActions } from '../../hooks/useFormActions';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteWeightEntryMutation } from '../../store/weightApi';
import { useWeightForm, type WeightFormOutput } from './useWeightForm';
import { useWeightSave } from './useWeightSave';
import { WeightFields } from './WeightFields';

export function WeightFormScreen({ route }: ScreenProps<'WeightForm'>): ReactNode {
  const { entry } = route.params;
  const { t } = useTranslation();
  const showSuccess = useSuccessToast();
  const form = useWeightForm(entry);
  const actions = useFormActions(form.formState.isDirty);
  const saveEntry = useWeightSave();
  const [deleteWeightEntry] = useDeleteWeightEntryMutation();

  async function handleSave(output: WeightFormOutput): Promise<void> {
    const isSaved = await saveEntry({ ...output, id: entry.id });
    if (isSaved) actions.closeForm();
  }

  async function handleDelete(): Promise<void> {
    await deleteWeightEntry(entry.id).unwrap();
    actions.closeForm();
    showSuccess(t('weight.deleted'));
  }

  return (
    <FormScreen
      title={t('weight.edit')}
      saveLabel={t('weight.save')}
      actions={actions}
      onSave={form.handleSubmit(handleSave)}
    >
      <Card>
        <WeightFields form={form} />
      </Card>
      <DeleteButton subject="weight" actions={actions} onDelete={handleDelete} />
    </FormScreen>
  );
}
