import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { layout } from '../../components/layoutStyles';
import { Metric } from '../../components/Metric';
import { formatDuration } from '../../domain/duration';
import { sumTotals } from '../../domain/totals';
import { useFormatters } from '../../hooks/useFormatters';
import type { PeriodProps } from './PeriodProps';

export function TotalsCard({ dailyTotals, range }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const { distanceUnit, formatDistanceValue, formatNumber } = useFormatters();
  const totals = sumTotals(dailyTotals, range);
  const metricProps = { color: 'primary', isCentered: true } as const;

  return (
    <Card>
      <View style={layout.row}>
        <Metric
          {...metricProps}
          label={t('metrics.distance')}
          value={formatDistanceValue(totals.distanceM, 'max2')}
          unit={distanceUnit}
        />
        <Metric {...metricProps} label={t('metrics.runs')} value={formatNumber(totals.runCount)} />
      </View>
      <View style={layout.row}>
        <Metric
          {...metricProps}
          label={t('metrics.time')}
          value={formatDuration(totals.durationS)}
        />
        <Metric
          {...metricProps}
          label={t('metrics.calories')}
          value={formatNumber(totals.calories)}
          unit="kcal"
        />
      </View>
    </Card>
  );
}
