import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '../../components/charts/ChartCard';
import { LinePlot } from '../../components/charts/LinePlot';
import { listDailySlots } from '../../components/charts/listDailySlots';
import { QueryView } from '../../components/QueryView';
import { calculateWeightAxis } from '../../domain/chartAxis';
import { getRangeEndingOn } from '../../domain/dates';
import { roundHalfUp, toDisplayValue } from '../../domain/units';
import type { WeightEntry } from '../../domain/weight';
import { useFormatters } from '../../hooks/useFormatters';
import { useListWeightEntriesQuery } from '../../store/weightApi';

const DAY_COUNT = 30;

export function WeightChart(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { today, weightUnit, formatNumber, formatWeight } = formatters;
  const range = getRangeEndingOn(today, DAY_COUNT);
  const query = useListWeightEntriesQuery(range);

  function getDisplayedWeight({ weightG }: WeightEntry): number {
    return roundHalfUp(toDisplayValue(weightG, weightUnit), 1);
  }

  function describeChange([firstEntry, ...laterEntries]: WeightEntry[]): string {
    const lastEntry = laterEntries.at(-1);
    if (!firstEntry || !lastEntry) return weightUnit;
    const change = getDisplayedWeight(lastEntry) - getDisplayedWeight(firstEntry);
    if (change === 0) return t('weight.unchanged');
    return `${change > 0 ? '+' : '−'}${formatNumber(Math.abs(change), 'fixed1')} ${weightUnit}`;
  }

  return (
    <QueryView query={query} errorTitle={t('weight.loadFailed')}>
      {(entries) => (
        <ChartCard
          title={t('weight.chartTitle', { dayCount: DAY_COUNT })}
          caption={describeChange(entries)}
          emptyMessage={t('weight.chartEmpty')}
          slots={listDailySlots(range, entries, formatters, ({ weightG }) => ({
            value: toDisplayValue(weightG, weightUnit),
            text: formatWeight(weightG),
          }))}
          scale={{
            calculateAxis: calculateWeightAxis,
            formatTick: (value) => formatNumber(value, 'max1'),
          }}
          Plot={LinePlot}
        />
      )}
    </QueryView>
  );
}
