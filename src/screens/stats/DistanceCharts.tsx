import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarPlot } from '../../components/charts/BarPlot';
import { ChartCard } from '../../components/charts/ChartCard';
import type { ChartScale } from '../../components/charts/chartTypes';
import { listDailySlots } from '../../components/charts/listDailySlots';
import { calculateDistanceAxis } from '../../domain/chartAxis';
import { countDays, getRecentWeeksRange, listWeeks } from '../../domain/dates';
import { sumTotals } from '../../domain/totals';
import { toDisplayValue } from '../../domain/units';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import type { Formatters } from '../../i18n/formatters';
import type { PeriodProps } from './PeriodProps';

const WEEK_COUNT = 8;

function createDistanceScale({ formatNumber }: Formatters): ChartScale {
  return {
    calculateAxis: calculateDistanceAxis,
    formatTick: (value) => formatNumber(value, 'max1'),
  };
}

export function DailyDistanceChart({ dailyTotals, range }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const slots = listDailySlots(range, dailyTotals, formatters, ({ distanceM }) => ({
    value: toDisplayValue(distanceM, formatters.distanceUnit),
    text: formatters.formatDistance(distanceM),
  }));

  return (
    <ChartCard
      title={t('stats.dailyDistance')}
      caption={formatters.distanceUnit}
      emptyMessage={t('stats.noRunsInDays', { dayCount: countDays(range) })}
      slots={slots}
      scale={createDistanceScale(formatters)}
      Plot={BarPlot}
    />
  );
}

export function WeeklyDistanceChart({ dailyTotals }: Pick<PeriodProps, 'dailyTotals'>): ReactNode {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const formatters = useFormatters();
  const { distanceUnit, formatDate, formatDateRange, formatDistance } = formatters;

  const slots = listWeeks(getRecentWeeksRange(calendar, WEEK_COUNT)).map((week) => {
    const { distanceM } = sumTotals(dailyTotals, week);
    const description = `${formatDateRange(week, 'never')} · ${formatDistance(distanceM)}`;
    return {
      axisLabel: formatDate(week.startDate, 'short', 'never'),
      point: distanceM > 0 ? { value: toDisplayValue(distanceM, distanceUnit), description } : null,
    };
  });

  return (
    <ChartCard
      title={t('stats.weeklyDistance')}
      caption={`${t('stats.lastWeeks', { weekCount: WEEK_COUNT })} · ${distanceUnit}`}
      emptyMessage={t('stats.noRunsInWeeks', { weekCount: WEEK_COUNT })}
      slots={slots}
      scale={createDistanceScale(formatters)}
      Plot={BarPlot}
    />
  );
}
