import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldRow } from '../../components/form/FieldRow';
import { QuantityField } from '../../components/form/QuantityField';
import { Select } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { WORKOUT_APPEARANCE } from '../../components/iconAppearances';
import { ItemSummary } from '../../components/ItemSummary';
import { layout } from '../../components/layoutStyles';
import { Sheet } from '../../components/Sheet';
import type { LocalDate } from '../../domain/dates';
import { WORKOUT_TYPES, type Workout } from '../../domain/planDay';
import type { DraftDay } from '../../domain/planDraft';
import { useFormField } from '../../hooks/useAppForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { useWorkoutForm } from './useWorkoutForm';

interface WorkoutSheetProps {
  day: DraftDay;
  date: LocalDate;
  onApply: (workout: Workout) => void;
  onClose: () => void;
}

export function WorkoutSheet({ day, date, onApply, onClose }: WorkoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const { distanceUnit, formatDate } = useFormatters();
  const confirmDiscard = useDiscardConfirmation();
  const form = useWorkoutForm(day);
  const { isDirty } = form.formState;
  const typeField = useFormField(form, 'type');
  const distanceField = useFormField(form, 'targetDistanceM');
  const durationField = useFormField(form, 'targetDurationS');
  const noteField = useFormField(form, 'note');
  const title = formatDate(date, 'longWithWeekday');
  const typeOptions = WORKOUT_TYPES.filter((type) => type !== 'rest' || !day.isDone).map(
    (type) => ({ value: type, label: t(`workouts.${type}`), appearance: WORKOUT_APPEARANCE[type] }),
  );

  function closeSheet(): void {
    Keyboard.dismiss();
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) closeSheet();
  }

  function handleDone(workout: Workout): void {
    onApply(workout);
    closeSheet();
  }

  // This sheet is not a route, so Android's back action would otherwise close the whole editor.
  const handleBackPress = useEffectEvent(() => {
    void requestClose();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Sheet
      label={title}
      onClose={requestClose}
      footer={<Button label={t('common.done')} onPress={form.handleSubmit(handleDone)} />}
    >
      <ItemSummary {...WORKOUT_APPEARANCE[typeField.value]} title={title} isHeading />
      <FieldRow label={t('form.type')}>
        <Select
          label={t('form.type')}
          options={typeOptions}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      </FieldRow>
      {typeField.value !== 'rest' && (
        <View style={styles.targets}>
          <View style={layout.fill}>
            <QuantityField
              field={distanceField}
              label={t('metrics.distance')}
              unit={distanceUnit}
            />
          </View>
          <View style={layout.fill}>
            <QuantityField field={durationField} label={t('metrics.duration')} unit="min" />
          </View>
        </View>
      )}
      <TextField field={noteField} label={t('form.note')} placeholder={t('form.optional')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  targets: { flexDirection: 'row', gap: spacing.md },
});
