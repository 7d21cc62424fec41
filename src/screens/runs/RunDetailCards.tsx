import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DistanceHero } from '../../components/DistanceHero';
import { GEAR_APPEARANCE, WORKOUT_APPEARANCE } from '../../components/iconAppearances';
import { layout } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { formatDuration } from '../../domain/duration';
import { isProjectedRecord, type RecordKind } from '../../domain/records';
import { getStartDate } from '../../domain/startTime';
import { useFormatters } from '../../hooks/useFormatters';
import {
  describeGearDistance,
  describeRecordValue,
  describeWorkout,
  joinValueAndUnit,
} from '../../i18n/descriptions';
import type { RunDetail } from '../../store/runsApi';

interface RunDetailCardsProps {
  detail: RunDetail;
}

export function RunDetailCards({ detail }: RunDetailCardsProps): ReactNode {
  const { run, heldRecords, gear, planDay } = detail;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const dateText = formatters.formatDate(getStartDate(run.startedAt), 'longWithWeekday');

  function describeRecord(kind: RecordKind): string {
    const value = joinValueAndUnit(describeRecordValue(kind, run, formatters));
    return isProjectedRecord(kind, run) ? t('records.projected', { time: value }) : value;
  }

  return (
    <>
      <DistanceHero
        overline={`${dateText} · ${formatters.formatClockTime(run.startedAt)}`}
        distanceM={run.distanceM}
        metrics={[
          { label: t('metrics.duration'), value: formatDuration(run.durationS) },
          {
            label: t('metrics.pace'),
            value: formatters.formatPaceValue(run),
            unit: `/${formatters.distanceUnit}`,
          },
          {
            label: t(run.caloriesManual ? 'metrics.calories' : 'metrics.estimated'),
            value: formatters.formatNumber(run.calories),
            unit: 'kcal',
          },
        ]}
      />
      <RowGroup>
        {heldRecords.map((kind) => (
          <ListRow
            key={kind}
            icon={kind === 'fastestPace' ? 'flash' : 'trophy'}
            tone="accent"
            title={t(`records.titles.${kind}`)}
            subtitle={describeRecord(kind)}
            badge={<Badge tone="accent" label={t('records.badge')} />}
          />
        ))}
      </RowGroup>
      <Card style={layout.tightStack}>
        <AppText role="heading" variant="overline" color="textSecondary">
          {t('run.notes')}
        </AppText>
        <AppText selectable color={run.notes ? 'text' : 'textSecondary'}>
          {run.notes || t('run.noNotes')}
        </AppText>
      </Card>
      <RowGroup>
        {run.feel !== null && (
          <ListRow
            icon={run.feel < 3 ? 'sad' : 'happy'}
            tone={run.feel < 3 ? 'purple' : 'secondary'}
            title={t(`run.felt.${run.feel}`)}
            subtitle={t('run.feelScore', { feel: run.feel })}
          />
        )}
        {gear && (
          <ListRow
            {...GEAR_APPEARANCE[gear.kind]}
            title={gear.name}
            subtitle={describeGearDistance(gear, t, formatters)}
            onPress={() => navigation.navigate('GearForm', { gear })}
          />
        )}
        {planDay && (
          <ListRow
            {...WORKOUT_APPEARANCE[planDay.type]}
            title={describeWorkout(planDay, t, formatters)}
            subtitle={planDay.planName}
            onPress={() =>
              navigation.navigate('PlanDetail', { planId: planDay.planId, focusDate: planDay.date })
            }
          />
        )}
      </RowGroup>
    </>
  );
}
