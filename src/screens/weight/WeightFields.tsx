import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateChip } from '../../components/form/DateChip';
import { LabeledField } from '../../components/form/LabeledField';
import { QuantityField } from '../../components/form/QuantityField';
import { TextField } from '../../components/form/TextField';
import { useFormField } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import type { WeightForm } from './useWeightForm';

interface WeightFieldsProps {
  form: WeightForm;
}

export function WeightFields({ form }: WeightFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { today, weightUnit, formatWeightValue } = useFormatters();
  const weightField = useFormField(form, 'weightG');
  const dateField = useFormField(form, 'date');
  const noteField = useFormField(form, 'note');

  return (
    <>
      <QuantityField
        field={weightField}
        label={t('weight.title')}
        unit={weightUnit}
        placeholder={formatWeightValue(0)}
        isInline
      />
      <LabeledField label={t('form.date')} isInline>
        <DateChip
          label={t('form.date')}
          date={dateField.value ?? today}
          maxDate={today}
          onChange={dateField.onChange}
        />
      </LabeledField>
      <TextField
        field={noteField}
        label={t('form.note')}
        placeholder={t('form.optional')}
        isInline
      />
    </>
  );
}
