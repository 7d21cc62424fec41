import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { layout } from '../../components/layoutStyles';
import { Sheet } from '../../components/Sheet';
import { ValueText } from '../../components/ValueText';
import type { BeatenRecord } from '../../domain/records';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { describeRecordValue, joinValueAndUnit } from '../../i18n/descriptions';
import type { ScreenProps } from '../../navigation/routes';
import { remountToast } from '../../store/uiSlice';
import { Confetti } from './Confetti';
import { describeImprovement } from './describeImprovement';

export function NewRecordSheet({ navigation, route }: ScreenProps<'NewRecord'>): ReactNode {
  const { mainRecord, otherRecords } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing) dispatch(remountToast());
      }),
    [dispatch, navigation],
  );

  function describeRecord({ kind, run }: BeatenRecord): string {
    const value = joinValueAndUnit(describeRecordValue(kind, run, formatters));
    return `${t(`records.titles.${kind}`)} · ${value}`;
  }

  return (
    <>
      <Sheet
        label={t('records.newRecord')}
        onClose={() => navigation.goBack()}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <View style={layout.centeredStack}>
          <IconTile icon="trophy" tone="accent" size={72} />
          <AppText role="heading" variant="value" align="center">
            {t('records.newRecord')}
          </AppText>
          <View accessible>
            <AppText variant="overline" color="textSecondary" align="center">
              {t(`records.titles.${mainRecord.kind}`)}
            </AppText>
            <ValueText
              variant="display"
              color="primary"
              align="center"
              {...describeRecordValue(mainRecord.kind, mainRecord.run, formatters)}
            />
          </View>
          <Badge tone="secondary" label={describeImprovement(mainRecord, t, formatters)} />
        </View>
        {otherRecords.length > 0 && <Divider />}
        {otherRecords.map((record) => (
          <ItemSummary
            key={record.kind}
            icon="trophy"
            tone="accent"
            title={describeRecord(record)}
            subtitle={describeImprovement(record, t, formatters)}
          />
        ))}
      </Sheet>
      <Confetti />
    </>
  );
}
