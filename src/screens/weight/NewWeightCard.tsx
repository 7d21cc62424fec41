import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { SaveButton } from '../../components/form/SaveButton';
import { layout } from '../../components/layoutStyles';
import { useFormActions } from '../../hooks/useFormActions';
import { useWeightForm, type WeightFormOutput } from './useWeightForm';
import { useWeightSave } from './useWeightSave';
import { WeightFields } from './WeightFields';

export function NewWeightCard(): ReactNode {
  const { t } = useTranslation();
  const form = useWeightForm();
  const actions = useFormActions(form.formState.isDirty);
  const saveEntry = useWeightSave();

  async function handleSave(output: WeightFormOutput): Promise<void> {
    const isSaved = await saveEntry({ ...output, id: randomUUID() });
    if (!isSaved) return;
    form.reset();
    Keyboard.dismiss();
  }

  return (
    <Card style={layout.tightStack}>
      <WeightFields form={form} />
      <SaveButton
        label={t('weight.save')}
        actions={actions}
        onSave={form.handleSubmit(handleSave)}
      />
      <Caption>{t('weight.caloriesHint')}</Caption>
    </Card>
  );
}
