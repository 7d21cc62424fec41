import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { DateTile } from '../../components/DateTile';
import { DAY_STATUS_APPEARANCE, DayStatusBadge } from '../../components/DayStatusBadge';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import type { PlanDay } from '../../domain/planDay';
import type { Run } from '../../domain/run';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { describeEffort, describeWorkout } from '../../i18n/descriptions';

interface PlanDayRowProps {
  day: PlanDay;
  run: Run | undefined;
  height: number;
  onPress: () => void;
}

export function PlanDayRow({ day, run, height, onPress }: PlanDayRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isCompact = useIsCompact();
  const title = describeWorkout(day, t, formatters);
  const subtitle = run ? describeEffort(run, t, formatters) : day.note;
  const labelParts = [
    formatters.formatDate(day.date, 'longWithWeekday'),
    title,
    day.type !== 'rest' && t(`plans.dayStatuses.${day.status}`),
    subtitle,
  ];

  function renderStatus(): ReactNode {
    if (day.type === 'rest') return <Icon name="moon-outline" />;
    if (isCompact) return <IconTile {...DAY_STATUS_APPEARANCE[day.status]} size={30} />;
    return <DayStatusBadge status={day.status} />;
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layout.row, { height }]}
    >
      <DateTile date={day.date} />
      <View style={layout.fill}>
        <AppText weight="semibold" numberOfLines={subtitle ? 1 : 2}>
          {title}
        </AppText>
        {subtitle !== '' && <Caption numberOfLines={1}>{subtitle}</Caption>}
      </View>
      {renderStatus()}
    </Touchable>
  );
}
