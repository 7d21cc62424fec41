import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { LabeledField } from '../../components/form/LabeledField';
import { TextField } from '../../components/form/TextField';
import { FEELS } from '../../domain/run';
import { useFormField } from '../../hooks/useAppForm';
import type { RunForm } from './useRunForm';

interface JournalFieldsProps {
  form: RunForm;
}

/** Feel and route notes. Pressing the selected feel clears it. */
export const JournalFields = memo(function JournalFields({ form }: JournalFieldsProps): ReactNode {
  const { t } = useTranslation();
  const feelField = useFormField(form, 'feel');
  const notesField = useFormField(form, 'notes');

  return (
    <Card>
      <LabeledField label={t('run.feelQuestion')}>
        <View style={styles.feels}>
          {FEELS.map((feel) => (
            <Chip
              key={feel}
              aria-label={`${t(`run.feels.${feel}`)}, ${t('run.feelScore', { feel })}`}
              label={String(feel)}
              caption={t(`run.feels.${feel}`)}
              isSelected={feel === feelField.value}
              onPress={() => feelField.onChange(feel === feelField.value ? null : feel)}
            />
          ))}
        </View>
      </LabeledField>
      <TextField
        field={notesField}
        label={t('run.notes')}
        placeholder={t('run.notesPlaceholder')}
        multiline
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  feels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
