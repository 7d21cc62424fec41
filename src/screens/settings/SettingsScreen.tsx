import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../components/form/FieldRow';
import { Select } from '../../components/form/Select';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { WEEK_STARTS, type Preferences } from '../../domain/settings';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '../../domain/units';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { LANGUAGE_NAMES, LANGUAGES, resolveLanguage } from '../../i18n/languages';
import { savePreferences } from '../../store/settingsSlice';
import { AppLockRow } from './AppLockRow';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const { runAction } = useAsyncAction();

  function saveChanges(changes: Partial<Preferences>): void {
    void runAction(() => dispatch(savePreferences(changes)));
  }

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <SectionHeader title={t('settings.units')} />
      <RowGroup>
        <FieldRow label={t('metrics.distance')}>
          <SegmentedControl
            label={t('metrics.distance')}
            values={DISTANCE_UNITS}
            selectedValue={settings.distanceUnit}
            getLabel={String}
            onChange={(distanceUnit) => saveChanges({ distanceUnit })}
          />
        </FieldRow>
        <FieldRow label={t('weight.title')}>
          <SegmentedControl
            label={t('weight.title')}
            values={WEIGHT_UNITS}
            selectedValue={settings.weightUnit}
            getLabel={String}
            onChange={(weightUnit) => saveChanges({ weightUnit })}
          />
        </FieldRow>
      </RowGroup>
      <SectionHeader title={t('settings.calendarAndLanguage')} />
      <RowGroup>
        <FieldRow label={t('settings.weekStart')}>
          <SegmentedControl
            label={t('settings.weekStart')}
            values={WEEK_STARTS}
            selectedValue={settings.weekStart}
            getLabel={(weekStart) => t(`settings.weekStarts.${weekStart}`)}
            onChange={(weekStart) => saveChanges({ weekStart })}
          />
        </FieldRow>
        <FieldRow label={t('settings.language')}>
          <Select
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={resolveLanguage(settings.language)}
            onChange={(language) => saveChanges({ language })}
          />
        </FieldRow>
      </RowGroup>
      <SectionHeader title={t('settings.privacy')} />
      <RowGroup>
        <AppLockRow />
      </RowGroup>
    </Screen>
  );
}
