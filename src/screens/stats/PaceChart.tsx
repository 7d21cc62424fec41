import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '../../components/charts/ChartCard';
import type { ChartScale } from '../../components/charts/chartTypes';
import { LinePlot } from '../../components/charts/LinePlot';
import { listDailySlots } from '../../components/charts/listDailySlots';
import { calculatePaceAxis } from '../../domain/chartAxis';
import { formatMinutesAndSeconds } from '../../domain/duration';
import { sumTotals } from '../../domain/totals';
import { calculatePace } from '../../domain/units';
import { useFormatters } from '../../hooks/useFormatters';
import type { PeriodProps } from './PeriodProps';

const PACE_SCALE: ChartScale = {
  calculateAxis: calculatePaceAxis,
  formatTick: formatMinutesAndSeconds,
  isInverted: true,
};

export function PaceChart({ dailyTotals, range }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const slots = listDailySlots(range, dailyTotals, formatters, (day) => ({
    value: calculatePace(day, formatters.distanceUnit),
    text: formatters.formatPace(day),
  }));

  return (
    <ChartCard
      title={t('metrics.pace')}
      caption={t('stats.paceCaption', {
        pace: formatters.formatPace(sumTotals(dailyTotals, range)),
      })}
      emptyMessage={t('stats.noPace')}
      slots={slots}
      scale={PACE_SCALE}
      Plot={LinePlot}
    />
  );
}
