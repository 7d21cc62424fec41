import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../components/form/FieldRow';
import { Select, type SelectOption } from '../../components/form/Select';
import { GEAR_APPEARANCE, WORKOUT_APPEARANCE } from '../../components/iconAppearances';
import { RowGroup } from '../../components/RowGroup';
import { useFormField } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { describeGearDistance, describeWorkout } from '../../i18n/descriptions';
import type { RunDateData } from '../../store/runsApi';
import { CaloriesField } from './CaloriesField';
import type { RunFieldsProps } from './useLiveRun';

interface RunOptionFieldsProps extends RunFieldsProps {
  dateData: RunDateData;
}

/** Shoe, plan workout and calories. A picker is shown only when it has something to offer. */
export const RunOptionFields = memo(function RunOptionFields(
  props: RunOptionFieldsProps,
): ReactNode {
  const { form, data, dateData } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const gearField = useFormField(form, 'gearId');
  const planDayField = useFormField(form, 'planDayId');

  const noneOption: SelectOption<string | null> = {
    value: null,
    label: t('common.none'),
    appearance: { icon: 'remove', tone: 'neutral' },
  };
  const shoeOptions = data.shoes.map((shoe) => ({
    value: shoe.id,
    label: shoe.name,
    caption: shoe.retired ? t('gear.retired') : describeGearDistance(shoe, t, formatters),
    appearance: GEAR_APPEARANCE[shoe.kind],
  }));
  const linkedWorkouts = data.storedRun && data.initialPlanDay ? [data.initialPlanDay] : [];
  const workoutOptions = [...linkedWorkouts, ...dateData.openWorkouts].map((day) => ({
    value: day.id,
    label: describeWorkout(day, t, formatters),
    caption: day.planName,
    appearance: WORKOUT_APPEARANCE[day.type],
  }));

  return (
    <RowGroup>
      {shoeOptions.length > 0 && (
        <FieldRow icon="footsteps-outline" label={t('gear.kinds.shoe')}>
          <Select
            label={t('gear.kinds.shoe')}
            options={[...shoeOptions, noneOption]}
            value={gearField.value}
            onChange={gearField.onChange}
          />
        </FieldRow>
      )}
      {workoutOptions.length > 0 && (
        <FieldRow icon="calendar-outline" label={t('run.planWorkout')}>
          <Select
            label={t('run.planWorkout')}
            options={[...workoutOptions, noneOption]}
            value={planDayField.value}
            onChange={planDayField.onChange}
          />
        </FieldRow>
      )}
      <CaloriesField {...props} />
    </RowGroup>
  );
});
