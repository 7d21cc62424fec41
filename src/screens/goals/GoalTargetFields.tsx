import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DurationField } from '../../components/form/DurationField';
import { LabeledField } from '../../components/form/LabeledField';
import { QuantityField } from '../../components/form/QuantityField';
import { layout } from '../../components/layoutStyles';
import type { GoalKind } from '../../domain/goal';
import { RACE_DISTANCE_M, RACES } from '../../domain/races';
import { useFormField } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import type { GoalForm } from './useGoalForm';

interface GoalTargetFieldsProps {
  form: GoalForm;
  kind: GoalKind;
  autoFocus: boolean;
}

export function GoalTargetFields({ form, kind, autoFocus }: GoalTargetFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { distanceUnit } = useFormatters();
  const distanceField = useFormField(form, 'distanceM');
  const runCountField = useFormField(form, 'runCount');
  const durationField = useFormField(form, 'durationS');
  const raceField = useFormField(form, 'raceDistanceM');

  if (kind !== 'race_time') {
    const countsRuns = kind === 'runs_per_week';
    return (
      <Card>
        <QuantityField
          field={countsRuns ? runCountField : distanceField}
          label={t('goals.target')}
          hint={t(`goals.hints.${kind}`)}
          unit={countsRuns ? t('units.run', { count: 2 }) : distanceUnit}
          keyboardType={countsRuns ? 'number-pad' : 'decimal-pad'}
          autoFocus={autoFocus}
        />
      </Card>
    );
  }

  return (
    <Card>
      <LabeledField label={t('goals.race')}>
        <View style={layout.wrappingRow}>
          {RACES.map((race) => (
            <Chip
              key={race}
              label={t(`run.raceChips.${race}`)}
              isSelected={raceField.value === RACE_DISTANCE_M[race]}
              onPress={() => raceField.onChange(RACE_DISTANCE_M[race])}
            />
          ))}
        </View>
      </LabeledField>
      <DurationField label={t('goals.targetTime')} field={durationField} />
    </Card>
  );
}
