import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DurationField } from '../../components/form/DurationField';
import { QuantityField } from '../../components/form/QuantityField';
import { layout } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import type { QuantityInput } from '../../domain/quantityInput';
import { findNearbyRace, RACE_DISTANCE_M } from '../../domain/races';
import { useFormField } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { DistanceChips } from './DistanceChips';
import { LiveMetrics } from './LiveMetrics';
import { useLiveRun, type RunFieldsProps } from './useLiveRun';

/** Distance and duration, with the pace and calories that follow from them. */
export const EffortFields = memo(function EffortFields(props: RunFieldsProps): ReactNode {
  const { form, data } = props;
  const { t } = useTranslation();
  const { distanceUnit, formatDistanceValue, formatPace, toQuantityInput } = useFormatters();
  const distanceField = useFormField(form, 'distanceM');
  const durationField = useFormField(form, 'durationS');
  const liveRun = useLiveRun(props);
  const { distanceM, effort } = liveRun;
  const nearbyRace = distanceM === null ? undefined : findNearbyRace(distanceM);
  // When both fields parse, the only possible error on the duration is the pace.
  const hasPaceError = effort !== null && durationField.error !== undefined;

  function changeDistance(input: QuantityInput): void {
    if (hasPaceError) form.clearErrors('durationS');
    distanceField.onChange(input);
  }

  function handleDistanceBlur(): void {
    distanceField.onBlur();
    if (effort) void form.trigger('durationS');
  }

  function setExactDistance(exactDistanceM: number): void {
    changeDistance(toQuantityInput(exactDistanceM, distanceUnit, 'fixed2'));
  }

  function selectPreset(presetM: number): void {
    setExactDistance(presetM);
    form.setFocus('durationS');
  }

  return (
    <Card style={layout.tightStack}>
      <QuantityField
        field={{ ...distanceField, onChange: changeDistance, onBlur: handleDistanceBlur }}
        label={t('metrics.distance')}
        unit={distanceUnit}
        placeholder={formatDistanceValue(0)}
        autoFocus={data.storedRun === null}
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('durationS')}
        isInline
      />
      <DistanceChips
        frequentDistancesM={data.frequentDistancesM}
        selectedDistanceM={distanceM}
        onSelect={selectPreset}
      />
      <DurationField
        label={t('metrics.duration')}
        field={hasPaceError ? { ...durationField, error: undefined } : durationField}
        isInline
      />
      {hasPaceError ? (
        <Notice
          title={t('validation.pace')}
          message={t('validation.paceDetail', { pace: formatPace(effort) })}
        />
      ) : (
        <LiveMetrics liveRun={liveRun} />
      )}
      {nearbyRace && (
        <Chip
          icon="ribbon-outline"
          label={t(`run.raceOffers.${nearbyRace}`)}
          onPress={() => setExactDistance(RACE_DISTANCE_M[nearbyRace])}
        />
      )}
    </Card>
  );
});
