import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../domain/duration';
import type { Run } from '../domain/run';
import { getStartDate } from '../domain/startTime';
import { useFormatters } from '../hooks/useFormatters';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Caption } from './Caption';
import { DateTile } from './DateTile';
import { layout } from './layoutStyles';
import { Touchable, type TouchableProps } from './Touchable';
import { ValueText } from './ValueText';

interface RunRowProps extends TouchableProps {
  run: Run;
  holdsRecord?: boolean;
}

export function RunRow({ run, holdsRecord, style, ...touchableProps }: RunRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const date = getStartDate(run.startedAt);
  const [firstNoteLine] = run.notes.trim().split(/\r?\n/);
  const labelParts = [
    formatters.formatDate(date, 'longWithWeekday'),
    formatters.formatDistance(run.distanceM),
    formatDuration(run.durationS),
    formatters.formatPace(run),
    holdsRecord && t('records.badgeLabel'),
    firstNoteLine,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[layout.row, styles.row, style]}
      {...touchableProps}
    >
      <DateTile date={date} />
      <View style={layout.fill}>
        <View style={[layout.wrappingRow, styles.distance]}>
          <ValueText
            value={formatters.formatDistanceValue(run.distanceM)}
            unit={formatters.distanceUnit}
          />
          {holdsRecord && <Badge tone="accent" icon="trophy" label={t('records.badge')} />}
        </View>
        <Caption numberOfLines={1}>
          {firstNoteLine || formatters.formatClockTime(run.startedAt)}
        </Caption>
      </View>
      <View>
        <AppText weight="semibold" align="right" isTabular>
          {formatDuration(run.durationS)}
        </AppText>
        <Caption weight="semibold" color="secondary" align="right" isTabular>
          {formatters.formatPace(run)}
        </Caption>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, paddingRight: spacing.lg },
  distance: { rowGap: 0 },
});
