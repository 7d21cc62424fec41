import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/form/DeleteButton';
import { FormScreen } from '../../components/form/FormScreen';
import { QuantityField } from '../../components/form/QuantityField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { GEAR_KINDS } from '../../domain/gear';
import { useFormField } from '../../hooks/useAppForm';
import { useFormActions } from '../../hooks/useFormActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteGearMutation, useSaveGearMutation } from '../../store/gearApi';
import { useGearForm } from './useGearForm';

export function GearFormScreen({ route }: ScreenProps<'GearForm'>): ReactNode {
  const { gear } = route.params;
  const { t } = useTranslation();
  const { distanceUnit } = useFormatters();
  const showSuccess = useSuccessToast();
  const [saveGear] = useSaveGearMutation();
  const [deleteGear] = useDeleteGearMutation();
  const [id] = useState(() => gear?.id ?? randomUUID());
  const form = useGearForm(route.params);
  const actions = useFormActions(form.formState.isDirty);
  const nameField = useFormField(form, 'name');
  const kindField = useFormField(form, 'kind');
  const startDistanceField = useFormField(form, 'startDistanceM');
  const limitField = useFormField(form, 'limitM');
  const defaultField = useFormField(form, 'isDefault');
  const notesField = useFormField(form, 'notes');
  const isShoe = kindField.value === 'shoe';
  const isRetired = gear?.retired ?? false;

  /** Retiring and restoring also save the form, so no typed change is lost. */
  function submitForm(retired: boolean, successMessage: string): Promise<unknown> {
    return form.handleSubmit(async (output) => {
      await saveGear({ ...output, id, retired }).unwrap();
      actions.closeForm();
      showSuccess(successMessage);
    })();
  }

  function toggleRetired(): Promise<unknown> {
    return submitForm(!isRetired, t(isRetired ? 'gear.restoredToast' : 'gear.retiredToast'));
  }

  async function handleDelete(): Promise<void> {
    await deleteGear(id).unwrap();
    actions.closeForm();
    showSuccess(t('gear.deleted'));
  }

  return (
    <FormScreen
      title={t(gear ? 'gear.edit' : 'gear.add')}
      saveLabel={t('gear.save')}
      actions={actions}
      onSave={() => submitForm(isRetired, t('gear.saved'))}
    >
      <Card>
        <SegmentedControl
          label={t('form.type')}
          values={GEAR_KINDS}
          selectedValue={kindField.value}
          getLabel={(kind) => t(`gear.kinds.${kind}`)}
          onChange={kindField.onChange}
        />
        <TextField
          field={nameField}
          label={t('form.name')}
          placeholder={t('gear.namePlaceholder')}
          autoFocus={!gear}
        />
      </Card>
      <Card>
        <QuantityField
          field={startDistanceField}
          label={t('gear.startDistance')}
          hint={t('gear.startDistanceHint')}
          unit={distanceUnit}
        />
        {isShoe && (
          <QuantityField
            field={limitField}
            label={t('gear.limit')}
            hint={t('gear.limitHint')}
            unit={distanceUnit}
            placeholder="–"
          />
        )}
      </Card>
      {isShoe && !isRetired && (
        <RowGroup>
          <SwitchRow
            label={t('gear.defaultShoe')}
            hint={t('gear.defaultHint')}
            value={defaultField.value}
            onChange={defaultField.onChange}
          />
        </RowGroup>
      )}
      <Card>
        <TextField
          field={notesField}
          label={t('form.notes')}
          placeholder={t('form.optional')}
          multiline
        />
      </Card>
      {gear && (
        <Button
          variant="neutral"
          icon={isRetired ? 'refresh' : 'archive-outline'}
          label={t(isRetired ? 'gear.restore' : 'gear.retire')}
          onPress={() => actions.runAction(toggleRetired)}
        />
      )}
      {gear && <DeleteButton subject="gear" actions={actions} onDelete={handleDelete} />}
    </FormScreen>
  );
}
