import type { TFunction } from 'i18next';

import { formatDuration } from '../../domain/duration';
import { RACE_DISTANCE_M } from '../../domain/races';
import { calculateRaceTime, type BeatenRecord } from '../../domain/records';
import { getStartDate } from '../../domain/startTime';
import { calculatePace, type Effort } from '../../domain/units';
import type { Formatters } from '../../i18n/formatters';

/** States the margin of a new record. A time margin is the difference of the displayed times. */
export function describeImprovement(
  { kind, run, previousRun }: BeatenRecord,
  t: TFunction,
  formatters: Formatters,
): string {
  const { distanceUnit, formatDate, formatDistance } = formatters;
  const date = formatDate(getStartDate(previousRun.startedAt), 'long');
  if (kind === 'longestRun') {
    const marginM = run.distanceM - previousRun.distanceM;
    return t('records.longer', {
      margin: formatDistance(marginM, marginM < 10 ? 'max3' : 'max2'),
      date,
    });
  }

  const getDisplayedSeconds = (effort: Effort): number =>
    kind === 'fastestPace'
      ? Math.round(calculatePace(effort, distanceUnit))
      : calculateRaceTime(effort, RACE_DISTANCE_M[kind]);
  const marginS = getDisplayedSeconds(previousRun) - getDisplayedSeconds(run);
  if (marginS === 0) return t('records.slightlyFaster', { date });

  const unitSuffix = kind === 'fastestPace' ? ` /${distanceUnit}` : '';
  return t('records.faster', { margin: formatDuration(marginS) + unitSuffix, date });
}
