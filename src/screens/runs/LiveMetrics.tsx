import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Metric } from '../../components/Metric';
import { useFormatters } from '../../hooks/useFormatters';
import { useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import type { LiveRun } from './useLiveRun';

interface LiveMetricsProps {
  liveRun: LiveRun;
}

export function LiveMetrics({ liveRun: { effort, calories } }: LiveMetricsProps): ReactNode {
  const { t } = useTranslation();
  const { distanceUnit, formatNumber, formatPaceValue } = useFormatters();
  const backgroundColor = useColors().secondarySoft;
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <Metric
        label={t('metrics.pace')}
        value={effort ? formatPaceValue(effort) : '–'}
        unit={`/${distanceUnit}`}
        color="secondary"
        isCentered
      />
      <Metric
        label={t('metrics.calories')}
        value={calories === null ? '–' : formatNumber(calories)}
        unit="kcal"
        color="secondary"
        isCentered
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', borderRadius: radii.field, padding: spacing.sm + 1 },
});
